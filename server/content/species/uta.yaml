genus: Uta
family: Phrynosomatidae
species:
  - id: uta-stansburiana
    scientificName: Uta stansburiana
    commonName: Side-blotched Lizard
    aliases: [Common Side-blotched Lizard]
    keepingRank: 451
    taxonUrl: https://reptile-database.reptarium.cz/Uta/stansburiana
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 13
    lifespanYears: [2, 5]
    reproductiveMode: eggs
    incubationDays: 48
    temperature:
      day: [25, 32]
      night: [16, 21]
      baskingMax: 41
    humidity:
      percent: [25, 45]
    enclosure:
      sizeCm: [75, 45, 40]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 33.25
      lon: -110.75
      label: Central Arizona, United States
      source: gard_1_1
    notes:
      breeding: Several clutches of 2-6 eggs follow six to eight weeks at 10-15 °C.
