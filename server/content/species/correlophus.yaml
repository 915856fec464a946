genus: Correlophus
family: Diplodactylidae
species:
  - id: correlophus-ciliatus
    scientificName: Correlophus ciliatus
    commonName: Crested Gecko
    aliases: [Crestie, Eyelash Gecko, Rhacodactylus ciliatus]
    keepingRank: 7
    taxonUrl: https://reptile-database.reptarium.cz/Correlophus/ciliatus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 20
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [21, 25]
      night: [18, 22]
      baskingMax: 27
      derived: >-
        Day and basking follow the ReptiFiles cool and warm ends, rounded; the night range is estimated.
      derivedFrom: reptifiles_crested_gecko
    humidity:
      percent: [60, 80]
      published: reptifiles_crested_gecko
    enclosure:
      sizeCm: [46, 46, 90]
      type: terrarium
      derived: The ReptiFiles floor size, with an estimated height for climbing.
      derivedFrom: reptifiles_crested_gecko
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -21.75
      lon: 166.25
      label: South Province, New Caledonia
      source: gard_1_1
    cautions: [Sustained temperatures above 29 °C can kill.]
    text:
      diet: >-
        Use a complete powdered crested gecko diet as the staple, mixed with water and served on a raised
        ledge. Offer it daily to juveniles and every two or three evenings to adults, removing leftovers
        within 24 hours. Once or twice a week add a few well-fed crickets or small roaches dusted with
        calcium. The complete diet needs no extra vitamins. Avoid baby food, mist each evening and provide a
        water dish.
      breeding: >-
        Wait until the female is at least 18 months old and 40 g. Pairs breed readily as spring temperatures
        rise, and stored sperm lasts the season. Two eggs are buried in damp soil every 30-45 days. Incubate
        at 22-24 °C for 65-100 days; heat above 27 °C harms the embryos. Remove the male and give three cooler
        months each year so that she stops laying and rebuilds her calcium.
      health: >-
        Overheating is the quickest killer, so plan for summer heatwaves. Let the enclosure dry between
        mistings to prevent skin infections, and check toes after each shed. A wavy tail, soft jaw or tremors
        indicate metabolic bone disease. Plenty of horizontal perches help prevent floppy tail syndrome. A
        dropped tail heals but never regrows. See a reptile vet for weight loss, a prolapse, tremors or
        overdue eggs.
