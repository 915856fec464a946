genus: Chondrodactylus
family: Gekkonidae
species:
  - id: chondrodactylus-angulifer
    scientificName: Chondrodactylus angulifer
    commonName: Namib Giant Ground Gecko
    aliases: [Common Giant Ground Gecko, Giant Sand Gecko]
    keepingRank: 853
    taxonUrl: https://reptile-database.reptarium.cz/Chondrodactylus/angulifer
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 16
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [25, 30]
      night: [17, 21]
      baskingMax: 35
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [75, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -27.25
      lon: 19.25
      label: Karas Region, Namibia
      source: gard_1_1
    notes:
      breeding: Buries two very fragile eggs in sand. Incubate them dry at 28-29 °C.
      health: >-
        It cannot climb smooth surfaces and needs 10-15 cm of sand, slightly damp at the bottom, for its
        burrow.
  - id: chondrodactylus-bibronii
    scientificName: Chondrodactylus bibronii
    commonName: Bibron's Gecko
    aliases: [Bibron's Thick-toed Gecko, Pachydactylus bibronii]
    keepingRank: 191
    taxonUrl: https://reptile-database.reptarium.cz/Chondrodactylus/bibronii
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 17
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 29]
      night: [17, 21]
      baskingMax: 35
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -29.75
      lon: 21.25
      label: Northern Cape, South Africa
      source: gard_1_1
    notes:
      breeding: Lays two eggs in a crevice or sand, two or three times a season. Incubate at 27-29 °C.
      health: Quick to bite, and males wound each other badly.
  - id: chondrodactylus-turneri
    scientificName: Chondrodactylus turneri
    commonName: Turner's Thick-toed Gecko
    aliases: [Pachydactylus turneri]
    keepingRank: 695
    taxonUrl: https://reptile-database.reptarium.cz/Chondrodactylus/turneri
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 17
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [25, 30]
      night: [19, 23]
      baskingMax: 35
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -21.25
      lon: 24.25
      label: Central Botswana
      source: gard_1_1
    notes:
      breeding: >-
        Lays two eggs in sand or a crevice. Incubate at 27-29 °C. It is often sold as Bibron's gecko, so check
        that a pair matches.
