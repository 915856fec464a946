genus: Xenopeltis
family: Xenopeltidae
species:
  - id: xenopeltis-unicolor
    scientificName: Xenopeltis unicolor
    commonName: Sunbeam Snake
    aliases: [Iridescent Earth Snake]
    keepingRank: 144
    taxonUrl: https://reptile-database.reptarium.cz/Xenopeltis/unicolor
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 95
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [24, 28]
      night: [22, 24]
      baskingMax: 30
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 18.75
      lon: 101.75
      label: North-western Laos
      source: gard_1_1
    text:
      diet: >-
        Wild sunbeam snakes eat frogs, lizards, snakes and small mammals, and most take thawed mice readily.
        The jaws stretch less than in other snakes, so choose prey narrower than the body. Give youngsters a
        pinky every 5 to 7 days and adults one or two small mice or rat pups every 10 to 14 days. Leave food
        on the surface after dark. No supplement is needed. Always feed and house them singly.
      breeding: >-
        Captive breeding is uncommon. Give settled adults six to eight weeks of nights near 21 °C with a
        slightly drier surface, then wet the substrate thoroughly to imitate the monsoon and introduce the
        well-fed pair. The female lays 6 to 15 eggs in damp moss or soil. Incubate at 27 to 28 °C in very
        humid air for about 65 to 75 days. Hatchlings have a white collar that fades within a year.
      health: >-
        Nearly all are wild-caught, and dry shipping leaves them with dehydration and skin sores that can turn
        fatal. Provide at least 15 cm of clean, damp soil and moss at once, never waterlogged or sour. White
        patches, blisters or ulcers need a vet promptly, as do wheezing and weight loss. Have faeces tested
        for worms. Handling causes stress and a foul musk, so limit it to health checks.
