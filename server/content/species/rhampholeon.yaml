genus: Rhampholeon
family: Chamaeleonidae
species:
  - id: rhampholeon-spectrum
    scientificName: Rhampholeon spectrum
    commonName: Spectral Pygmy Chameleon
    aliases: [Cameroon Stumptail Chameleon]
    keepingRank: 218
    taxonUrl: https://reptile-database.reptarium.cz/Rhampholeon/spectrum
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 8
    lifespanYears: [2, 4]
    reproductiveMode: eggs
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [17, 20]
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
      lat: 1.75
      lon: 14.75
      label: Northern Republic of the Congo
      source: gard_1_1
    cautions:
      - >-
        Usually wild-caught, and dies within hours in heat or dry air: for experienced keepers with a cool
        room.
    text:
      diet: >-
        Offer fruit flies, hatchling crickets, springtails and tiny woodlice every day or two, and daily to
        young. Leave no loose crickets overnight. Dust lightly with plain calcium twice a week and use a
        multivitamin once a month, as such small animals are easily overdosed. Mist finely morning and evening
        so that it can drink from leaves.
      breeding: >-
        Keep one pair in a planted enclosure with deep leaf litter and low twigs. Increased misting encourages
        mating. The female buries two to five eggs in shallow, damp soil. Leave them in place or incubate at
        20-22 °C, allowing several months, and rear the young on springtails and small fruit flies.
      health: >-
        This forest-floor chameleon dies quickly above 27 °C or in dry air, so use no basking lamp and keep
        the litter damp with gentle ventilation. Imports are usually dehydrated and carry parasites. Do not
        handle it. See a reptile vet promptly for sunken eyes, eyes closed by day, a weak grip or a female
        that cannot lay.
