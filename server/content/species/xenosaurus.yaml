genus: Xenosaurus
family: Xenosauridae
species:
  - id: xenosaurus-grandis
    scientificName: Xenosaurus grandis
    commonName: Knob-scaled Lizard
    aliases: [Mexican Knob-scaled Lizard]
    keepingRank: 777
    taxonUrl: https://reptile-database.reptarium.cz/Xenosaurus/grandis
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: rock_dwelling
    adultLengthCm: 24
    lifespanYears: [10, 15]
    reproductiveMode: live
    temperature:
      day: [21, 25]
      night: [17, 20]
      baskingMax: 28
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [75, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 18.9
      lon: -97
      label: Central Veracruz, Mexico
    notes:
      breeding: A litter holds 2-7 young.
