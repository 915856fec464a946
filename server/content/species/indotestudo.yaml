genus: Indotestudo
family: Testudinidae
species:
  - id: indotestudo-elongata
    scientificName: Indotestudo elongata
    commonName: Elongated Tortoise
    aliases: [Yellow-headed Tortoise, Testudo elongata]
    keepingRank: 138
    taxonUrl: https://reptile-database.reptarium.cz/Indotestudo/elongata
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 30
    lifespanYears: [40, 50]
    reproductiveMode: eggs
    incubationDays: 130
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [20, 24]
      baskingMax: 32
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [240, 120, 60]
      type: terrarium
      derived: At least eight shell lengths long and four wide, the German rule for Hermann's tortoise
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 19.75
      lon: 97.25
      label: Kayah State, Myanmar
      source: gard_1_1
    text:
      diet: >-
        Offer food in the early morning or at dusk, daily for youngsters and five times a week for adults.
        Base it on dandelion, plantain, mulberry, hibiscus and endive, with edible mushrooms and about a fifth
        papaya, fig or melon. Add earthworms or snails once a week. Dust with calcium three times a week and a
        multivitamin weekly, and provide a shallow pool for drinking and soaking.
      breeding: >-
        Two slightly cooler, drier months followed by heavy spraying bring adults into condition, and the skin
        round the nose and eyes turns pink. Males ram and bite hard, so supervise pairings and separate
        afterwards. Females lay up to three clutches of 2-5 large eggs in 20 cm of damp soil. Incubate at
        27-29 °C with high humidity for about 110-150 days, without turning the eggs.
      health: >-
        Dry air and glaring light cause sore, weeping eyes and a tortoise that hides and stops eating, so give
        deep leaf litter and shade. Wild-caught animals often arrive dehydrated and carrying worms or
        protozoa; choose captive-bred stock and test droppings. A pink nose in the breeding season is normal.
        Nasal discharge, mouth plaques, bite wounds, soft patches of shell or weight loss need a reptile vet.
