genus: Epipedobates
family: Dendrobatidae
species:
  - id: epipedobates-anthonyi
    scientificName: Epipedobates anthonyi
    commonName: Anthony's Dart Frog
    aliases: [Anthony's Poison Arrow Frog, Santa Isabel Dart Frog]
    keepingRank: 385
    taxonUrl: https://amphibiaweb.org/species/6581
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.3
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 12
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [18, 21]
      baskingMax: null
    humidity:
      percent: [65, 90]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -4.25
      lon: -80.25
      label: Loja, Ecuador
      source: iucn_amphibians_2017
    cautions:
      - Wild-caught frogs carry potent skin toxins; captive-bred ones do not.
    notes:
      breeding: >-
        Very prolific: the male guards 10–40 eggs and carries the tadpoles to a pool, where they can grow
        together.
  - id: epipedobates-tricolor
    scientificName: Epipedobates tricolor
    commonName: Phantasmal Dart Frog
    aliases: [Phantasmal Poison Frog]
    keepingRank: 249
    taxonUrl: https://amphibiaweb.org/species/1674
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.3
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 12
    citesAppendix: II
    temperature:
      day: [20, 24]
      night: [17, 20]
      baskingMax: null
    humidity:
      percent: [70, 90]
      derived: A range around the 80% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -1.75
      lon: -79.25
      label: Bolívar, Ecuador
      source: iucn_amphibians_2017
    cautions:
      - Wild-caught frogs carry potent skin toxins; captive-bred ones do not.
    notes:
      breeding: >-
        Lays 10–30 eggs; tadpoles can be reared together. Most frogs sold under this name are Anthony's dart
        frogs, so avoid crossing them.
      health: "An Andean foothill frog: keep it below 26 °C."
