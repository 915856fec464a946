genus: Lichanura
family: Boidae
species:
  - id: lichanura-trivirgata
    scientificName: Lichanura trivirgata
    commonName: Rosy Boa
    aliases: [Charina trivirgata, Three-lined Boa, Coastal Rosy Boa, Mexican Rosy Boa]
    keepingRank: 318
    taxonUrl: https://reptile-database.reptarium.cz/Lichanura/trivirgata
    habitat: desert
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 75
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [23, 29]
      night: [19, 23]
      baskingMax: 33
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 31.75
      lon: -115.25
      label: Northern Baja California, Mexico
      source: gard_1_1
    text:
      diet: >-
        Feed small thawed mice on tongs in the evening. Newborns take a pinky every 7 days and adults one
        mouse every two weeks. Keep meals slightly narrower than the body, because large ones are often
        regurgitated, as are meals followed by a long drink. Whole prey needs no supplement. Many stop eating
        in winter.
      breeding: >-
        Pair adults of at least three years in spring. First fast them for two to three weeks in the warm,
        then cool them at 12 to 15 °C for about three months with water available. The female bears 3 to 8
        live young four to five months after mating. Some newborns feed only after their first winter cooling.
      health: >-
        Damp, still air causes respiratory infection, skin blisters and regurgitation. Use dry bedding,
        generous ventilation and a small water bowl that cannot tip, adding a humid hide at shedding time.
        Rosy boas rub their noses on mesh and squeeze through tiny gaps. See a vet for wheezing, sores or
        repeated regurgitation.
