genus: Calotes
family: Agamidae
species:
  - id: calotes-emma
    scientificName: Calotes emma
    commonName: Emma Gray's Forest Lizard
    aliases: [Forest Garden Lizard, Forest Crested Lizard]
    keepingRank: 862
    taxonUrl: https://reptile-database.reptarium.cz/Calotes/emma
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 38
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: 34
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 19.25
      lon: 100.75
      label: Northern Thailand
      source: gard_1_1
    notes:
      breeding: Lays about 4-12 eggs early in the rains. Incubate at 25-27 °C.
  - id: calotes-mystaceus
    scientificName: Calotes mystaceus
    commonName: Blue Crested Lizard
    aliases: [Indo-Chinese Forest Lizard]
    keepingRank: 729
    taxonUrl: https://reptile-database.reptarium.cz/Calotes/mystaceus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 38
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 38
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 18.25
      lon: 100.75
      label: Northern Thailand
      source: gard_1_1
    notes:
      breeding: Lays about 6-15 eggs early in the rains. Incubate at 26-28 °C.
  - id: calotes-versicolor
    scientificName: Calotes versicolor
    commonName: Oriental Garden Lizard
    aliases: [Changeable Lizard, Bloodsucker, Indian Garden Lizard]
    keepingRank: 124
    taxonUrl: https://reptile-database.reptarium.cz/Calotes/versicolor
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 37
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [25, 31]
      night: [20, 24]
      baskingMax: 38
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 22.25
      lon: 87.25
      label: West Bengal, India
      source: gard_1_1
    text:
      diet: >-
        Offer crickets, locusts, roaches and flies in the morning, released on branches where the lizard can
        spot them. Feed juveniles daily and adults five or six insects every other day, each no longer than
        the gap between the eyes. Give the insects vegetables first, dust with calcium, and use a multivitamin
        every week or two. It will eat smaller lizards. Mist daily, as many drink only droplets from leaves.
      breeding: >-
        They mature at about a year. Longer days and heavier misting after a cooler, drier winter bring males
        into red-throated breeding colour; keep only one male. The female buries about 10-20 eggs in damp soil
        at least 15 cm deep, and may lay again that season. Incubate at 26-29 °C for about 45-70 days. Give
        her extra calcium, and rear the hatchlings separately on fruit flies and tiny crickets.
      health: >-
        Imported garden lizards commonly arrive dehydrated and carrying worms and mites, so quarantine them
        and have droppings tested. They panic in bare enclosures and damage their snouts: plant densely and
        cover three sides. Poor UVB or calcium causes tremors and a soft jaw, especially after laying. See a
        reptile vet for sunken eyes, swollen gums, a raw snout, weight loss or a female that digs without
        laying.
