genus: Chalcides
family: Scincidae
species:
  - id: chalcides-ocellatus
    scientificName: Chalcides ocellatus
    commonName: Ocellated Skink
    aliases: [Eyed Skink, Gongilo]
    keepingRank: 395
    taxonUrl: https://reptile-database.reptarium.cz/Chalcides/ocellatus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 22
    lifespanYears: [10, 14]
    reproductiveMode: live
    temperature:
      day: [25, 30]
      night: [18, 22]
      baskingMax: 39
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 26.25
      lon: 28.75
      label: Western Desert, Egypt
      source: gard_1_1
    notes:
      diet: It also takes a little soft fruit.
      breeding: >-
        Usually bears 3-10 live young two to three months after mating, following a winter at about 15 °C.
      health: Provide 10 cm of loose sandy soil for burrowing.
