genus: Gambelia
family: Crotaphytidae
species:
  - id: gambelia-wislizenii
    scientificName: Gambelia wislizenii
    commonName: Long-nosed Leopard Lizard
    aliases: [Longnose Leopard Lizard]
    keepingRank: 338
    taxonUrl: https://reptile-database.reptarium.cz/Gambelia/wislizenii
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 33
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [27, 33]
      night: [17, 22]
      baskingMax: 45
    humidity:
      percent: [20, 40]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 36.25
      lon: -111.75
      label: Northern Arizona, United States
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
    notes:
      breeding: >-
        A clutch holds about 4-8 eggs. The larger female may eat the male, so pair them only briefly.
