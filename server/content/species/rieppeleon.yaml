genus: Rieppeleon
family: Chamaeleonidae
text:
  diet: >-
    Offer fruit flies, hatchling crickets, bean weevils and small woodlice every day or two, and daily to
    young. Remove loose crickets at night. Dust lightly with plain calcium two or three times a week and use a
    multivitamin once a month. Mist finely morning and evening, since pygmy chameleons drink droplets and can
    drown in a dish.
  breeding: >-
    Keep one male with one or two females in a planted enclosure with leaf litter and thin twigs. They mature
    within a year and breed without cooling when well fed and misted. Females bury eggs in about 5 cm of damp
    soil. Leave these in place or incubate at 21-24 °C, and rear the young separately on springtails and fruit
    flies.
  health: >-
    Pygmy chameleons are short-lived and decline within hours if overheated or dry. Keep a shaded, damp
    retreat, and prevent waterlogged soil, which causes foot and skin infections. Buzzing or dropping from a
    twig when touched signals stress. See a reptile vet promptly for sunken eyes, daytime sleeping, swollen
    joints or a female that digs without laying.
species:
  - id: rieppeleon-brevicaudatus
    scientificName: Rieppeleon brevicaudatus
    commonName: Bearded Pygmy Chameleon
    aliases: [Bearded Leaf Chameleon, Rhampholeon brevicaudatus]
    keepingRank: 193
    taxonUrl: https://reptile-database.reptarium.cz/Rieppeleon/brevicaudatus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 8
    lifespanYears: [2, 3]
    reproductiveMode: eggs
    incubationDays: 68
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [18, 21]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -7.25
      lon: 37.75
      label: Uluguru foothills, Tanzania
      source: gard_1_1
    notes:
      breeding: Usually lays two to four eggs, which hatch in about 60-75 days.
  - id: rieppeleon-kerstenii
    scientificName: Rieppeleon kerstenii
    commonName: Kenyan Pygmy Chameleon
    aliases: [Kersten's Pygmy Chameleon, Kenya Stumptail Chameleon, Rhampholeon kerstenii]
    keepingRank: 403
    taxonUrl: https://reptile-database.reptarium.cz/Rieppeleon/kerstenii
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 9
    lifespanYears: [2, 3]
    reproductiveMode: eggs
    incubationDays: 52
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [19, 22]
      baskingMax: 30
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 2.75
      lon: 41.25
      label: Southern Somalia
      source: gard_1_1
    notes:
      breeding: Lays about 3-10 eggs, which hatch in 45-60 days.
      health: It lives in grass and scrub, so keep it warmer and drier than forest pygmies.
