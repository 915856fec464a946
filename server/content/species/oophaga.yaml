genus: Oophaga
family: Dendrobatidae
text:
  breeding: >-
    Keep one pair in a mature tank with many water-filled bromeliads; frequent misting starts courtship. Eggs
    are laid on leaves, and the female carries each tadpole to its own leaf axil and feeds it unfertilised
    eggs for two to three months. Tadpoles cannot be reared on other food, so leave them with her. Froglets
    need dense springtail cultures for several months.
species:
  - id: oophaga-histrionica
    scientificName: Oophaga histrionica
    commonName: Harlequin Dart Frog
    aliases: [Harlequin Poison Frog, Dendrobates histrionicus]
    keepingRank: 361
    taxonUrl: https://amphibiaweb.org/species/1633
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 3.5
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 12
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [80, 95]
      derived: A range around the 85% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [60, 60, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 5.75
      lon: -76.75
      label: Chocó, Colombia
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins that last for years: wear gloves and buy documented captive-bred
        animals.
    notes:
      breeding: Clutches hold 4–15 eggs, but a female usually rears only one to four young at a time.
  - id: oophaga-lehmanni
    scientificName: Oophaga lehmanni
    commonName: Lehmann's Dart Frog
    aliases: [Red-banded Poison Frog, Dendrobates lehmanni]
    keepingRank: 719
    taxonUrl: https://amphibiaweb.org/species/1637
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 3.3
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 14
    citesAppendix: II
    temperature:
      day: [20, 24]
      night: [17, 20]
      baskingMax: null
    humidity:
      percent: [80, 95]
      derived: A range around the 85% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [60, 60, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 3.6
      lon: -76.85
      label: Valle del Cauca, Colombia
    cautions:
      - >-
        Wild-caught frogs carry skin toxins that last for years: wear gloves and buy documented captive-bred
        animals.
    notes:
      breeding: Lays about 4–12 eggs and rears only a few young a year.
      health: "A critically endangered cloud-forest frog: keep it below 26 °C."
  - id: oophaga-pumilio
    scientificName: Oophaga pumilio
    commonName: Strawberry Dart Frog
    aliases: [Strawberry Poison Frog, Blue Jeans Frog, Pumilio, Dendrobates pumilio]
    keepingRank: 40
    taxonUrl: https://amphibiaweb.org/species/1641
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 2.1
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 10
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [20, 23]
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
      lat: 11.25
      lon: -84.25
      label: Río San Juan, Nicaragua
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins that last for years: wear gloves and buy documented captive-bred
        animals.
    text:
      diet: >-
        This tiny frog needs tiny prey. Offer small flightless fruit flies five times a week, about 15–25
        each, and keep the leaf litter full of springtails and dwarf woodlice. Dust every meal with fresh
        calcium and vitamins including D3, and give preformed vitamin A about twice a month. Females that are
        feeding tadpoles need food daily. New froglets are too small for most flies and depend on springtails
        for their first weeks.
      breeding: >-
        Keep one pair of the same locality form, with several water-filled bromeliads. Frequent misting starts
        the male calling, and 3–8 eggs are laid on a leaf, where he keeps them moist for about ten days. The
        female carries each tadpole to a separate leaf axil and feeds it unfertilised eggs for six to eight
        weeks. They cannot be reared on fish food, so leave them with her, and let froglets grow for several
        months before moving them.
      health: >-
        Males are fiercely territorial, and a beaten frog hides and starves, so do not house two together.
        Imports commonly carry worms and should be quarantined and tested for chytrid fungus. Heat above 29 °C
        and dry air kill quickly. Flush bromeliads gently with clean water and keep air moving. Froglets are
        prone to calcium deficiency, seen as spasms. See an exotics vet at the first sign of weight loss,
        bloating or sores, as small frogs decline fast.
