genus: Lamprolepis
family: Scincidae
species:
  - id: lamprolepis-smaragdina
    scientificName: Lamprolepis smaragdina
    commonName: Emerald Tree Skink
    aliases: [Green Tree Skink, Emerald Skink, Dasia smaragdina]
    keepingRank: 402
    taxonUrl: https://reptile-database.reptarium.cz/Lamprolepis/smaragdina
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 23
    lifespanYears: [7, 12]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 35
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -2.75
      lon: 140.25
      label: Papua, Indonesia
      source: gard_1_1
    notes:
      diet: Offer a fruit-based gecko diet once a week, and mist daily for drinking.
      breeding: Usually lays two eggs under bark or moss, without any cooling. Incubate at 26-28 °C.
      health: It does well in small groups with broad trunks and several basking places.
