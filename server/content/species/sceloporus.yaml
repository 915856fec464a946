genus: Sceloporus
family: Phrynosomatidae
species:
  - id: sceloporus-magister
    scientificName: Sceloporus magister
    commonName: Desert Spiny Lizard
    keepingRank: 388
    taxonUrl: https://reptile-database.reptarium.cz/Sceloporus/magister
    habitat: desert
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 27
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [27, 33]
      night: [18, 23]
      baskingMax: 43
    humidity:
      percent: [25, 45]
    enclosure:
      sizeCm: [120, 60, 75]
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
      breeding: Clutches of 4-15 eggs follow two or three months at 10-14 °C.
  - id: sceloporus-malachiticus
    scientificName: Sceloporus malachiticus
    commonName: Emerald Swift
    aliases: [Green Spiny Lizard]
    keepingRank: 208
    taxonUrl: https://reptile-database.reptarium.cz/Sceloporus/malachiticus
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 18
    lifespanYears: [5, 8]
    reproductiveMode: live
    temperature:
      day: [21, 26]
      night: [14, 19]
      baskingMax: 35
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [90, 45, 75]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 14.25
      lon: -88.75
      label: Western Honduras highlands
      source: gard_1_1
    text:
      breeding: >-
        Keep one male with one or two females. Give about two drier months some 3 °C cooler, then spray more
        often to start courtship. This species bears live young, usually 4-10 once a year, so no nest or
        incubator is needed. A pregnant female needs a reliable basking place and extra calcium. Move the
        newborns to airy, planted tubs and start them on fruit flies and tiny crickets.
      health: >-
        It comes from cloud forest and dies in desert conditions: give cool nights, daily misting and good
        ventilation, with bright light and UVB to prevent soft bones. Most are wild-caught, so look for red
        mites in the neck folds and have droppings tested. See a reptile vet for prominent hips, closed eyes,
        tremors, snout wounds or a female that strains without giving birth.
  - id: sceloporus-occidentalis
    scientificName: Sceloporus occidentalis
    commonName: Western Fence Lizard
    aliases: [Blue-belly Lizard]
    keepingRank: 515
    taxonUrl: https://reptile-database.reptarium.cz/Sceloporus/occidentalis
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 19
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [23, 29]
      night: [15, 20]
      baskingMax: 39
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 40.25
      lon: -118.25
      label: Western Nevada, United States
      source: gard_1_1
    notes:
      breeding: Up to three clutches of 5-15 eggs follow three months at 7-10 °C.
  - id: sceloporus-squamosus
    scientificName: Sceloporus squamosus
    commonName: Dwarf Spiny Lizard
    aliases: [Mexican Spiny Lizard]
    keepingRank: 858
    taxonUrl: https://reptile-database.reptarium.cz/Sceloporus/squamosus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [1, 3]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [26, 31]
      night: [21, 24]
      baskingMax: 39
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 13.75
      lon: -89.25
      label: Central El Salvador
      source: gard_1_1
    notes:
      breeding: Clutches hold 3-6 eggs. It is naturally short-lived and must not be hibernated.
  - id: sceloporus-variabilis
    scientificName: Sceloporus variabilis
    commonName: Rose-bellied Lizard
    aliases: [Rosebelly Lizard, Pink-bellied Swift]
    keepingRank: 571
    taxonUrl: https://reptile-database.reptarium.cz/Sceloporus/variabilis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [2, 5]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [25, 31]
      night: [20, 23]
      baskingMax: 39
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [75, 45, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 19.25
      lon: -96.75
      label: Veracruz, Mexico
      source: gard_1_1
    notes:
      breeding: Females lay several clutches of 2-6 eggs, with no hibernation.
