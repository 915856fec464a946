family: Pseudaspididae
commonName: Mole Snakes
order: Squamata
group: snakes
text:
  diet: >-
    Feed thawed rodents from long tongs. Newborns hunt lizards in the wild and may need scented pinky mice
    every 5 to 7 days. Adults take one or two small rats every two weeks, with occasional chicks or eggs. The
    head is narrow for the body, so keep prey modest. Whole prey needs no supplement.
  breeding: >-
    Cool adults at about 14 to 16 °C for two to three months after emptying the gut, and pair in spring. Males
    inflict deep wounds on each other and sometimes on the female, so supervise them. The young are born live
    about four to five months later, in litters large enough that homes must be arranged first.
  health: >-
    This powerful burrower rubs its snout raw if it cannot dig, so give at least 20 cm of dry, sandy soil and
    secure the furnishings. Damp causes scale rot, and overfeeding causes obesity. Wild-caught animals need a
    faecal test. See a vet for bite wounds, wheezing, swollen gums or regurgitation.
