genus: Ranitomeya
family: Dendrobatidae
text:
  diet: >-
    Feed small flightless fruit flies four or five times a week, about 10–20 per frog, and keep springtails
    breeding in the leaf litter. Dust each meal with fresh calcium and vitamins including D3, and give
    preformed vitamin A about twice a month. Froglets are under 1 cm long and need springtails daily until
    they can manage flies.
  breeding: >-
    Adults mature at 6–12 months and breed when misted and fed generously. Provide bromeliads and film
    canisters at several heights, some holding water. Eggs hatch in about two weeks and the male carries each
    tadpole to its own pool. Tadpoles are cannibals: rear collected ones singly at 22–24 °C on a little fish
    food, for two to three months. Keep locality forms separate.
species:
  - id: ranitomeya-amazonica
    scientificName: Ranitomeya amazonica
    commonName: Amazonian Thumbnail Dart Frog
    aliases: [Amazonian Poison Frog, Dendrobates amazonicus]
    keepingRank: 699
    taxonUrl: https://amphibiaweb.org/species/5911
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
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
      lon: -73.75
      label: Loreto, Peru
      source: iucn_amphibians_2017
    cautions:
      - Small enough to escape through a 3 mm gap. Wild-caught frogs carry skin toxins.
    notes:
      breeding: Lays 2–6 eggs at the waterline. The parents do not feed the tadpoles.
  - id: ranitomeya-fantastica
    scientificName: Ranitomeya fantastica
    commonName: Fantastic Dart Frog
    aliases: [Red-headed Poison Frog, Crowned Poison Frog, Dendrobates fantasticus]
    keepingRank: 370
    taxonUrl: https://amphibiaweb.org/species/1630
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 2.1
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 14
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [20, 22]
      baskingMax: null
    humidity:
      percent: [75, 95]
      derived: A range around the 85% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -6.25
      lon: -76.25
      label: San Martín, Peru
      source: iucn_amphibians_2017
    cautions:
      - Small enough to escape through a 3 mm gap. Wild-caught frogs carry skin toxins.
    notes:
      breeding: Lays 2–6 eggs in leaf litter or low canisters. The parents do not feed the tadpoles.
  - id: ranitomeya-imitator
    scientificName: Ranitomeya imitator
    commonName: Mimic Dart Frog
    aliases: [Mimic Poison Frog, Imitator, Dendrobates imitator]
    keepingRank: 171
    taxonUrl: https://amphibiaweb.org/species/1634
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 1.8
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 12
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [20, 22]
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
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -6.25
      lon: -76.25
      label: San Martín, Peru
      source: iucn_amphibians_2017
    cautions:
      - Small enough to escape through a 3 mm gap. Wild-caught frogs carry skin toxins.
    notes:
      breeding: >-
        Bonded pairs lay 1–4 eggs and rear the tadpoles on unfertilised eggs. Keep one pair to a tank.
  - id: ranitomeya-reticulata
    scientificName: Ranitomeya reticulata
    commonName: Red-backed Dart Frog
    aliases: [Reticulated Poison Frog, Dendrobates reticulatus]
    keepingRank: 464
    taxonUrl: https://amphibiaweb.org/species/1643
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 1.5
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 13
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [80, 95]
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
      lat: -3.75
      lon: -75.25
      label: Loreto, Peru
      source: iucn_amphibians_2017
    cautions:
      - Small enough to escape through a 3 mm gap. Wild-caught frogs carry skin toxins.
    notes:
      diet: Springtails remain a staple even for adults.
      breeding: Lays 1–4 eggs near the floor. Adults are territorial, so keep a single pair.
  - id: ranitomeya-sirensis
    scientificName: Ranitomeya sirensis
    commonName: Sira Dart Frog
    aliases: [Pasco Poison Frog, Ranitomeya lamasi, Dendrobates lamasi]
    keepingRank: 293
    taxonUrl: https://amphibiaweb.org/species/6580
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 1.8
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 13
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [19, 22]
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
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -10.75
      lon: -74.75
      label: Selva Central, Peru
      source: iucn_amphibians_2017
    cautions:
      - Small enough to escape through a 3 mm gap. Wild-caught frogs carry skin toxins.
    notes:
      breeding: Lays 1–4 eggs in upright tubes or leaf axils.
      health: Highland forms need the cool end of the range and suffer above 26 °C.
  - id: ranitomeya-vanzolinii
    scientificName: Ranitomeya vanzolinii
    commonName: Spotted Dart Frog
    aliases: [Brazilian Poison Frog, Dendrobates vanzolinii]
    keepingRank: 569
    taxonUrl: https://amphibiaweb.org/species/1648
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 1.8
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 13
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [20, 22]
      baskingMax: null
    humidity:
      percent: [75, 95]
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
      lat: -9.75
      lon: -72.75
      label: Ucayali, Peru
      source: iucn_amphibians_2017
    cautions:
      - Small enough to escape through a 3 mm gap. Wild-caught frogs carry skin toxins.
    notes:
      breeding: Pairs lay 1–3 eggs and feed their tadpoles with unfertilised eggs.
  - id: ranitomeya-variabilis
    scientificName: Ranitomeya variabilis
    commonName: Variable Dart Frog
    aliases: [Zimmermann's Poison Frog, Dendrobates variabilis]
    keepingRank: 429
    taxonUrl: https://amphibiaweb.org/species/6117
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 1.8
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 13
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [19, 22]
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
      lat: -6.75
      lon: -76.25
      label: San Martín, Peru
      source: iucn_amphibians_2017
    cautions:
      - Small enough to escape through a 3 mm gap. Wild-caught frogs carry skin toxins.
    notes:
      breeding: >-
        Does well in groups, laying 3–8 eggs at the waterline. The parents do not feed the tadpoles.
  - id: ranitomeya-ventrimaculata
    scientificName: Ranitomeya ventrimaculata
    commonName: Duellman's Dart Frog
    aliases: [Vent, Dendrobates ventrimaculatus, Ranitomeya duellmani]
    keepingRank: 448
    taxonUrl: https://amphibiaweb.org/species/1649
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 1.7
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
      lat: -0.4
      lon: -76.3
      label: Sucumbíos, Ecuador
    cautions:
      - Small enough to escape through a 3 mm gap. Wild-caught frogs carry skin toxins.
    notes:
      breeding: >-
        Lays 2–6 eggs. Many frogs sold under this name are now classed as Ranitomeya variabilis or amazonica,
        so check before pairing.
