genus: Gonocephalus
family: Agamidae
species:
  - id: gonocephalus-chamaeleontinus
    scientificName: Gonocephalus chamaeleontinus
    commonName: Chameleon Forest Dragon
    aliases: [Chameleon Anglehead Lizard]
    keepingRank: 467
    taxonUrl: https://reptile-database.reptarium.cz/Gonocephalus/chamaeleontinus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 42
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 90
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: 30
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [100, 60, 150]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -0.25
      lon: 101.25
      label: Riau, Sumatra, Indonesia
      source: gard_1_1
    notes:
      diet: Add earthworms, and provide dripping or moving water.
      breeding: Lays three to seven eggs. Incubate at 23-25 °C.
      health: A shade dweller that dehydrates quickly and suffers in air above 30 °C.
