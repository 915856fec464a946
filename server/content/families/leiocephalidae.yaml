family: Leiocephalidae
commonName: Curly-tailed Lizards
order: Squamata
group: iguanas
text:
  diet: >-
    Feed adults every other day and youngsters daily on gut-loaded crickets, roaches, small locusts and beetle
    larvae. Offer flowers, soft leaves or a little fruit once a week. Dust insects with calcium at most meals
    and a multivitamin fortnightly. Provide a shallow dish and spray lightly in the morning, and never house
    them with smaller lizards.
  breeding: >-
    Six to eight weeks of shorter days about 4 °C cooler, followed by warmth and more spraying, start
    courtship. Males are fiercely territorial, so keep only one. Females lay two or more clutches in summer in
    damp sand beneath a stone. Incubate at 28-30 °C for about 55-75 days and remove hatchlings from the
    adults.
  health: >-
    They bury themselves at night, so give 10-15 cm of sandy soil, damp at the bottom, with rocks set on the
    enclosure floor. Weak UVB or too little calcium causes tremors and a soft jaw. Imports often carry mites
    and worms. See a vet for snout wounds, swollen toes, weight loss or retained eggs.
