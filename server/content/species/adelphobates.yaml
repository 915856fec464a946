genus: Adelphobates
family: Dendrobatidae
species:
  - id: adelphobates-galactonotus
    scientificName: Adelphobates galactonotus
    commonName: Splash-backed Dart Frog
    aliases: [Splash-backed Poison Frog, Galact, Dendrobates galactonotus]
    keepingRank: 257
    taxonUrl: https://amphibiaweb.org/species/1631
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 3.6
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 14
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [21, 23]
      baskingMax: null
    humidity:
      percent: [75, 95]
      derived: A range around the 85% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -4.75
      lon: -50.75
      label: Pará, Brazil
      source: iucn_amphibians_2017
    cautions:
      - Wild-caught frogs carry skin toxins; captive-bred ones do not.
      - Much of the stock descends from frogs smuggled out of Brazil, so check its legal origin.
    notes:
      breeding: Matures at about two years and lays 5–15 eggs, which spoil easily. Rear tadpoles singly.
  - id: adelphobates-quinquevittatus
    scientificName: Adelphobates quinquevittatus
    commonName: Rio Madeira Dart Frog
    aliases: [Rio Madeira Poison Frog, Dendrobates quinquevittatus]
    keepingRank: 733
    taxonUrl: https://amphibiaweb.org/species/1642
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 1.8
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 13
    citesAppendix: II
    temperature:
      day: [23, 26]
      night: [21, 23]
      baskingMax: null
    humidity:
      percent: [75, 95]
      derived: A range around the 85% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -7.75
      lon: -65.75
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - Wild-caught frogs carry skin toxins; captive-bred ones do not.
    notes:
      diet: Use only small fruit flies and springtails.
      breeding: Lays 2–8 eggs in dark canisters on the floor. The tadpoles are strongly cannibalistic.
