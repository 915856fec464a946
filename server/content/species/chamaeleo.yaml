genus: Chamaeleo
family: Chamaeleonidae
species:
  - id: chamaeleo-africanus
    scientificName: Chamaeleo africanus
    commonName: African Chameleon
    aliases: [Sahel Chameleon]
    keepingRank: 405
    taxonUrl: https://reptile-database.reptarium.cz/Chamaeleo/africanus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 35
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 180
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [19, 23]
      baskingMax: 35
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [75, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 16.75
      lon: 17.75
      label: Central Chad
      source: gard_1_1
    notes:
      breeding: Lays about 20-50 eggs, which take six months or more at 27-28 °C.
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
  - id: chamaeleo-chamaeleon
    scientificName: Chamaeleo chamaeleon
    commonName: Mediterranean Chameleon
    aliases: [Common Chameleon, European Chameleon]
    keepingRank: 742
    taxonUrl: https://reptile-database.reptarium.cz/Chamaeleo/chamaeleon
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 26
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 240
    citesAppendix: II
    temperature:
      day: [24, 30]
      night: [15, 20]
      baskingMax: 35
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 31.25
      lon: 20.75
      label: Cyrenaica, Libya
      source: gard_1_1
    cautions: ["On EU Annex A: sale requires a certificate."]
    notes:
      breeding: >-
        Mates in late summer and lays about 10-40 eggs in autumn. They take seven to ten months, with a cool
        spell and then about 26 °C.
      health: Adults need a winter rest at about 12-16 °C.
  - id: chamaeleo-dilepis
    scientificName: Chamaeleo dilepis
    commonName: Flap-necked Chameleon
    aliases: [Flapneck Chameleon]
    keepingRank: 113
    taxonUrl: https://reptile-database.reptarium.cz/Chamaeleo/dilepis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 30
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 300
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [17, 21]
      baskingMax: 32
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: -8.75
      lon: 26.75
      label: South-eastern Democratic Republic of the Congo
      source: gard_1_1
    text:
      diet: >-
        Offer locusts, crickets, roaches, flies and silkworms, all fed on fresh greens and no longer than the
        gap between the eyes. Juveniles eat daily, and adults take four to six insects every other day. Dust
        with plain calcium at each meal and with a multivitamin containing vitamin A and D3 twice a month.
        Mist in the morning and evening and run a dripper, since it does not drink from bowls.
      breeding: >-
        Mating follows the start of the rains, so increase misting after two cooler, drier months. Introduce
        the female briefly and remove her if she darkens and raises her neck flaps. Three to four months later
        she buries 20-60 eggs in damp sandy soil about 30 cm deep. The eggs pause in development and take nine
        to twelve months at about 24-27 °C; a cooler spell early on helps them restart.
      health: >-
        Most are wild-caught, and arrive dehydrated, with worms and sometimes full of eggs. Give long
        mistings, dense cover and a laying site at once, and arrange a faecal test. Raised flaps and black
        spotting indicate stress, so house it alone and avoid handling. Weak UVB causes bent limbs. See a
        reptile vet within a day for sunken or closed eyes, falls, a swollen jaw or repeated digging without
        laying.
  - id: chamaeleo-gracilis
    scientificName: Chamaeleo gracilis
    commonName: Graceful Chameleon
    aliases: [Slender Chameleon]
    keepingRank: 203
    taxonUrl: https://reptile-database.reptarium.cz/Chamaeleo/gracilis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 30
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 240
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [19, 22]
      baskingMax: 32
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 2.75
      lon: 21.25
      label: Northern Democratic Republic of the Congo
      source: gard_1_1
    notes:
      breeding: >-
        Lays about 20-45 eggs, which take seven to ten months at 25-28 °C. Imported females often arrive
        carrying eggs.
  - id: chamaeleo-senegalensis
    scientificName: Chamaeleo senegalensis
    commonName: Senegal Chameleon
    keepingRank: 152
    taxonUrl: https://reptile-database.reptarium.cz/Chamaeleo/senegalensis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 24
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 190
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [20, 23]
      baskingMax: 32
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 9.75
      lon: 3.25
      label: Borgou, Benin
      source: gard_1_1
    text:
      diet: >-
        Feed small locusts, crickets, flies, roach nymphs and silkworms, varying them often because this
        species tires of one food. Juveniles eat daily and adults take about five insects every other day.
        Give the insects greens first, dust with plain calcium, and use a multivitamin with vitamin A and D3
        twice a month. Provide long mistings morning and evening and a dripper, as it dehydrates easily and
        ignores standing water.
      breeding: >-
        Females can breed within their first year, but wait until they are full grown. Introduce the pair
        briefly during a simulated wet season of heavy misting. Two to three months later she buries 20-60
        eggs, a great strain for her size, in damp sandy soil about 25 cm deep. Incubate at 26-28 °C for
        roughly six to seven months. Give every new female a laying site, as many are imported carrying eggs.
      health: >-
        Although cheap, this is a fragile chameleon: almost all are wild-caught and many die from dehydration,
        parasites or retained eggs within months. Have a reptile vet examine each new animal and its
        droppings. Keep it alone in a quiet, densely planted cage that dries between mistings. Sunken eyes,
        sleeping by day, black skin patches, a weak grip or digging without laying all need veterinary
        attention within a day.
