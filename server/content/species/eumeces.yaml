genus: Eumeces
family: Scincidae
species:
  - id: eumeces-schneiderii
    scientificName: Eumeces schneiderii
    commonName: Schneider's Skink
    aliases: [Berber Skink, Gold Skink, Eumeces schneideri, Novoeumeces schneideri]
    keepingRank: 122
    taxonUrl: https://reptile-database.reptarium.cz/Eumeces/schneiderii
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 36
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [25, 31]
      night: [18, 22]
      baskingMax: 40
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 34.25
      lon: 51.25
      label: Central Iran
      source: gard_1_1
    text:
      diet: >-
        Feed crickets, roaches, locusts and occasional mealworms or captive-bred snails, daily for juveniles
        and three times a week for adults. Offer a little chopped greens, squash or soft fruit once or twice
        weekly, and egg only as a treat. Give the insects vegetables first, dust with calcium, and use a
        multivitamin every week or two. Serve food in a dish to keep it free of sand, and provide fresh water.
      breeding: >-
        Breeding needs a winter rest of eight to twelve weeks at about 12-15 °C, begun with an empty gut.
        Introduce the pair in spring and watch for serious biting; males must never share. About six weeks
        after mating the female lays 3-12 eggs in damp sand under a flat shelter, and may coil around them.
        Incubate at 28-30 °C for about 50-65 days, and rear the young separately.
      health: >-
        Most are imported, so quarantine them and check for mites and worms. Give 15 cm of sandy soil with one
        damp area, since retained skin commonly costs them toes while a wet enclosure causes sores. Rest rocks
        on the floor so that they cannot be undermined. Too many larvae cause obesity. See a reptile vet for
        swollen toes, a soft jaw, crusted lips, wheezing or weight loss.
