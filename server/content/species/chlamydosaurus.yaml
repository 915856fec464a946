genus: Chlamydosaurus
family: Agamidae
species:
  - id: chlamydosaurus-kingii
    scientificName: Chlamydosaurus kingii
    commonName: Frilled Dragon
    aliases: [Frilled Lizard, Frill-necked Lizard, Frillie]
    keepingRank: 13
    taxonUrl: https://reptile-database.reptarium.cz/Chlamydosaurus/kingii
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 75
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 78
    temperature:
      day: [27, 31]
      night: [21, 24]
      baskingMax: 42
      derived: >-
        For this species, Austria's 2004 regulation gives 27 to 30 °C by day, 20 to 24 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice,
        including the hotter basking surface.
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [150, 90, 180]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -18.75
      lon: 139.75
      label: Gulf Country, Queensland, Australia
      source: gard_1_1
    text:
      diet: >-
        Frilled dragons eat mainly insects: rotate roaches, locusts, crickets and silkworms, offered where
        they can be seen from a perch. Feed juveniles daily and adults every other day, keeping prey fairly
        small. Dust well-fed insects with calcium and use a multivitamin weekly. Greens may be offered but are
        often ignored, and rodents are unnecessary. Mist daily and provide a large dish, as many prefer to
        drink droplets.
      breeding: >-
        Breed from two years old, after two or three months kept drier and about 4 °C cooler. Heavy misting
        and abundant food then imitate the wet season. The female buries 6-20 eggs in damp sandy soil at least
        25 cm deep, sometimes twice or more a season. Incubate at 28-30 °C for 65-90 days; temperature
        influences sex. Never keep two males together, and rear the young separately.
      health: >-
        Tall, rough trunks to hide behind are essential, and frequent frilling means fear, so never provoke
        it. Check the folds of the frill for stuck skin and infection. Imports from New Guinea often carry
        parasites and need a faecal test. Growing animals develop metabolic bone disease quickly without
        strong UVB. See a reptile vet for tremors, swollen limbs, a raw snout, sunken eyes, wheezing or a
        female unable to lay.
