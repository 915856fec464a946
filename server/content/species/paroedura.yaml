genus: Paroedura
family: Gekkonidae
species:
  - id: paroedura-androyensis
    scientificName: Paroedura androyensis
    commonName: Grandidier's Ground Gecko
    aliases: [Madagascar Pygmy Ground Gecko]
    keepingRank: 657
    taxonUrl: https://reptile-database.reptarium.cz/Paroedura/androyensis
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 8
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -23.75
      lon: 44.25
      label: South-western Madagascar
      source: gard_1_1
    notes:
      diet: Needs fruit flies and crickets under 6 mm.
      breeding: Buries one or two tiny eggs. Incubate at 26-27 °C.
  - id: paroedura-bastardi
    scientificName: Paroedura bastardi
    commonName: Mocquard's Ground Gecko
    aliases: [Mocquard's Madagascar Ground Gecko]
    keepingRank: 391
    taxonUrl: https://reptile-database.reptarium.cz/Paroedura/bastardi
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 13
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [25, 29]
      night: [20, 23]
      baskingMax: 32
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -21.25
      lon: 45.25
      label: Southern Madagascar
      source: gard_1_1
    notes:
      breeding: Buries one or two eggs every few weeks. Incubate at 26-28 °C.
  - id: paroedura-masobe
    scientificName: Paroedura masobe
    commonName: Masobe Gecko
    aliases: [Madagascar Big-eyed Gecko]
    keepingRank: 801
    taxonUrl: https://reptile-database.reptarium.cz/Paroedura/masobe
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 16
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 130
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [17, 20]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -17.75
      lon: 48.75
      label: Zahamena, eastern Madagascar
      source: gard_1_1
    cautions:
      - A delicate, endangered species that can die above 27 °C.
    notes:
      diet: Add woodlice and small captive-bred snails for calcium.
      breeding: Buries two eggs, which take four to five months at 22-24 °C.
  - id: paroedura-picta
    scientificName: Paroedura picta
    commonName: Pictus Gecko
    aliases: [Panther Gecko, Madagascar Ground Gecko, Ocelot Gecko, Paroedura pictus]
    keepingRank: 123
    taxonUrl: https://reptile-database.reptarium.cz/Paroedura/picta
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 14
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 32
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [60, 45, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -21.75
      lon: 44.25
      label: South-western Madagascar
      source: gard_1_1
    text:
      diet: >-
        Offer crickets, small roaches and occasional mealworms after dark, no longer than the gap between the
        eyes. Feed juveniles and laying females daily, and other adults three times a week. Give the insects
        vegetables first, dust with calcium at each meal, and use a multivitamin weekly. Females need a dish
        of calcium at all times. Provide shallow water and mist one corner every other evening.
      breeding: >-
        They can breed at six months, but wait until the female is a year old and full grown. No cooling is
        needed. Leave the male with her for only a few days, since one mating yields two eggs every two to
        three weeks for months. Lift the brittle eggs from the sand with a spoon and incubate at 26-28 °C for
        55-70 days. A cooler winter stops her laying.
      health: >-
        Exhaustion from constant laying is the main killer of females: house the sexes apart and watch for
        weight loss, tremors, a soft jaw or thin-shelled eggs. Provide a damp hide so that skin does not stick
        to the toes. Hatchlings dehydrate easily, and the tail drops if held. See a reptile vet promptly for
        twitching, straining, a prolapse, or diarrhoea with a thinning tail.
  - id: paroedura-stumpffi
    scientificName: Paroedura stumpffi
    commonName: Stumpff's Ground Gecko
    keepingRank: 769
    taxonUrl: https://reptile-database.reptarium.cz/Paroedura/stumpffi
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 14
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: 30
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -15.75
      lon: 47.25
      label: North-western Madagascar
      source: gard_1_1
    notes:
      breeding: Buries two eggs every three to four weeks. Incubate at 26-27 °C.
