genus: Plethodon
family: Plethodontidae
species:
  - id: plethodon-glutinosus
    scientificName: Plethodon glutinosus
    commonName: Northern Slimy Salamander
    aliases: [Slimy Salamander]
    keepingRank: 488
    taxonUrl: https://amphibiaweb.org/species/4132
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [15, 20]
      night: [12, 17]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 40, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 36.25
      lon: -83.25
      label: Tennessee, United States
      source: iucn_amphibians_2017
    cautions:
      - Its glue-like skin secretion is hard to wash off and irritates the eyes.
    notes:
      breeding: >-
        The female guards 10–35 eggs in an underground cavity. They hatch as miniature adults, with no aquatic
        stage.
      health: "It is territorial and fully terrestrial: house it alone, with damp logs and no deep water."
