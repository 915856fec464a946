genus: Fowlea
family: Colubridae
text:
  diet: >-
    Feed varied thawed whole fish, such as small trout and tilapia, with fish-scented mice once they are
    accepted. Young snakes eat twice a week and adults weekly. Avoid goldfish, minnows and smelt, which
    destroy vitamin B1, and dust any boneless fillet with calcium. Offer food on long tongs and feed each
    snake separately.
species:
  - id: fowlea-piscator
    scientificName: Fowlea piscator
    commonName: Chequered Keelback
    aliases: [Checkered Keelback, Asiatic Water Snake, Xenochrophis piscator]
    keepingRank: 724
    taxonUrl: https://reptile-database.reptarium.cz/Fowlea/piscator
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 110
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 50
    citesAppendix: III
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 33
      water: [24, 27]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 60]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 23.75
      lon: 80.75
      label: Eastern Madhya Pradesh, India
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Two months of nights near 18 °C prompt mating. Clutches are large, often 20 to 60 eggs.
      health: >-
        Needs clean water and a fully dry basking place to prevent blisters. Tremors suggest vitamin B1
        deficiency and need same-day care.
