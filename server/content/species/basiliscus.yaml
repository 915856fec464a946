genus: Basiliscus
family: Corytophanidae
species:
  - id: basiliscus-basiliscus
    scientificName: Basiliscus basiliscus
    commonName: Common Basilisk
    aliases: [Jesus Lizard]
    keepingRank: 737
    taxonUrl: https://reptile-database.reptarium.cz/Basiliscus/basiliscus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 75
    lifespanYears: [7, 10]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [26, 30]
      night: [22, 25]
      baskingMax: 36
      water: [24, 27]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [180, 90, 180]
      type: paludarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 7.75
      lon: -76.75
      label: Urabá region, Colombia
      source: gard_1_1
    notes:
      breeding: Clutches hold 6-18 eggs.
      diet: It also takes small fish, flowers and a little fruit.
  - id: basiliscus-plumifrons
    scientificName: Basiliscus plumifrons
    commonName: Green Basilisk
    aliases: [Plumed Basilisk, Double-crested Basilisk, Jesus Christ Lizard]
    keepingRank: 45
    taxonUrl: https://reptile-database.reptarium.cz/Basiliscus/plumifrons
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 75
    lifespanYears: [8, 13]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [27, 30]
      night: [23, 24]
      baskingMax: 35
      water: [24, 26]
      derived: >-
        Day, night and basking are those of Austria's 2004 regulation; the water range is set around its 25 °C.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [180, 90, 180]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 12.75
      lon: -84.25
      label: Caribbean lowlands, Nicaragua
      source: gard_1_1
    text:
      diet: >-
        Feed youngsters daily and adults three or four times a week on gut-loaded crickets, locusts, roaches,
        silkworms and earthworms. Add an occasional small freshwater fish or shrimp, and offer flowers, greens
        or a little papaya weekly. Rodents are unnecessary and fattening. Dust insects with calcium at most
        meals and a multivitamin fortnightly. Spray twice a day and keep the pool filtered, since they both
        drink from it and foul it.
      breeding: >-
        Keep only one male, recognised by his tall crests, and give females somewhere to escape him. Two drier
        months about 3 °C cooler, followed by heavy spraying, start the season. Females lay 6-15 eggs up to
        four or five times a year, even without a mate, in 25 cm of damp soil. Eggs hatch in 55-75 days at
        28-29 °C. Rear hatchlings separately, as adults will eat them.
      health: >-
        The commonest injury is a snout smashed against glass, which can turn into mouth rot. Provide a large,
        densely planted enclosure with covered sides and branches over water, and handle as little as
        possible. Laying females and youngsters are prone to calcium shortage, with twitching toes and a soft
        jaw. Have imports checked for worms. See a vet for snout wounds, swollen toes, wheezing or a female
        straining without laying.
  - id: basiliscus-vittatus
    scientificName: Basiliscus vittatus
    commonName: Brown Basilisk
    aliases: [Striped Basilisk]
    keepingRank: 173
    taxonUrl: https://reptile-database.reptarium.cz/Basiliscus/vittatus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 60
    lifespanYears: [6, 9]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [26, 31]
      night: [22, 25]
      baskingMax: 37
      water: [24, 27]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [150, 75, 150]
      type: paludarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 16.25
      lon: -89.25
      label: Petén, Guatemala
      source: gard_1_1
    notes:
      breeding: Clutches hold 3-12 eggs.
      diet: Offer a few berries or flowers weekly.
