genus: Manouria
family: Testudinidae
text:
  diet: >-
    Feed most days on dark leaves, mulberry, hibiscus, tender grasses and edible mushrooms, with squash and a
    little fruit. Offer earthworms or snails occasionally. Put food down after spraying, when these forest
    tortoises are most active. Dust with calcium three times a week and a multivitamin weekly, and provide a
    pool shallow enough to walk through.
  breeding: >-
    A cooler, drier winter followed by heavy rain starts courtship. Unlike other tortoises, females sweep leaf
    litter into a mound, lay inside it and guard it, so supply plenty of leaves. The eggs are leathery and dry
    out easily. Incubate them at 26-29 °C in damp vermiculite for about 60-85 days.
  health: >-
    Heat is the chief danger: prolonged temperatures above 30 °C cause frothing, collapse and death, so
    provide shade, misting and cool water. Dry air leads to sore eyes and dehydration. Wild-caught animals
    commonly carry amoebae and worms. See a reptile vet for diarrhoea, nasal discharge, shell sores or a week
    without food.
species:
  - id: manouria-emys
    scientificName: Manouria emys
    commonName: Asian Forest Tortoise
    aliases:
      [
        Burmese Mountain Tortoise,
        Burmese Brown Tortoise,
        Burmese Black Tortoise,
        Brown Tortoise,
        Manouria emys phayrei
      ]
    keepingRank: 212
    taxonUrl: https://reptile-database.reptarium.cz/Manouria/emys
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 52
    lifespanYears: [50, 80]
    reproductiveMode: eggs
    incubationDays: 68
    citesAppendix: II
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 30
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [450, 300, 80]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 18.75
      lon: 97.25
      label: Kayah State, Myanmar
      source: gard_1_1
    cautions:
      - Reaches 20-35 kg and needs a humid room or greenhouse.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: A clutch holds 20-50 eggs.
  - id: manouria-impressa
    scientificName: Manouria impressa
    commonName: Impressed Tortoise
    keepingRank: 306
    taxonUrl: https://reptile-database.reptarium.cz/Manouria/impressa
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 30
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [16, 20]
      baskingMax: 28
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [240, 120, 60]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 16.75
      lon: 101.75
      label: Loei highlands, Thailand
      source: gard_1_1
    cautions:
      - Wild-caught animals rarely survive; for specialists with captive-bred stock only.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: A clutch holds about 10-20 eggs.
      diet: >-
        This species is a fungus specialist: make fresh oyster mushrooms the staple, and mix leaves in
        gradually.
      health: It needs cooler air than its larger relative; keep the room below 27 °C.
