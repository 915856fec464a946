genus: Gerrhosaurus
family: Gerrhosauridae
species:
  - id: gerrhosaurus-flavigularis
    scientificName: Gerrhosaurus flavigularis
    commonName: Yellow-throated Plated Lizard
    keepingRank: 157
    taxonUrl: https://reptile-database.reptarium.cz/Gerrhosaurus/flavigularis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 40
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 85
    temperature:
      day: [24, 30]
      night: [18, 22]
      baskingMax: 40
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: -21.25
      lon: 29.75
      label: Southern Zimbabwe
      source: gard_1_1
    text:
      diet: >-
        This quick hunter eats mainly insects. Give adults gut-loaded crickets, locusts, small roaches,
        woodlice and beetle larvae three or four times a week, and feed youngsters daily. Scatter the prey
        among grass and litter so that it can forage under cover. Some accept a little soft fruit or
        dandelion. Dust with calcium at most meals and a multivitamin fortnightly, and provide a shallow dish
        and a light morning spray.
      breeding: >-
        Rest healthy adults for about two months at 15-20 °C with short days, then increase heat and spraying.
        Breeding males develop a yellow or reddish throat and must be kept apart. The female digs a chamber
        under a stone or grass tuft and lays 4-8 eggs, so provide 15 cm of damp soil. They hatch in roughly
        70-100 days at 27-29 °C. Rear the hatchlings on tiny crickets.
      health: >-
        It is nervous and sheds its long tail readily, so guide it into a tub instead of grabbing it. Dense
        cover, diggable soil and screened sides prevent snout injuries. Imports often have mites in the flank
        folds and worms, and need quarantine with a faecal test. See a reptile vet for sunken eyes, prominent
        hips, tremors, mouth swelling or toes darkening under rings of old skin.
  - id: gerrhosaurus-nigrolineatus
    scientificName: Gerrhosaurus nigrolineatus
    commonName: Black-lined Plated Lizard
    keepingRank: 470
    taxonUrl: https://reptile-database.reptarium.cz/Gerrhosaurus/nigrolineatus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 50
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 40
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: -3.25
      lon: 14.75
      label: Pool region, Republic of the Congo
      source: gard_1_1
    notes:
      breeding: A clutch holds 4-9 eggs.
