genus: Cophosaurus
family: Phrynosomatidae
species:
  - id: cophosaurus-texanus
    scientificName: Cophosaurus texanus
    commonName: Greater Earless Lizard
    aliases: [Texas Earless Lizard]
    keepingRank: 601
    taxonUrl: https://reptile-database.reptarium.cz/Cophosaurus/texanus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 17
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [28, 34]
      night: [19, 23]
      baskingMax: 46
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [120, 50, 45]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 30.25
      lon: -103.25
      label: Big Bend region, Texas, United States
      source: gard_1_1
    notes:
      breeding: Several clutches of 3-9 eggs follow two months at 10-15 °C.
