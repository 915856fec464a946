genus: Broadleysaurus
family: Gerrhosauridae
species:
  - id: broadleysaurus-major
    scientificName: Broadleysaurus major
    commonName: Sudan Plated Lizard
    aliases: [Rough-scaled Plated Lizard, Great Plated Lizard, Gerrhosaurus major]
    keepingRank: 126
    taxonUrl: https://reptile-database.reptarium.cz/Broadleysaurus/major
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 48
    lifespanYears: [15, 24]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [25, 31]
      night: [20, 23]
      baskingMax: 42
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [150, 70, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -15.25
      lon: 33.75
      label: Tete Province, Mozambique
      source: gard_1_1
    text:
      diet: >-
        Feed adults three times a week and youngsters daily. About two thirds of the diet should be gut-loaded
        roaches, locusts, crickets, beetle larvae and snails, and the rest dandelion, spring greens, flowers
        and grated squash, with a little fruit as a treat. Rodents and dog food soon make it fat. Dust with
        calcium at most meals and a multivitamin fortnightly, and provide a dish large enough for soaking.
      breeding: >-
        It is not often bred. Give eight weeks of shorter, drier days at about 20-23 °C with a basking spot,
        then raise the heat and spray daily. Males have larger thigh pores and a coloured throat in season,
        and fight each other. Females bury 2-6 large eggs in damp soil beneath a log or slab. Incubate at
        28-30 °C for about 70-90 days, and rear the young separately.
      health: >-
        This hardy lizard is usually wild-caught, so look for ticks and mites in the flank folds and have
        droppings tested for worms. Provide 20 cm of soil, a damp hide and rocks that cannot be undermined.
        Overfeeding stretches the side fold permanently open. Old skin can strangle the toes. See a vet for a
        rubbed snout, swollen gums, tremors, a soft jaw or a thinning tail base.
