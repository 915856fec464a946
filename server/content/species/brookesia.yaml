genus: Brookesia
family: Chamaeleonidae
text:
  diet: >-
    Leaf chameleons need very small prey: fruit flies, hatchling crickets, springtails and tiny woodlice. Feed
    young daily and adults every day or two, leaving no loose crickets overnight. Dust lightly with plain
    calcium twice a week and use a multivitamin once a month, since they are easily overdosed. Mist finely
    morning and evening so that they can drink from leaves.
  breeding: >-
    Keep one pair in a planted enclosure with deep leaf litter and low twigs. More misting after a cooler,
    drier period starts courtship, in which the male may ride on the female for days. She hides her eggs under
    leaves or moss. Incubate at 20-23 °C, or leave them in place, and rear the minute young on springtails.
  health: >-
    Heat and drying out kill within hours, so use no basking lamp, keep the air below 28 °C and keep the
    litter damp but not sodden. Freezing or vibrating when touched signals stress; do not handle them. Most
    are imports and may carry parasites. See a reptile vet promptly for sunken eyes, eyes closed by day, a
    weak grip or weight loss.
species:
  - id: brookesia-ebenaui
    scientificName: Brookesia ebenaui
    commonName: Northern Leaf Chameleon
    aliases: [Ebenau's Leaf Chameleon]
    keepingRank: 687
    taxonUrl: https://reptile-database.reptarium.cz/Brookesia/ebenaui
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 8
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [17, 20]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -13.25
      lon: 49.25
      label: Northern Madagascar
      source: gard_1_1
    cautions:
      - >-
        Usually wild-caught, and dies within hours in heat or dry air: for experienced keepers with a cool
        room.
    notes:
      breeding: Lays about two to five eggs.
  - id: brookesia-stumpffi
    scientificName: Brookesia stumpffi
    commonName: Plated Leaf Chameleon
    aliases: [Stumpff's Leaf Chameleon]
    keepingRank: 764
    taxonUrl: https://reptile-database.reptarium.cz/Brookesia/stumpffi
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 9
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 55
    citesAppendix: II
    temperature:
      day: [23, 26]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -14.25
      lon: 48.25
      label: North-western Madagascar
      source: gard_1_1
    cautions:
      - >-
        Usually wild-caught, and dies within hours in heat or dry air: for experienced keepers with a cool
        room.
    notes:
      breeding: Lays two to five eggs, which hatch in about 45-70 days.
  - id: brookesia-superciliaris
    scientificName: Brookesia superciliaris
    commonName: Brown Leaf Chameleon
    aliases: [Horned Leaf Chameleon]
    keepingRank: 432
    taxonUrl: https://reptile-database.reptarium.cz/Brookesia/superciliaris
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 9
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 64
    citesAppendix: II
    temperature:
      day: [20, 24]
      night: [16, 20]
      baskingMax: null
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -19.75
      lon: 48.25
      label: Eastern Madagascar
      source: gard_1_1
    cautions:
      - >-
        Usually wild-caught, and dies within hours in heat or dry air: for experienced keepers with a cool
        room.
    notes:
      breeding: Lays two to five eggs, which hatch in about 60-75 days.
      health: "This upland species needs it cooler still: keep the air below 26 °C."
  - id: brookesia-therezieni
    scientificName: Brookesia therezieni
    commonName: Perinet Leaf Chameleon
    aliases: [Therezien's Leaf Chameleon]
    keepingRank: 861
    taxonUrl: https://reptile-database.reptarium.cz/Brookesia/therezieni
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 9
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    citesAppendix: II
    temperature:
      day: [20, 24]
      night: [15, 19]
      baskingMax: null
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -17.75
      lon: 48.75
      label: Eastern Madagascar
      source: gard_1_1
    cautions:
      - >-
        Usually wild-caught, and dies within hours in heat or dry air: for experienced keepers with a cool
        room.
    notes:
      breeding: Lays about two to five eggs.
      health: "This upland species needs it cooler still: keep the air below 26 °C."
  - id: brookesia-thieli
    scientificName: Brookesia thieli
    commonName: Domergue's Leaf Chameleon
    aliases: [Thiel's Leaf Chameleon]
    keepingRank: 545
    taxonUrl: https://reptile-database.reptarium.cz/Brookesia/thieli
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 7
    lifespanYears: [2, 4]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: II
    temperature:
      day: [19, 23]
      night: [15, 18]
      baskingMax: null
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -18.25
      lon: 48.25
      label: Eastern Madagascar
      source: gard_1_1
    cautions:
      - >-
        Usually wild-caught, and dies within hours in heat or dry air: for experienced keepers with a cool
        room.
    notes:
      breeding: Lays two to four eggs, which take three months or more.
      health: "This upland species needs it cooler still: keep the air below 26 °C."
