genus: Atelopus
family: Bufonidae
text:
  diet: >-
    These slender toads hunt tiny prey by day. Offer fruit flies, pinhead crickets, aphids and springtails
    five times a week, as many as are eaten in an hour. Dust each meal with calcium and vitamins including D3,
    and give preformed vitamin A about twice a month. Toadlets need springtails daily.
  breeding: >-
    Breeding needs a stream tank with clean, fast, well-oxygenated water. Keep the sexes apart until the
    female is full of eggs, as a male may cling on for weeks and exhaust both. Strings of white eggs are laid
    in the dark beneath stones. The sucker-mouthed tadpoles graze algae and spirulina paste from rock for
    three months or more.
  health: >-
    Chytrid fungus has devastated this genus, so quarantine and test every animal and never share equipment
    between tanks. Provide airflow, running water and places to dry off, and avoid heat. Imports are often
    thin and carry worms. Heavy shedding, lethargy, sores, weight loss or a female that cannot lay needs an
    exotics vet at once.
species:
  - id: atelopus-spumarius
    scientificName: Atelopus spumarius
    commonName: Amazon Harlequin Toad
    aliases: [Pebas Stubfoot Toad, Atelopus hoogmoedi]
    keepingRank: 398
    taxonUrl: https://amphibiaweb.org/species/83
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 3.3
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [22, 26]
      night: [20, 22]
      baskingMax: null
      water: [21, 24]
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [60, 45, 45]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 3.25
      lon: -55.75
      label: Sipaliwini, Suriname
      source: iucn_amphibians_2017
    cautions:
      - "The skin of wild toads contains potent nerve toxins: wear gloves."
    notes:
      breeding: Clutches range from about 80 to several hundred eggs.
  - id: atelopus-varius
    scientificName: Atelopus varius
    commonName: Variable Harlequin Toad
    aliases: [Harlequin Frog, Clown Frog]
    keepingRank: 613
    taxonUrl: https://amphibiaweb.org/species/88
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 4.2
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 7
    temperature:
      day: [20, 24]
      night: [17, 20]
      baskingMax: null
      water: [19, 22]
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [60, 45, 45]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 8.75
      lon: -81.75
      label: Western highlands, Panama
      source: iucn_amphibians_2017
    cautions:
      - "The skin of wild toads contains potent nerve toxins: wear gloves."
      - Critically endangered, and legitimately held almost only by conservation programmes.
    notes:
      breeding: Females lay about 200–900 eggs in the dry season, when streams run clear.
