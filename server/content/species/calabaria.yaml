genus: Calabaria
family: Boidae
species:
  - id: calabaria-reinhardtii
    scientificName: Calabaria reinhardtii
    commonName: Calabar Burrowing Boa
    aliases: [Calabar Python, African Burrowing Python, Charina reinhardtii, Calabar Ground Python]
    keepingRank: 252
    taxonUrl: https://reptile-database.reptarium.cz/Calabaria/reinhardtii
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 85
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 42
    citesAppendix: II
    temperature:
      day: [25, 28]
      night: [23, 25]
      baskingMax: 30
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 1.75
      lon: 14.75
      label: Northern Republic of the Congo
      source: gard_1_1
    text:
      diet: >-
        A nest raider that ignores adult rodents. Leave two to four thawed rat pups or fuzzy mice in a hide
        overnight every 10 to 14 days. It crushes them against the walls and may not take food from tongs.
        Whole prey needs no supplement, but use furred young rather than only newborns, which are low in
        calcium.
      breeding: >-
        Unlike most boas it lays eggs, and it is seldom bred. Imitate a dry season followed by rains, and keep
        the pair undisturbed. The female lays 1 to 5 very large, thin-shelled eggs, which spoil on wet medium.
        Incubate them in humid air at 29 to 30 °C for about six to seven weeks.
      health: >-
        Nearly all are imported, so have faeces tested for worms and weigh the snake monthly. It needs at
        least 15 cm of slightly damp soil and leaves; waterlogged substrate causes skin blisters. Rolling into
        a ball signals stress. See a vet for wheezing, sores or a fast with weight loss.
