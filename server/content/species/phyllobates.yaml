genus: Phyllobates
family: Dendrobatidae
species:
  - id: phyllobates-aurotaenia
    scientificName: Phyllobates aurotaenia
    commonName: Kokoe Dart Frog
    aliases: [Kokoe Poison Frog]
    keepingRank: 373
    taxonUrl: https://amphibiaweb.org/species/1704
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 3.2
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 13
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [20, 23]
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
      lat: 4.75
      lon: -76.75
      label: Chocó, Colombia
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild frogs carry batrachotoxin, which can kill, and stay toxic for years: keep only captive-bred
        animals, which lack it.
    notes:
      breeding: Lays 10–30 eggs under cover; tadpoles can be reared together.
  - id: phyllobates-bicolor
    scientificName: Phyllobates bicolor
    commonName: Black-legged Dart Frog
    aliases: [Bicolor Dart Frog, Neará]
    keepingRank: 251
    taxonUrl: https://amphibiaweb.org/species/1705
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 4
    lifespanYears: [10, 15]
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
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 4.25
      lon: -76.75
      label: Western Andean foothills, Colombia
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild frogs carry batrachotoxin, which can kill, and stay toxic for years: keep only captive-bred
        animals, which lack it.
    notes:
      diet: Adults also take crickets up to 8 mm.
      breeding: Lays 12–25 eggs under a hide; tadpoles can be reared together.
      health: Keep it below 27 °C.
  - id: phyllobates-lugubris
    scientificName: Phyllobates lugubris
    commonName: Lovely Dart Frog
    aliases: [Lovely Poison Frog, Striped Poison Dart Frog]
    keepingRank: 660
    taxonUrl: https://amphibiaweb.org/species/1706
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.2
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 13
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [20, 23]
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
      lat: 9.75
      lon: -83.25
      label: Limón, Costa Rica
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild frogs carry batrachotoxin, in far smaller amounts than their Colombian relatives: keep only
        captive-bred animals, which lack it.
    notes:
      breeding: Lays 8–20 eggs in leaf litter or a film canister; tadpoles transform in about two months.
  - id: phyllobates-terribilis
    scientificName: Phyllobates terribilis
    commonName: Golden Dart Frog
    aliases: [Golden Poison Frog, Terribilis, Mint Terribilis]
    keepingRank: 142
    taxonUrl: https://amphibiaweb.org/species/1707
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 4.7
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 13
    citesAppendix: II
    temperature:
      day: [22, 25]
      night: [20, 22]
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
      lat: 2.75
      lon: -77.75
      label: Cauca, Colombia
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild frogs carry batrachotoxin, which can kill, and stay toxic for years: keep only captive-bred
        animals, which lack it.
    text:
      diet: >-
        This bold frog takes larger prey than other dart frogs. Feed adults three or four times a week on
        large fruit flies, crickets up to 1 cm, bean beetles and small roach nymphs; froglets need fruit flies
        daily. Dust every meal with fresh calcium and vitamins including D3, and give preformed vitamin A
        about twice a month. Adults become obese easily, so offer only what is eaten in ten minutes and keep
        grubs as rare treats.
      breeding: >-
        Adults mature at 18–24 months and can breed in groups. After a drier month, heavier misting starts the
        males trilling. Females lay 8–25 eggs in a dish under a hide, and these hatch in about two weeks at
        22–24 °C. First clutches often fail. Tadpoles can be reared together with space and regular fish food,
        and transform in about two months. Froglets take small fruit flies straight away. Keep colour forms
        separate.
      health: >-
        It is unusually prone to foot and snout infections on wet ground, so provide well-drained soil, a
        thick layer of dry leaves and good airflow. It also tolerates heat poorly: keep it below 27 °C. Check
        the toes weekly for swelling, redness or ulcers, which spread quickly and need an exotics vet at once.
        Spasms suggest calcium deficiency. Quarantine newcomers, and have them tested for worms and chytrid
        fungus before they join a group.
  - id: phyllobates-vittatus
    scientificName: Phyllobates vittatus
    commonName: Golfo Dulce Dart Frog
    aliases: [Golfodulcean Poison Frog]
    keepingRank: 200
    taxonUrl: https://amphibiaweb.org/species/1708
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.9
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 14
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [20, 23]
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
      lat: 9.25
      lon: -83.75
      label: Puntarenas, Costa Rica
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild frogs carry batrachotoxin, in far smaller amounts than their Colombian relatives: keep only
        captive-bred animals, which lack it.
    notes:
      breeding: Groups breed readily, laying 7–21 eggs every week or two; give females a drier rest.
