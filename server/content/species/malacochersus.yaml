genus: Malacochersus
family: Testudinidae
species:
  - id: malacochersus-tornieri
    scientificName: Malacochersus tornieri
    commonName: Pancake Tortoise
    aliases: [African Pancake Tortoise, Crevice Tortoise]
    keepingRank: 88
    taxonUrl: https://reptile-database.reptarium.cz/Malacochersus/tornieri
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 17
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 150
    citesAppendix: I
    temperature:
      day: [24, 30]
      night: [18, 22]
      baskingMax: 38
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 30 °C by day and a hot spot of up to 40 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 65]
    enclosure:
      sizeCm: [150, 80, 60]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -3.25
      lon: 36.25
      label: Arusha Region, Tanzania
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    text:
      diet: >-
        Feed chopped grasses, plantain, dandelion, sow thistle, hibiscus leaves and a little prickly pear pad
        each morning, placed near a crevice where the tortoise feels safe. Leave soft hay in the enclosure.
        Avoid fruit, legumes and animal protein. Dust with calcium three times a week, more often for laying
        females, and add a multivitamin weekly. Offer a shallow water dish and soak youngsters twice a week.
      breeding: >-
        Keep one male with one or more females and give each a tight, firmly fixed rock crevice. Mating occurs
        for much of the year and increases after light spraying. Females bury a single long egg, rarely two,
        every six to eight weeks in 10-15 cm of sandy soil. Incubate at 29-31 °C for about 120-190 days; eggs
        that do not start may respond to a month at 20 °C.
      health: >-
        A flat, springy shell is normal in this species, so judge bone health by firm jaws, strong legs and
        steady weight. It climbs well: fit a lid and fix rocks so that they cannot shift or trap it upside
        down. Cold, wet conditions cause shell rot and chest infections, and it must not hibernate. See a vet
        for nasal discharge, shell wounds, straining or weight loss.
