genus: Takydromus
family: Lacertidae
species:
  - id: takydromus-sexlineatus
    scientificName: Takydromus sexlineatus
    commonName: Long-tailed Grass Lizard
    aliases: [Asian Grass Lizard, Six-striped Long-tailed Lizard, Long-tailed Lizard]
    keepingRank: 167
    taxonUrl: https://reptile-database.reptarium.cz/Takydromus/sexlineatus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 30
    lifespanYears: [4, 6]
    reproductiveMode: eggs
    incubationDays: 38
    temperature:
      day: [24, 29]
      night: [20, 23]
      baskingMax: 34
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [75, 45, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 19.75
      lon: 102.75
      label: Northern Laos
      source: gard_1_1
    notes:
      breeding: Females lay 1-4 eggs every few weeks in the wet season, with no hibernation.
      health: It dehydrates quickly; spray twice a day and provide tall grasses and twigs.
