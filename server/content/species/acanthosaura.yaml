genus: Acanthosaura
family: Agamidae
text:
  diet: >-
    Earthworms are the favourite food, along with crickets, roaches and silkworms. Feed juveniles daily and
    adults three or four times a week, placing moving prey where it can be seen from a perch. Dust insects
    with calcium and use a multivitamin every two weeks. They rarely drink still water, so mist twice daily
    and provide a dripper or a shallow, circulating pool.
  breeding: >-
    Keep one male with one or two females among upright branches. Heavier misting after a slightly cooler,
    drier winter encourages mating. Imported females are often already carrying eggs, so always provide 15-20
    cm of damp soil. Incubate at only 20-24 °C, as warmth kills the embryos. Feed hatchlings on chopped worms
    and small crickets.
  health: >-
    These shade-dwelling lizards suffer above 30 °C and dehydrate quickly in dry air. Sitting still for hours
    is normal, but closed eyes or lying on the floor is not. Most are imported with parasites and need a
    faecal test. See a reptile vet for sunken eyes, a rubbed snout, lumps, a swollen mouth or a female that
    cannot lay.
species:
  - id: acanthosaura-armata
    scientificName: Acanthosaura armata
    commonName: Armoured Pricklenape
    aliases: [Armored Pricklenape, Peninsular Horned Tree Lizard]
    keepingRank: 499
    taxonUrl: https://reptile-database.reptarium.cz/Acanthosaura/armata
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 29
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 190
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: 30
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 5.25
      lon: 101.25
      label: Perak, Malaysia
      source: gard_1_1
    notes:
      breeding: Lays about 8-15 eggs, which take roughly six months.
  - id: acanthosaura-capra
    scientificName: Acanthosaura capra
    commonName: Mountain Horned Dragon
    aliases: [Green Pricklenape, MHD]
    keepingRank: 378
    taxonUrl: https://reptile-database.reptarium.cz/Acanthosaura/capra
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 29
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 165
    temperature:
      day: [21, 26]
      night: [18, 21]
      baskingMax: 29
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 11.75
      lon: 107.75
      label: Lam Dong, Vietnam
      source: gard_1_1
    notes:
      breeding: Lays about 10-20 eggs, which take five to six months.
  - id: acanthosaura-crucigera
    scientificName: Acanthosaura crucigera
    commonName: Masked Horned Tree Lizard
    aliases: [Boulenger's Pricklenape]
    keepingRank: 490
    taxonUrl: https://reptile-database.reptarium.cz/Acanthosaura/crucigera
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 26
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 165
    temperature:
      day: [22, 27]
      night: [19, 22]
      baskingMax: 30
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 14.25
      lon: 99.75
      label: Western Thailand
      source: gard_1_1
    notes:
      breeding: Lays about 8-18 eggs, which take five to six months.
  - id: acanthosaura-lepidogaster
    scientificName: Acanthosaura lepidogaster
    commonName: Brown Pricklenape
    keepingRank: 670
    taxonUrl: https://reptile-database.reptarium.cz/Acanthosaura/lepidogaster
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 24
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    temperature:
      day: [21, 25]
      night: [17, 20]
      baskingMax: 28
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [90, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 20.25
      lon: 104.75
      label: North-western Vietnam
      source: gard_1_1
    notes:
      breeding: Lays about 6-15 eggs after a winter at 15-18 °C.
