genus: Dyscophus
family: Microhylidae
text:
  diet: >-
    Offer crickets, small roaches, earthworms and woodlice at dusk, none longer than the space between the
    eyes. Adults eat two or three times a week and froglets daily. Dust with calcium at most meals and a
    multivitamin with vitamin A weekly. Insects fed on carrot help to keep the colour. Avoid mice and frequent
    waxworms.
species:
  - id: dyscophus-antongilii
    scientificName: Dyscophus antongilii
    commonName: Madagascar Tomato Frog
    aliases: [True Tomato Frog, Antongil Tomato Frog]
    keepingRank: 379
    taxonUrl: https://amphibiaweb.org/species/5530
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 9
    lifespanYears: [6, 11]
    reproductiveMode: eggs
    incubationDays: 2
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 45, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -15.25
      lon: 49.75
      label: Antongil Bay, Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        When alarmed it oozes a white glue that irritates skin and eyes: handle rarely, with wet gloves.
    notes:
      breeding: Females lay 1,000–1,500 floating eggs. Do not cross it with the false tomato frog.
  - id: dyscophus-guineti
    scientificName: Dyscophus guineti
    commonName: False Tomato Frog
    aliases: [Tomato Frog, Sambava Tomato Frog]
    keepingRank: 85
    taxonUrl: https://amphibiaweb.org/species/5531
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 8.5
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 2
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [18, 22]
      baskingMax: null
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [60, 45, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -18.25
      lon: 48.75
      label: Eastern Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        When alarmed it oozes a white glue that irritates skin and eyes: handle rarely, with wet gloves.
    text:
      diet: >-
        Feed crickets, small roaches and earthworms at dusk, with woodlice or silkworms for variety, none
        longer than the space between the eyes. Adults need four to six items two or three times a week, and
        froglets a daily meal. Dust with calcium at most meals and a multivitamin with vitamin A weekly.
        Gut-loading with carrot and sweet potato helps the red colour develop. Use tongs or a dish to limit
        swallowed soil, and leave out mice.
      breeding: >-
        Females are larger and redder, and mature at about two years. Keep adults drier at 18–21 °C for two
        months, then feed heavily and run a rain chamber with 5 cm of water and resting places. Females lay
        1,000–1,500 or more floating eggs, which hatch in about two days. The tadpoles filter the water and
        take powdered fish food and spirulina. They transform in six to eight weeks into brownish froglets
        that eat fruit flies.
      health: >-
        Keep it below 28 °C, on at least 8 cm of damp, clean soil, with a water dish shallower than the frog.
        Waterlogged or dirty soil causes skin infection, and overfeeding brings obesity and white patches in
        the eyes. Puffing up is a defence and should pass within minutes. A soft jaw or weak legs suggests
        calcium deficiency. See an exotics vet for lasting swelling, sores, weight loss or dull, dark skin
        with lethargy.
  - id: dyscophus-insularis
    scientificName: Dyscophus insularis
    commonName: Western Tomato Frog
    aliases: [Antsouhy Tomato Frog]
    keepingRank: 442
    taxonUrl: https://amphibiaweb.org/species/5532
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 4.5
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 2
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -20.75
      lon: 44.75
      label: Menabe, Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        When alarmed it oozes a white glue that irritates skin and eyes: handle rarely, with wet gloves.
    notes:
      breeding: >-
        A dry-forest frog that needs a long dry season before laying several hundred floating eggs.
