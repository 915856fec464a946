genus: Callopistes
family: Teiidae
species:
  - id: callopistes-flavipunctatus
    scientificName: Callopistes flavipunctatus
    commonName: Monitor Tegu
    aliases: [False Monitor, Peruvian Monitor Tegu]
    keepingRank: 864
    taxonUrl: https://reptile-database.reptarium.cz/Callopistes/flavipunctatus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 95
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    temperature:
      day: [27, 33]
      night: [20, 23]
      baskingMax: 48
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [240, 100, 90]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: -5.75
      lon: -79.75
      label: Northern Peru
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
    notes:
      breeding: It is almost never bred, and its clutch size is not reliably recorded.
      diet: Adults need large insects, with a small whole rodent or quail chick once a week.
  - id: callopistes-maculatus
    scientificName: Callopistes maculatus
    commonName: Chilean Dwarf Tegu
    aliases: [Spotted False Monitor, Callopistes palluma]
    keepingRank: 785
    taxonUrl: https://reptile-database.reptarium.cz/Callopistes/maculatus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 45
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    temperature:
      day: [23, 30]
      night: [14, 19]
      baskingMax: 45
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [150, 70, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: -32.75
      lon: -70.75
      label: Valparaíso Region, Chile
      source: gard_1_1
    notes:
      breeding: Clutches of about six eggs follow three or four months buried at 10-14 °C.
      health: It needs cool nights and a winter rest, and declines in constant warmth.
