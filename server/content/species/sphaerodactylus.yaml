genus: Sphaerodactylus
family: Sphaerodactylidae
species:
  - id: sphaerodactylus-elegans
    scientificName: Sphaerodactylus elegans
    commonName: Ashy Gecko
    aliases: [Ashy Dwarf Gecko]
    keepingRank: 595
    taxonUrl: https://reptile-database.reptarium.cz/Sphaerodactylus/elegans
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: semi_arboreal
    adultLengthCm: 7
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 78
    temperature:
      day: [25, 28]
      night: [21, 24]
      baskingMax: 30
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [30, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 21.75
      lon: -78.75
      label: Central Cuba
      source: gard_1_1
    notes:
      breeding: Each single egg hatches in about 70-90 days into a banded, red-tailed hatchling.
