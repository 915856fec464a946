family: Corytophanidae
commonName: Basilisks and Casque-headed Lizards
order: Squamata
group: iguanas
text:
  diet: >-
    Feed adults three times a week and youngsters daily on gut-loaded crickets, locusts, roaches, silkworms
    and earthworms. Vary the prey and keep fatty larvae as treats. Dust with calcium at most meals and a
    multivitamin fortnightly. Spray the foliage morning and evening, since many drink only droplets or moving
    water, and keep any pool clean.
  breeding: >-
    Two slightly cooler, drier months followed by heavy daily spraying bring on mating. Never keep two males
    together. Females can lay several clutches a season, even without a mate, and need extra calcium and 20-25
    cm of damp soil. Incubate at 26-29 °C in damp vermiculite, and rear the hatchlings away from adults in
    dense plants.
  health: >-
    Startled animals hit the glass and damage their snouts, so cover the sides, plant densely and move slowly.
    Imports are often dehydrated and carry worms, and need a faecal test. Weak UVB or too little calcium
    causes tremors and a soft jaw. See a vet for mouth swelling, sunken eyes, wheezing or digging without
    laying.
