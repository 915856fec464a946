genus: Holaspis
family: Lacertidae
species:
  - id: holaspis-guentheri
    scientificName: Holaspis guentheri
    commonName: Neon Blue-tailed Tree Lizard
    aliases: [Blue-tailed Gliding Lizard, Sawtail Lizard]
    keepingRank: 461
    taxonUrl: https://reptile-database.reptarium.cz/Holaspis/guentheri
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 11
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 37
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 2.25
      lon: 18.25
      label: Équateur, Democratic Republic of the Congo
      source: gard_1_1
    notes:
      breeding: Females lay two eggs at a time under bark or moss. Never hibernate it.
      diet: Give fruit flies and very small crickets most days.
      health: Its flat body slips through gaps of a few millimetres.
