genus: Petrosaurus
family: Phrynosomatidae
species:
  - id: petrosaurus-thalassinus
    scientificName: Petrosaurus thalassinus
    commonName: Baja Blue Rock Lizard
    aliases: [Baja California Rock Lizard, San Lucan Rock Lizard]
    keepingRank: 498
    taxonUrl: https://reptile-database.reptarium.cz/Petrosaurus/thalassinus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 42
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [26, 32]
      night: [19, 23]
      baskingMax: 43
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [120, 60, 120]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: 23.75
      lon: -110.25
      label: Baja California Sur, Mexico
      source: gard_1_1
    notes:
      breeding: Clutches of 6-18 eggs follow two months at 15-18 °C.
      diet: Offer flowers, greens and a little fruit twice a week.
