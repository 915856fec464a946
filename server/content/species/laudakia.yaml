genus: Laudakia
family: Agamidae
species:
  - id: laudakia-stellio
    scientificName: Laudakia stellio
    commonName: Starred Agama
    aliases: [Painted Dragon, Hardun, Roughtail Rock Agama, Stellagama stellio, Clown Agama, Agama stellio]
    keepingRank: 274
    taxonUrl: https://reptile-database.reptarium.cz/Laudakia/stellio
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 28
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [25, 31]
      night: [17, 21]
      baskingMax: 43
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [120, 60, 75]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 37.25
      lon: 36.75
      label: Southern Turkey
      source: gard_1_1
    notes:
      diet: Offer greens and flowers two or three times a week too.
      breeding: Lays about 6-12 eggs after a winter rest at 10-15 °C. Incubate at 28-30 °C.
