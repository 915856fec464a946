genus: Correlophus
family: Diplodactylidae
text:
  diet: >-
    Use a complete powdered fruit-and-insect gecko diet, freshly mixed and served on a raised ledge three
    evenings a week, or daily for juveniles. Remove leftovers the next day. Add well-fed crickets or roaches
    dusted with calcium once or twice a week. No further vitamins are needed with a complete diet. Mist each
    evening and provide a water dish.
  breeding: >-
    Pair only full-grown animals at least two years old, and check both for bite wounds. Laying starts as
    temperatures rise in spring, with eggs buried in a box of damp soil every five to six weeks. Incubate
    unturned at 22-25 °C. Give the female three cooler months without the male each year to rebuild her
    calcium.
  health: >-
    Temperatures above 29 °C cause heat stress and can kill. Let surfaces dry between mistings to prevent skin
    infections, and check the toes after shedding. A soft jaw or wavy tail points to metabolic bone disease.
    See a reptile vet for these signs, weight loss, a prolapse or eggs that are overdue.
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
      day: [21, 24]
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
  - id: correlophus-sarasinorum
    scientificName: Correlophus sarasinorum
    commonName: Sarasin's Giant Gecko
    aliases: [Suras Gecko, Roux's Giant Gecko, Rhacodactylus sarasinorum]
    keepingRank: 259
    taxonUrl: https://reptile-database.reptarium.cz/Correlophus/sarasinorum
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 24
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [22, 26]
      night: [18, 22]
      baskingMax: 28
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -22.25
      lon: 166.75
      label: South Province, New Caledonia
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 65-90 days.
      health: It is faster and more nervous than a crested gecko, but regrows a dropped tail.
