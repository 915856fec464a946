genus: Rana
family: Ranidae
species:
  - id: rana-berlandieri
    scientificName: Rana berlandieri
    commonName: Rio Grande Leopard Frog
    aliases: [Lithobates berlandieri]
    keepingRank: 786
    taxonUrl: https://amphibiaweb.org/species/4990
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 9
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 30
      water: [20, 25]
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [90, 45, 45]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 24.75
      lon: -99.75
      label: Nuevo León, Mexico
      source: iucn_amphibians_2017
    notes:
      breeding: Rain after a mild winter at 12–15 °C triggers a mass of a few thousand eggs.
  - id: rana-catesbeiana
    scientificName: Rana catesbeiana
    commonName: American Bullfrog
    aliases: [Lithobates catesbeianus, North American Bullfrog]
    keepingRank: 58
    taxonUrl: https://amphibiaweb.org/species/4999
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 15
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 30
      water: [20, 25]
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [150, 60, 60]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 37.75
      lon: -88.75
      label: Southern Illinois, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        Highly invasive: keeping, breeding and sale are banned in the EU and restricted in Britain and
        elsewhere.
    text:
      diet: >-
        Offer large earthworms, roaches, locusts and crickets, with occasional crayfish or whole freshwater
        fish, two or three times a week; juveniles eat daily. Many learn to take floating frog pellets. Dust
        insects with calcium at most meals and a multivitamin with vitamin A weekly, feeding on land or from
        tongs. Keep mice rare and avoid goldfish. A bullfrog will swallow any animal that fits in its mouth,
        including its own kind.
      breeding: >-
        Breed only where it is legal, in a large, escape-proof pond. After two to three months at 6–10 °C in
        aerated water, males bellow and defend territories once the water passes 21 °C. Their eardrums are
        much larger than their eyes. Females lay 8,000–25,000 eggs in a floating sheet, hatching in three to
        five days. Tadpoles eat algae wafers and greens, reach 15 cm and take from four months to two years to
        transform.
      health: >-
        Startled bullfrogs leap into walls and lids, so provide deep water to dive into, covered sides and
        plenty of room. Heavy waste demands a large filter and weekly part changes; foul water leads to blood
        infection, with red thighs and lethargy. They often carry chytrid fungus and ranavirus without signs,
        so isolate them from other amphibians. See an exotics vet for a raw snout, ulcers, bloating, a tilted
        head or weak hind legs.
  - id: rana-pipiens
    scientificName: Rana pipiens
    commonName: Northern Leopard Frog
    aliases: [Lithobates pipiens, Leopard Frog, Grass Frog]
    keepingRank: 136
    taxonUrl: https://amphibiaweb.org/species/5126
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 8
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 9
    temperature:
      day: [19, 24]
      night: [15, 19]
      baskingMax: 28
      water: [17, 21]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 45, 45]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 45.25
      lon: -94.75
      label: Minnesota, United States
      source: iucn_amphibians_2017
    cautions:
      - Protected in parts of western North America, where it has declined.
    text:
      diet: >-
        Leopard frogs hunt on land, so offer crickets, small roaches, flies and earthworms there. Give adults
        four to six items three times a week, and froglets smaller insects daily. Gut-load the insects, dust
        with calcium at most meals and use a multivitamin with vitamin A weekly. Keep waxworms as treats and
        remove drowned food promptly. Appetite falls naturally in winter, which is harmless if the frog keeps
        its weight.
      breeding: >-
        Adults need two to three months at 3–5 °C, spent underwater in clean, aerated water after a two-week
        fast. As it warms to 12–18 °C in spring, males give a snoring call. Females attach a ball of
        2,000–6,000 eggs to plants in the shallows, and these hatch in one to two weeks. Rear tadpoles
        uncrowded at about 20 °C on algae wafers and greens. They transform in about three months and need a
        sloping exit.
      health: >-
        Stress, warmth and dirty water bring on bacterial blood infection, known as red-leg, to which this
        species is very prone. Filter the water, change a third weekly and keep the cool end below 25 °C.
        Cover the sides to prevent snout injuries. Wild-caught frogs often carry flukes and lungworms, and
        some develop a viral kidney tumour. See an exotics vet the same day for red thighs, swelling, ulcers
        or lethargy with heavy shedding.
  - id: rana-temporaria
    scientificName: Rana temporaria
    commonName: European Common Frog
    aliases: [Common Frog]
    keepingRank: 594
    taxonUrl: https://amphibiaweb.org/species/5168
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 8
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 14
    temperature:
      day: [15, 20]
      night: [10, 16]
      baskingMax: null
      water: [12, 18]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [90, 45, 45]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 57.25
      lon: 31.75
      label: Novgorod region, Russia
      source: iucn_amphibians_2017
    cautions:
      - Protected in much of Europe; selling wild-caught frogs is restricted in Britain.
    notes:
      breeding: >-
        After three to four months at 2–5 °C, females lay a clump of 1,000–4,000 eggs in cold shallows.
      health: It lives mainly on land, suffers above 24 °C and is very susceptible to ranavirus.
