genus: Rhacodactylus
family: Diplodactylidae
species:
  - id: rhacodactylus-auriculatus
    scientificName: Rhacodactylus auriculatus
    commonName: Gargoyle Gecko
    aliases: [Garg, New Caledonian Bumpy Gecko]
    keepingRank: 26
    taxonUrl: https://reptile-database.reptarium.cz/Rhacodactylus/auriculatus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 21
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [22, 26]
      night: [18, 22]
      baskingMax: 29
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -21.75
      lon: 165.75
      label: Grande Terre, New Caledonia
      source: gard_1_1
    text:
      diet: >-
        Base the diet on a complete powdered fruit-and-insect gecko food, mixed fresh and offered on a ledge
        every two or three evenings, or daily for juveniles. Gargoyles do best with extra protein, so add a
        few well-fed crickets or roaches once or twice a week, dusted with calcium. Further vitamins are
        unnecessary with a complete diet. Remove leftovers within a day, mist each evening and provide a water
        dish.
      breeding: >-
        Females should be about two years old and at least 45 g. Introduce the male in spring after a winter
        some 3 °C cooler, and remove him if there are wounds. Two eggs are buried in damp soil every five to
        six weeks. Incubate at 22-25 °C for 60-90 days. Rear hatchlings singly, as they bite off each other's
        tails, and rest the female for three months each year.
      health: >-
        House gargoyles alone: they have long teeth and cage mates lose tails and toes, although the tail
        regrows. They grip glass poorly, so give rough branches and cork. Air above 29 °C causes heat stress,
        and constant wetness causes skin infections. A soft jaw, wavy tail or tremors suggest metabolic bone
        disease. See a reptile vet for those signs, swollen bites, a prolapse or steady weight loss.
  - id: rhacodactylus-leachianus
    scientificName: Rhacodactylus leachianus
    commonName: Leachianus Gecko
    aliases: [Leachie, New Caledonian Giant Gecko]
    keepingRank: 25
    taxonUrl: https://reptile-database.reptarium.cz/Rhacodactylus/leachianus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 35
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 85
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: 28
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -21.75
      lon: 165.75
      label: Grande Terre, New Caledonia
      source: gard_1_1
    cautions: [Territorial adults can give a deep bite.]
    text:
      diet: >-
        Offer a complete powdered fruit-and-insect gecko diet on a sturdy ledge three evenings a week, and
        every day or two for juveniles. Add large roaches, crickets or locusts dusted with calcium about once
        a week, though some individuals refuse insects. Rodents are unnecessary and fattening. Weigh monthly,
        because adults move little and gain fat easily. Remove leftovers the next day, mist each evening and
        provide a large water dish.
      breeding: >-
        Females mature at three to four years. Choosing a compatible pair is the hard part: introduce them in
        spring, in a neutral enclosure with several cork tubes, and separate them at once if they fight, as
        bites can kill. A settled female buries two eggs every six to eight weeks, several times a year.
        Incubate at 23-25 °C for 70-110 days and rear each hatchling alone.
      health: >-
        Keep the air below 29 °C and allow the enclosure to dry each day, including the cork hollows where the
        gecko rests, or the skin folds and feet become infected. Obesity, bite abscesses and retained skin on
        the toes are the usual problems. Fast-growing young and laying females can develop metabolic bone
        disease. See a reptile vet for a soft jaw, weak grip, swollen wound or overdue eggs.
