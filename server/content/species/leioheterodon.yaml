genus: Leioheterodon
family: Pseudoxyrhophiidae
species:
  - id: leioheterodon-geayi
    scientificName: Leioheterodon geayi
    commonName: Speckled Hognose Snake
    aliases: [Madagascar Speckled Hognose, Geay's Hognose Snake]
    keepingRank: 384
    taxonUrl: https://reptile-database.reptarium.cz/Leioheterodon/geayi
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 110
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 68
    temperature:
      day: [24, 30]
      night: [19, 23]
      baskingMax: 35
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -23.25
      lon: 44.25
      label: South-western Madagascar
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      breeding: Seldom bred; lays roughly 5 to 10 eggs.
      health: Needs deep, mostly dry sandy soil for digging.
  - id: leioheterodon-madagascariensis
    scientificName: Leioheterodon madagascariensis
    commonName: Madagascar Giant Hognose Snake
    aliases: [Malagasy Giant Hognose, Giant Hognose]
    keepingRank: 351
    taxonUrl: https://reptile-database.reptarium.cz/Leioheterodon/madagascariensis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 150
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [24, 29]
      night: [20, 23]
      baskingMax: 33
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [180, 75, 75]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -19.25
      lon: 46.25
      label: Central Madagascar
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      diet: Adults also take small rats, chicks and quail eggs.
      breeding: Lays 6 to 13 eggs.
      health: Provide at least 15 cm of soil for digging.
  - id: leioheterodon-modestus
    scientificName: Leioheterodon modestus
    commonName: Blonde Hognose Snake
    aliases: [Madagascar Blonde Hognose, Golden Hognose]
    keepingRank: 359
    taxonUrl: https://reptile-database.reptarium.cz/Leioheterodon/modestus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 105
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 68
    temperature:
      day: [24, 30]
      night: [19, 23]
      baskingMax: 34
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -22.75
      lon: 44.75
      label: South-western Madagascar
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      breeding: Lays roughly 5 to 10 eggs.
      health: Provide deep, sandy soil for digging.
