genus: Ameerega
family: Dendrobatidae
species:
  - id: ameerega-bassleri
    scientificName: Ameerega bassleri
    commonName: Pleasing Dart Frog
    aliases: [Pleasing Poison Frog, Epipedobates bassleri]
    keepingRank: 513
    taxonUrl: https://amphibiaweb.org/species/1653
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 4
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 15
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [18, 21]
      baskingMax: null
    humidity:
      percent: [70, 90]
      derived: A range around the 80% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -6.25
      lon: -76.75
      label: San Martín, Peru
      source: iucn_amphibians_2017
    cautions:
      - Wild-caught frogs carry skin toxins; captive-bred ones do not.
    notes:
      breeding: >-
        A marked dry season helps. Lays 15–40 eggs in leaf litter; tadpoles can be reared together.
      health: A foothill frog that suffers above 27 °C.
  - id: ameerega-silverstonei
    scientificName: Ameerega silverstonei
    commonName: Silverstone's Dart Frog
    aliases: [Silverstone's Poison Frog, Epipedobates silverstonei]
    keepingRank: 588
    taxonUrl: https://amphibiaweb.org/species/1672
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 4
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 16
    citesAppendix: II
    temperature:
      day: [19, 23]
      night: [16, 19]
      baskingMax: null
    humidity:
      percent: [70, 90]
      derived: A range around the 80% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -9.18
      lon: -75.8
      label: Cordillera Azul, Huánuco, Peru
    cautions:
      - Wild-caught frogs carry skin toxins; captive-bred ones do not.
    notes:
      breeding: The male guards about 30 eggs under a leaf. Rear tadpoles together at about 20 °C.
      health: "A cloud-forest frog: keep it below 25 °C, with cool nights."
  - id: ameerega-trivittata
    scientificName: Ameerega trivittata
    commonName: Three-striped Dart Frog
    aliases: [Three-striped Poison Frog, Epipedobates trivittatus]
    keepingRank: 310
    taxonUrl: https://amphibiaweb.org/species/1675
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 4.5
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 16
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
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -3.25
      lon: -63.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - Wild-caught frogs carry skin toxins; captive-bred ones do not.
    notes:
      diet: Adults also take small crickets.
      breeding: Lays 25–60 eggs in leaf litter; tadpoles can be reared together.
      health: A nervous jumper that damages its snout on bare glass.
