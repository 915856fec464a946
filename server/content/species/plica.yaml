genus: Plica
family: Tropiduridae
species:
  - id: plica-plica
    scientificName: Plica plica
    commonName: Collared Treerunner
    aliases: [Tree Runner, Tropidurus plica]
    keepingRank: 563
    taxonUrl: https://reptile-database.reptarium.cz/Plica/plica
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 40
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 120
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 33
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [90, 60, 150]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -3.75
      lon: -62.75
      label: Amazonas, Brazil
      source: gard_1_1
    notes:
      breeding: A clutch holds 2-5 eggs.
      diet: It eats mostly ants in the wild and may need tiny prey to begin feeding.
  - id: plica-umbra
    scientificName: Plica umbra
    commonName: Blue-lipped Tree Lizard
    aliases: [Harlequin Racerunner, Blue-lipped Treerunner]
    keepingRank: 666
    taxonUrl: https://reptile-database.reptarium.cz/Plica/umbra
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 29
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 110
    temperature:
      day: [24, 28]
      night: [22, 24]
      baskingMax: 31
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -3.75
      lon: -63.25
      label: Amazonas, Brazil
      source: gard_1_1
    notes:
      breeding: A clutch usually holds two eggs.
      diet: >-
        It is an ant specialist and can be hard to switch to other food; try fruit flies, bean beetles and
        tiny crickets daily.
