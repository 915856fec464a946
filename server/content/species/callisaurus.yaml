genus: Callisaurus
family: Phrynosomatidae
species:
  - id: callisaurus-draconoides
    scientificName: Callisaurus draconoides
    commonName: Zebra-tailed Lizard
    keepingRank: 487
    taxonUrl: https://reptile-database.reptarium.cz/Callisaurus/draconoides
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 20
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [29, 35]
      night: [19, 24]
      baskingMax: 48
    humidity:
      percent: [15, 35]
    enclosure:
      sizeCm: [150, 60, 50]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 33.75
      lon: -113.25
      label: Western Arizona, United States
      source: gard_1_1
    notes:
      breeding: Clutches of 2-8 eggs follow two months at 10-15 °C.
      health: It sprints into glass when startled and needs a long run of fine sand with screened sides.
