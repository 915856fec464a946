genus: Kassina
family: Hyperoliidae
text:
  diet: >-
    Running frogs walk after prey on the ground at night. Offer small crickets, roach nymphs, woodlice and
    little earthworms, four to six items three times a week, and feed froglets daily. Dust with calcium at
    most meals and a multivitamin with vitamin A weekly.
  health: >-
    Provide 8 cm of soil that is damp below and drier on top, with bark hides, low branches and a shallow
    dish. Waterlogged ground causes skin infection. Nearly all are imports and should be tested for worms and
    chytrid fungus. See an exotics vet for weight loss, sores, red belly skin or bloating.
species:
  - id: kassina-maculosa
    scientificName: Kassina maculosa
    commonName: Marbled Running Frog
    aliases: [Spotted Running Frog]
    keepingRank: 573
    taxonUrl: https://amphibiaweb.org/species/3691
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 3.6
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 35, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 4.25
      lon: 19.25
      label: Ubangi region, Democratic Republic of the Congo
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        Its breeding is poorly recorded; expect a few hundred eggs on submerged plants, as in its relatives.
  - id: kassina-senegalensis
    scientificName: Kassina senegalensis
    commonName: Senegal Running Frog
    aliases: [Bubbling Kassina]
    keepingRank: 169
    taxonUrl: https://amphibiaweb.org/species/3694
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 4
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [23, 28]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [60, 35, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -5.25
      lon: 20.75
      label: Kasai, Democratic Republic of the Congo
      source: iucn_amphibians_2017
    notes:
      breeding: Females attach 240–600 eggs to submerged plants. The high-finned tadpoles grow to 7 cm.
