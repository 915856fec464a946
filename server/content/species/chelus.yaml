genus: Chelus
family: Chelidae
species:
  - id: chelus-fimbriata
    scientificName: Chelus fimbriata
    commonName: Mata Mata
    aliases: [Matamata, Amazon Mata Mata, Chelus fimbriatus]
    keepingRank: 102
    taxonUrl: https://reptile-database.reptarium.cz/Chelus/fimbriata
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 42
    lifespanYears: [30, 40]
    reproductiveMode: eggs
    incubationDays: 200
    citesAppendix: II
    temperature:
      day: [27, 30]
      night: [25, 27]
      baskingMax: null
      water: [26, 29]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [220, 130, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.25
      lon: -62.25
      label: Central Amazonas, Brazil
      source: gard_1_1
    cautions:
      - Grows to over 40 cm and 10 kg and needs a very large, shallow tank.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        The mata mata sucks in whole fish and cannot chew. Feed youngsters every day or two and adults twice a
        week, at dusk, on a variety of small freshwater fish. Many learn to take thawed fish moved with tongs,
        which should be supplemented with thiamine and vitamin E. Avoid goldfish and minnows, which destroy
        thiamine, and anything spiny. Earthworms add variety, and whole fish supply the calcium.
      breeding: >-
        Captive breeding is rare. Lowering the water for a few months and then raising it with soft, fresh
        water may prompt the male's head-stretching courtship. Females need a gentle ramp to 30 cm of damp
        sand and soil, where they lay 12-28 round, hard eggs. Incubate at 28-30 °C in damp, acidic peat for
        about 200 days. Start hatchlings on fish fry in a few centimetres of water.
      health: >-
        It swims poorly and can drown, so keep the water shallow enough for the snout to reach air while it
        stands. Use warm, soft, acidic water, about pH 5-6.5, with leaf litter and gentle filtration. Hard or
        dirty water causes white skin patches and shell ulcers. Avoid handling and swallowable gravel. Imports
        need a parasite check; see a vet for sores, floating, bloating or two weeks without food.
