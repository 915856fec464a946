genus: Ancylodactylus
family: Gekkonidae
species:
  - id: ancylodactylus-africanus
    scientificName: Ancylodactylus africanus
    commonName: African Forest Gecko
    aliases: [Usambara Forest Gecko, Cnemaspis africana]
    keepingRank: 781
    taxonUrl: https://reptile-database.reptarium.cz/Ancylodactylus/africanus
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: arboreal
    adultLengthCm: 11
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    temperature:
      day: [22, 26]
      night: [18, 21]
      baskingMax: 28
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -4.25
      lon: 37.75
      label: North-eastern Tanzania
      source: gard_1_1
    notes:
      breeding: Lays two eggs under bark or in tree hollows, often at shared sites. Incubate at 23-25 °C.
      health: It comes from shaded hill forest and suffers in dry heat.
