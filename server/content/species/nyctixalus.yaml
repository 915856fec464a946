genus: Nyctixalus
family: Rhacophoridae
species:
  - id: nyctixalus-pictus
    scientificName: Nyctixalus pictus
    commonName: Cinnamon Tree Frog
    aliases: [Cinnamon Frog, Peters' Tree Frog, Theloderma pictum]
    keepingRank: 840
    taxonUrl: https://amphibiaweb.org/species/4380
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 3.3
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 12
    temperature:
      day: [23, 26]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 4.25
      lon: 102.25
      label: Pahang, Malaysia
      source: iucn_amphibians_2017
    text:
      breeding: >-
        It breeds in water-filled tree holes, so provide upright tubes or jars half full of leaf-stained
        water, and mist more heavily. Females stick about 10 eggs to the wall above the water, with no foam
        nest. Tadpoles drop in after about two weeks, eat decaying leaves and fish food, and transform in two
        to three months.
    notes:
      diet: Use large fruit flies and crickets up to 8 mm.
