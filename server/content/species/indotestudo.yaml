genus: Indotestudo
family: Testudinidae
text:
  diet: >-
    Feed five times a week, at dawn or dusk, on dandelion, plantain, mulberry and hibiscus leaves, with edible
    mushrooms and about a fifth soft fruit such as papaya. Add earthworms or snails weekly. Dust with calcium
    three times a week and a multivitamin weekly, and keep a shallow soaking pool clean.
  breeding: >-
    Heavy spraying after a drier spell starts courtship; these tortoises are never hibernated. Males ram and
    bite, so supervise pairings and house adults singly. Provide 20 cm of damp soil under leaf litter for
    nesting. Incubate the eggs unturned at 27-29 °C with high humidity, and rear hatchlings warm and humid.
  health: >-
    Dry air and bright light cause weeping eyes and loss of appetite, so give deep litter and shade. Imports
    often carry worms, amoebae or intranuclear coccidia and need a long quarantine with veterinary tests.
    Nasal discharge, mouth plaques, diarrhoea, bite wounds or weight loss should be seen by a reptile vet
    promptly.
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
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 19.75
      lon: 97.25
      label: Kayah State, Myanmar
      source: gard_1_1
    cautions:
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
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
  - id: indotestudo-forstenii
    scientificName: Indotestudo forstenii
    commonName: Forsten's Tortoise
    aliases: [Sulawesi Tortoise, Celebes Tortoise]
    keepingRank: 481
    taxonUrl: https://reptile-database.reptarium.cz/Indotestudo/forstenii
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 25
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 120
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 32
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [200, 100, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -1.75
      lon: 120.75
      label: Central Sulawesi, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: Females lay one or two large eggs several times a year, hatching in about 100-140 days.
