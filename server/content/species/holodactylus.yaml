genus: Holodactylus
family: Eublepharidae
species:
  - id: holodactylus-africanus
    scientificName: Holodactylus africanus
    commonName: African Clawed Gecko
    aliases: [African Whole-toed Gecko, Dwarf Fat-tailed Gecko]
    keepingRank: 246
    taxonUrl: https://reptile-database.reptarium.cz/Holodactylus/africanus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 11
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [45, 60]
    enclosure:
      sizeCm: [60, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.75
      lon: 36.75
      label: Northern Tanzania
      source: gard_1_1
    notes:
      diet: >-
        A termite feeder in the wild, it needs very small, soft prey such as young crickets and roach nymphs.
      breeding: Lays one or two eggs, but is seldom bred.
      health: >-
        Imports often fail without parasite treatment and 15 cm of slightly damp sandy soil to burrow in.
