genus: Zhangixalus
family: Rhacophoridae
species:
  - id: zhangixalus-dennysi
    scientificName: Zhangixalus dennysi
    commonName: Chinese Gliding Frog
    aliases: [Chinese Flying Frog, Blanford's Whipping Frog, Rhacophorus dennysi, Polypedates dennysi]
    keepingRank: 367
    taxonUrl: https://amphibiaweb.org/species/4472
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 10
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 7
    temperature:
      day: [21, 26]
      night: [17, 21]
      baskingMax: 28
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [90, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 25.75
      lon: 113.25
      label: Southern Hunan, China
      source: iucn_amphibians_2017
    notes:
      breeding: It needs two months at 10–15 °C before the spring rain. Large nests hold up to 2,600 eggs.
      health: A subtropical frog that does poorly in constant tropical heat.
