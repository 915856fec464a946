family: Diploglossidae
commonName: Galliwasps
order: Squamata
group: other
text:
  diet: >-
    Feed adults two or three times a week and youngsters every other day, late in the day, on roaches,
    crickets, beetle larvae, earthworms and captive-bred snails. Offer food on tongs or in a dish so that it
    does not vanish into the soil. Dust with calcium at most meals and a multivitamin fortnightly, and provide
    shallow water.
  breeding: >-
    Galliwasps are seldom bred. Two or three drier months about 3-4 °C cooler, followed by heavy spraying,
    imitate their natural cycle. House adults singly and supervise pairings, since they bite each other. Give
    the female deep, damp soil beneath bark and leave her undisturbed, then rear the young separately on small
    insects and worms.
  health: >-
    Provide at least 15 cm of soil and leaf litter, damp below and drier on top. Dryness leaves old skin on
    the toes, while waterlogging causes blisters. They hide for much of the time and fatten easily, so weigh
    them monthly. The tail breaks if grasped. See a vet for sores, mouth swelling, wheezing or weight loss.
