genus: Phyllodactylus
family: Phyllodactylidae
species:
  - id: phyllodactylus-reissii
    scientificName: Phyllodactylus reissii
    commonName: Peters's Leaf-toed Gecko
    aliases: [Coastal Leaf-toed Gecko]
    keepingRank: 860
    taxonUrl: https://reptile-database.reptarium.cz/Phyllodactylus/reissii
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 14
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    temperature:
      day: [24, 29]
      night: [19, 22]
      baskingMax: 32
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -4.75
      lon: -78.75
      label: Northern Peru
      source: gard_1_1
    notes:
      breeding: Lays one or two eggs under bark or in crevices; only slight winter cooling is needed.
