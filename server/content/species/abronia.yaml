genus: Abronia
family: Anguidae
text:
  diet: >-
    Offer gut-loaded crickets, locusts, silkworms and small roaches two or three times a week, and every other
    day to youngsters. Keep fatty larvae rare, as these slow climbers gain weight easily. Dust with calcium at
    most meals and lightly with a multivitamin once a fortnight. They lap droplets, so mist at dawn and dusk.
  breeding: >-
    Pairs mate in late summer or autumn and may stay joined for many hours. Watch introductions, as they can
    bite each other badly. A winter with days at 15-18 °C and nights near 10 °C supports the pregnancy, and
    live young arrive in spring after six to eight months. Rear each baby alone in an airy, planted enclosure.
  health: >-
    These mountain lizards die from heat and stale, wet air. Use a mesh enclosure that dries between mistings,
    keep the air below 27 °C and let nights turn cool. Gaping and restless pacing signal overheating. Smuggled
    animals often arrive dehydrated and infested with parasites. Skin sores, sunken eyes, a soft jaw or
    wheezing needs a reptile vet.
species:
  - id: abronia-deppii
    scientificName: Abronia deppii
    commonName: Deppe's Arboreal Alligator Lizard
    keepingRank: 534
    taxonUrl: https://reptile-database.reptarium.cz/Abronia/deppii
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 26
    lifespanYears: [10, 15]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [12, 17]
      baskingMax: 31
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 18.75
      lon: -99.75
      label: Northern Guerrero highlands, Mexico
      source: gard_1_1
    cautions:
      - Endangered and often smuggled; insist on proof of captive breeding.
    notes:
      breeding: Litters are small, at up to about six young.
      health: It comes from seasonally dry oak forest, so mist less in winter.
  - id: abronia-graminea
    scientificName: Abronia graminea
    commonName: Mexican Alligator Lizard
    aliases: [Green Arboreal Alligator Lizard, Sierra de Tehuacán Arboreal Alligator Lizard]
    keepingRank: 315
    taxonUrl: https://reptile-database.reptarium.cz/Abronia/graminea
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 26
    lifespanYears: [10, 18]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [19, 24]
      night: [12, 17]
      baskingMax: 30
    humidity:
      percent: [65, 90]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 18.75
      lon: -97.25
      label: Puebla and Veracruz highlands, Mexico
      source: gard_1_1
    cautions:
      - Endangered and often smuggled; insist on proof of captive breeding.
    notes:
      breeding: A litter usually holds 4-12 young.
      health: Green animals often fade to teal indoors, which is not illness in itself.
  - id: abronia-mixteca
    scientificName: Abronia mixteca
    commonName: Mixtecan Arboreal Alligator Lizard
    keepingRank: 643
    taxonUrl: https://reptile-database.reptarium.cz/Abronia/mixteca
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 30
    lifespanYears: [10, 15]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [19, 24]
      night: [11, 16]
      baskingMax: 30
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [75, 60, 100]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 17.25
      lon: -97.25
      label: Mixteca highlands, Oaxaca, Mexico
      source: gard_1_1
    cautions:
      - Threatened and often smuggled; insist on proof of captive breeding.
    notes:
      breeding: A litter holds about seven young.
  - id: abronia-taeniata
    scientificName: Abronia taeniata
    commonName: Banded Arboreal Alligator Lizard
    aliases: [Bromeliad Arboreal Alligator Lizard]
    keepingRank: 856
    taxonUrl: https://reptile-database.reptarium.cz/Abronia/taeniata
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 28
    lifespanYears: [10, 15]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [19, 24]
      night: [12, 17]
      baskingMax: 30
    humidity:
      percent: [60, 85]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 20.75
      lon: -98.75
      label: Sierra Madre Oriental, Hidalgo, Mexico
      source: gard_1_1
    cautions:
      - Threatened and often smuggled; insist on proof of captive breeding.
    notes:
      breeding: A litter holds 3-11 young.
