genus: Chelonoidis
family: Testudinidae
species:
  - id: chelonoidis-carbonarius
    scientificName: Chelonoidis carbonarius
    commonName: Red-footed Tortoise
    aliases: [Redfoot, Cherry-head Tortoise, Geochelone carbonaria, Chelonoidis carbonaria]
    keepingRank: 29
    taxonUrl: https://reptile-database.reptarium.cz/Chelonoidis/carbonarius
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 32
    lifespanYears: [40, 60]
    reproductiveMode: eggs
    incubationDays: 145
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [22, 25]
      baskingMax: 33
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 30 °C by day and a hot spot of up to 45 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [270, 135, 60]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 2
      indexMax: 2.5
      derived: Placed in Ferguson zone 2 by a keepers' magazine; the index is chosen to suit that zone
      derivedFrom: animal_scene_2022
    range:
      lat: -3.75
      lon: -53.75
      label: Pará, Brazil
      source: gard_1_1
    cautions:
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    text:
      diet: >-
        Feed daily, with about two thirds leaves and flowers such as dandelion, hibiscus, mulberry and endive.
        Make up the rest with papaya, fig, mango, squash and edible mushrooms. Unlike grassland tortoises it
        needs some animal protein: give earthworms, snails or a little boiled egg once a week. Dust with
        calcium three times a week and a multivitamin weekly, and keep a soaking dish filled with clean water.
      breeding: >-
        Adults breed from about 20-25 cm, and heavier spraying after a drier spell sets off courtship, with
        males clucking and swinging their heads. Never hibernate them. Females lay 3-8 eggs several times a
        year in damp soil at least 25 cm deep. Incubate at 28-29.5 °C and high humidity for 120-170 days.
        Warmer eggs give more females, but temperatures above 31 °C cause deformities.
      health: >-
        Aim for humid air over a surface that is not sodden. Dry air causes pyramiding and watery eyes, while
        constantly wet bedding causes flaky, pitted shell rot underneath. Provide deep shade as well as UVB.
        Weak back legs may mean calcium shortage, poor diet or retained eggs. See a vet for this, for nasal
        bubbles, lasting diarrhoea or soft, smelly patches, and have droppings checked yearly.
  - id: chelonoidis-chilensis
    scientificName: Chelonoidis chilensis
    commonName: Chaco Tortoise
    aliases: [Argentine Tortoise, Geochelone chilensis]
    keepingRank: 416
    taxonUrl: https://reptile-database.reptarium.cz/Chelonoidis/chilensis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 24
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 240
    citesAppendix: II
    temperature:
      day: [22, 35]
      night: [16, 20]
      baskingMax: 40
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 35 °C by day, 16 to 20 °C at night and a hot
        spot of up to 45 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 60]
      published: austria_annex_3
    enclosure:
      sizeCm: [200, 100, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -30.25
      lon: -63.75
      label: Córdoba Province, Argentina
      source: gard_1_1
    cautions:
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: >-
        Females lay 1-6 eggs after a dry winter rest. Incubation lasts from four months to over a year, and a
        cool spell may be needed to start it.
      health: >-
        Cold, damp conditions quickly cause pneumonia, and imports are delicate. Southern animals hibernate,
        while northern ones only slow down.
  - id: chelonoidis-denticulatus
    scientificName: Chelonoidis denticulatus
    commonName: Yellow-footed Tortoise
    aliases: [Yellowfoot, Geochelone denticulata, Chelonoidis denticulata]
    keepingRank: 64
    taxonUrl: https://reptile-database.reptarium.cz/Chelonoidis/denticulatus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 42
    lifespanYears: [50, 70]
    reproductiveMode: eggs
    incubationDays: 140
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [22, 25]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 30 °C by day and a hot spot of up to 45 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [360, 200, 70]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -5.75
      lon: -60.25
      label: Amazonas, Brazil
      source: gard_1_1
    cautions:
      - Some individuals exceed 60 cm and 25 kg.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    text:
      diet: >-
        Give a daily mix of roughly 60% leaves and flowers, such as mulberry, hibiscus, dandelion and chicory,
        and 30% ripe papaya, fig, melon and squash. Make up the remainder with edible mushrooms and a weekly
        portion of earthworms, snails or boiled egg. Dust with calcium three times a week and a multivitamin
        weekly. It drinks and soaks often, so change the water in its shallow pool every day.
      breeding: >-
        Courtship rises with a simulated rainy season of heavy daily showers; no cooling is needed. Males ram
        rivals and should be housed separately. Females mature at about 28-30 cm and lay several clutches of
        3-8 eggs a year, in a shallow nest or just under leaf litter, so search carefully. Incubate in damp
        vermiculite at 27-29 °C with high humidity for about 125-160 days.
      health: >-
        This deep-forest tortoise copes with heat, dryness and bright light less well than the red-foot.
        Sunken or weeping eyes and constant hiding suggest dehydration or too little shade. Imports commonly
        carry ticks, worms and amoebae, so quarantine them and have droppings tested. See a vet for slimy or
        bloody diarrhoea, noisy breathing, pitted shell or weight loss, and never let it become chilled.
  - id: chelonoidis-niger
    scientificName: Chelonoidis niger
    commonName: Galápagos Giant Tortoise
    aliases: [Galapagos Tortoise, Geochelone nigra, Geochelone elephantopus]
    keepingRank: 711
    taxonUrl: https://reptile-database.reptarium.cz/Chelonoidis/niger
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 120
    lifespanYears: [100, 150]
    reproductiveMode: eggs
    incubationDays: 130
    citesAppendix: I
    temperature:
      day: [23, 29]
      night: [20, 24]
      baskingMax: 35
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 28 °C by day. Figures here that differ or are
        added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [1000, 600, 150]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -0.67
      lon: -90.4
      label: Santa Cruz, Galápagos, Ecuador
    cautions:
      - Can exceed 250 kg and needs zoo-scale heated housing with grazing.
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: >-
        Pair only animals from the same island form. Females mature at 20-25 years and lay 2-16 eggs, which
        hatch in 110-160 days at 28-29.5 °C.
      diet: Feed mostly grass, hay, leafy branches and cactus pads.
      health: >-
        Rich food and slippery floors cause obesity and splayed legs, and a swollen neck may be goitre.
        Provide a wallow and never hibernate it.
