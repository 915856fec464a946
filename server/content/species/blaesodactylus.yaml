genus: Blaesodactylus
family: Gekkonidae
species:
  - id: blaesodactylus-boivini
    scientificName: Blaesodactylus boivini
    commonName: Madagascar Giant Velvet Gecko
    aliases: [Boivin's Velvet Gecko, Homopholis boivini]
    keepingRank: 539
    taxonUrl: https://reptile-database.reptarium.cz/Blaesodactylus/boivini
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 28
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 130
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 33
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -14.75
      lon: 47.75
      label: North-western Madagascar
      source: gard_1_1
    cautions: [Bites hard when handled.]
    notes:
      diet: Takes adult crickets, locusts and roaches, and will eat smaller geckos.
      breeding: Lays two eggs in a crevice; they can take four to five months at 27-28 °C.
  - id: blaesodactylus-sakalava
    scientificName: Blaesodactylus sakalava
    commonName: Sakalava Velvet Gecko
    aliases: [Homopholis sakalava]
    keepingRank: 574
    taxonUrl: https://reptile-database.reptarium.cz/Blaesodactylus/sakalava
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 20
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    temperature:
      day: [25, 30]
      night: [20, 23]
      baskingMax: 33
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -17.75
      lon: 44.75
      label: Western Madagascar
      source: gard_1_1
    notes:
      breeding: Lays one or two eggs behind bark after misting increases. Incubate at 27-28 °C.
