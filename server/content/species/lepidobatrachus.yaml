genus: Lepidobatrachus
family: Ceratophryidae
species:
  - id: lepidobatrachus-laevis
    scientificName: Lepidobatrachus laevis
    commonName: Budgett's Frog
    aliases: [Hippo Frog, Freddy Krueger Frog, Paraguay Horned Frog]
    keepingRank: 277
    taxonUrl: https://amphibiaweb.org/species/5602
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 11
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [25, 29]
      night: [22, 25]
      baskingMax: null
      water: [25, 28]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [75, 45, 35]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -23.75
      lon: -60.75
      label: Boquerón, Paraguay
      source: iucn_amphibians_2017
    cautions:
      - "It screams, lunges and bites hard enough to draw blood: use tongs and house it alone."
    text:
      diet: >-
        Offer earthworms, roaches, snails and pieces of whole freshwater fish from tongs, with sinking
        carnivore pellets if accepted. Juveniles eat every day or two and adults once or twice a week. Powder
        washes off, so tuck calcium and a weekly multivitamin into the food. Avoid goldfish and rodents, and
        remove leftovers at once.
      breeding: >-
        Wild frogs spend the dry winter cocooned in mud, and breeding usually needs a similar rest of two to
        three months, which is risky for any but a well-fed adult. Flooding with warm water then triggers
        1,000 or more eggs, hatching within a day. The cannibalistic tadpoles need separate tubs and live
        worms, and transform in about three weeks.
      health: >-
        Keep it in filtered water 10–15 cm deep, with a sloping exit, a guarded heater and no gravel. It fouls
        water quickly, so test for ammonia and change a third at least weekly. Cool water stops digestion. See
        an exotics vet for red or cottony skin, bloating, a soft jaw or a prolapse.
