genus: Uranoscodon
family: Tropiduridae
species:
  - id: uranoscodon-superciliosus
    scientificName: Uranoscodon superciliosus
    commonName: Mop-headed Iguana
    aliases: [Mophead Iguana, Diving Lizard]
    keepingRank: 565
    taxonUrl: https://reptile-database.reptarium.cz/Uranoscodon/superciliosus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 43
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 95
    temperature:
      day: [25, 29]
      night: [22, 25]
      baskingMax: 31
      water: [24, 27]
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [100, 60, 120]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -2.75
      lon: -60.75
      label: Lower Rio Negro, Amazonas, Brazil
      source: gard_1_1
    notes:
      breeding: A clutch usually holds 4-12 eggs.
      diet: It also takes earthworms readily and needs only three meals a week.
      health: It lives in shade and needs upright branches over a pool into which it can dive.
