genus: Bellatorias
family: Scincidae
species:
  - id: bellatorias-frerei
    scientificName: Bellatorias frerei
    commonName: Major Skink
    aliases: [Egernia frerei]
    keepingRank: 472
    taxonUrl: https://reptile-database.reptarium.cz/Bellatorias/frerei
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 38
    lifespanYears: [10, 20]
    reproductiveMode: live
    temperature:
      day: [24, 29]
      night: [19, 23]
      baskingMax: 37
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: -20.25
      lon: 147.25
      label: North-eastern Queensland, Australia
      source: gard_1_1
    notes:
      diet: >-
        Add captive-bred snails, and chopped greens with a little fruit as about a third of the diet.
      breeding: Bears about three to six live young.
