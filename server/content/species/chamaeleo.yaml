genus: Chamaeleo
family: Chamaeleonidae
species:
  - id: chamaeleo-calyptratus
    scientificName: Chamaeleo calyptratus
    commonName: Veiled Chameleon
    aliases: [Yemen Chameleon]
    keepingRank: 9
    taxonUrl: https://reptile-database.reptarium.cz/Chamaeleo/calyptratus
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 48
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 190
    citesAppendix: II
    temperature:
      day: [22, 28]
      night: [15, 20]
      baskingMax: 32
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
      derived: This species is placed in Ferguson zone 3; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 15.25
      lon: 43.75
      label: Western highlands, Yemen
      source: gard_1_1
    text:
      diet: >-
        Feed crickets, locusts, roaches, silkworms and flies that have eaten fresh greens. Juveniles eat
        daily; adults need only four or five insects every other day, and females less. Dust with plain
        calcium at each meal and a multivitamin with vitamin A and D3 twice a month. Veiled chameleons bite
        leaves, so use only safe live plants such as hibiscus. Mist morning and evening and run a dripper, as
        most ignore bowls.
      breeding: >-
        House separately and introduce a female over a year old only while she shows receptive colours; a
        dark, gaping female must be removed. About a month later she buries 20-60 eggs. Incubate at 24-27 °C
        for six to eight months. Unmated females also lay, so always supply 20-30 cm of damp sandy soil.
        Modest feeding and basking near 28 °C keep her clutches smaller and safer.
      health: >-
        Bowed limbs, a weak grip or a tongue that misses point to metabolic bone disease. Overfed females
        often become egg-bound, and a lamp placed too close burns the casque. Sunken eyes and orange urates
        indicate dehydration. Let the cage dry by day, with humidity rising above 80% on cool nights. Eyes
        closed in daytime, gaping with mucus or fruitless digging need a reptile vet within a day.
