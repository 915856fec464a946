genus: Microlophus
family: Tropiduridae
species:
  - id: microlophus-occipitalis
    scientificName: Microlophus occipitalis
    commonName: Knobbed Pacific Iguana
    aliases: [Peruvian Lava Lizard, Tropidurus occipitalis]
    keepingRank: 768
    taxonUrl: https://reptile-database.reptarium.cz/Microlophus/occipitalis
    habitat: desert
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 18
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [26, 31]
      night: [19, 23]
      baskingMax: 42
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: -6.75
      lon: -79.25
      label: Lambayeque region, Peru
      source: gard_1_1
    notes:
      breeding: A clutch usually holds 2-5 eggs.
      diet: Offer a few flowers weekly.
