genus: Ctenosaura
family: Iguanidae
text:
  diet: >-
    Give a daily salad of spring greens, dandelion, rocket, hibiscus and mulberry leaves, flowers and grated
    squash, with a little fruit. Youngsters also need insects two or three times a week, but adults should
    have them only occasionally. Avoid rodents and pet food. Dust with calcium three times a week and a
    multivitamin weekly, and provide fresh water.
  breeding: >-
    Two months of shorter, drier days about 4 °C cooler lead to mating in late winter or spring. Keep one
    male, and separate the pair if he injures her neck. She lays one clutch about eight weeks later, in a warm
    box of damp sand and soil deep enough to tunnel into. Eggs hatch in 70-95 days at 29-31 °C.
  health: >-
    Provide intense heat and UVB, high perches and hollow logs, or they stay nervous and damage their snouts
    on glass. A soft jaw or tremors means metabolic bone disease, and too much protein causes gout. Have
    imports checked for ticks and worms. See a vet for swollen joints, abscesses, crusty skin or digging
    without laying.
species:
  - id: ctenosaura-palearis
    scientificName: Ctenosaura palearis
    commonName: Guatemalan Spiny-tailed Iguana
    aliases: [Motagua Spiny-tailed Iguana]
    keepingRank: 506
    taxonUrl: https://reptile-database.reptarium.cz/Ctenosaura/palearis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 55
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [27, 32]
      night: [21, 24]
      baskingMax: 43
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [150, 75, 150]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 14.75
      lon: -89.75
      label: Motagua Valley, Guatemala
      source: gard_1_1
    cautions:
      - Endangered; insist on proof of legal captive breeding.
    notes:
      breeding: A clutch usually holds 6-12 eggs.
  - id: ctenosaura-pectinata
    scientificName: Ctenosaura pectinata
    commonName: Mexican Spiny-tailed Iguana
    aliases: [Western Spiny-tailed Iguana, Banana Pectinata, Guerreran Spiny-tailed Iguana]
    keepingRank: 349
    taxonUrl: https://reptile-database.reptarium.cz/Ctenosaura/pectinata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 110
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [27, 33]
      night: [22, 25]
      baskingMax: 45
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [240, 120, 180]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 16.25
      lon: -95.75
      label: Oaxaca, Mexico
      source: gard_1_1
    cautions:
      - Exceeds 1 m, bites hard and lashes with a spiny tail.
    notes:
      breeding: A clutch holds about 15-50 eggs.
  - id: ctenosaura-quinquecarinata
    scientificName: Ctenosaura quinquecarinata
    commonName: Club-tailed Iguana
    aliases: [Five-keeled Spiny-tailed Iguana]
    keepingRank: 254
    taxonUrl: https://reptile-database.reptarium.cz/Ctenosaura/quinquecarinata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 35
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [27, 32]
      night: [22, 25]
      baskingMax: 43
    humidity:
      percent: [45, 70]
    enclosure:
      sizeCm: [120, 60, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 12.75
      lon: -85.75
      label: Western Nicaragua
      source: gard_1_1
    notes:
      breeding: A clutch holds 5-15 eggs.
  - id: ctenosaura-similis
    scientificName: Ctenosaura similis
    commonName: Black Spiny-tailed Iguana
    aliases: [Black Iguana, Common Spiny-tailed Iguana]
    keepingRank: 219
    taxonUrl: https://reptile-database.reptarium.cz/Ctenosaura/similis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 115
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 88
    citesAppendix: II
    temperature:
      day: [27, 33]
      night: [22, 25]
      baskingMax: 45
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [270, 120, 180]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 14.25
      lon: -85.75
      label: Olancho, Honduras
      source: gard_1_1
    cautions:
      - Exceeds 1 m, is very fast, bites hard and lashes with a spiny tail.
    notes:
      breeding: A clutch holds about 15-60 eggs, occasionally more.
