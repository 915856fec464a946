genus: Antaresia
family: Pythonidae
species:
  - id: antaresia-childreni
    scientificName: Antaresia childreni
    commonName: Children's Python
    aliases: [Stimson's Python, Antaresia stimsoni, Liasis childreni]
    keepingRank: 69
    taxonUrl: https://reptile-database.reptarium.cz/Antaresia/childreni
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 90
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 52
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [23, 25]
      baskingMax: 35
      published: austria_annex_3
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -16.75
      lon: 133.75
      label: Northern Territory, Australia
      source: gard_1_1
    text:
      diet: >-
        Hatchlings take a thawed pinky mouse every 5 to 7 days. They eat lizards and frogs in the wild, so a
        reluctant one may need prey scented with chick or left overnight in a small hide. Adults do well on
        one adult mouse or weaned rat every 2 to 3 weeks, without supplements. Use tongs, because an eager
        snake mistakes fingers for food. Many stop eating in winter without losing weight.
      breeding: >-
        Pair adults from two and a half to three years old. For eight to ten weeks in winter, withhold food
        and lower nights to 18 to 20 °C while keeping a daytime basking spot. A gravid female often lies belly
        up. She lays 7 to 15 eggs in a box of slightly damp moss, three to four weeks after shedding. At 31 °C
        they hatch in 48 to 55 days. House hatchlings singly.
      health: >-
        This hardy python suffers mostly from overfeeding and damp. Fat rolls near the tail mean smaller, less
        frequent meals. Wet bedding causes brown or blistered belly scales, while a moss hide prevents
        retained skin on the tail tip. Check under the chin for mites. See a vet for wheezing, swollen gums,
        repeated regurgitation, or a female that strains without laying. Secure rock stacks so that they
        cannot shift and crush the snake.
  - id: antaresia-maculosa
    scientificName: Antaresia maculosa
    commonName: Spotted Python
    aliases: [Liasis maculosus]
    keepingRank: 199
    taxonUrl: https://reptile-database.reptarium.cz/Antaresia/maculosa
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 105
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 52
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 34
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -22.25
      lon: 147.75
      label: Central Queensland, Australia
      source: gard_1_1
    notes:
      diet: An adult takes a large mouse or weaned rat every two weeks.
      breeding: Lays 8 to 18 eggs; the hatchlings usually accept pinky mice readily.
  - id: antaresia-perthensis
    scientificName: Antaresia perthensis
    commonName: Pygmy Python
    aliases: [Anthill Python]
    keepingRank: 484
    taxonUrl: https://reptile-database.reptarium.cz/Antaresia/perthensis
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 55
    lifespanYears: [18, 25]
    reproductiveMode: eggs
    incubationDays: 50
    citesAppendix: II
    temperature:
      day: [26, 32]
      night: [22, 25]
      baskingMax: 36
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -24.25
      lon: 118.75
      label: Inland Pilbara and Gascoyne, Western Australia
      source: gard_1_1
    notes:
      diet: >-
        Adults take a small mouse every 10 to 14 days. The tiny hatchlings often need scented pinky parts, so
        buy an established feeder.
      breeding: Lays 3 to 8 eggs.
