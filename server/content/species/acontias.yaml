genus: Acontias
family: Scincidae
species:
  - id: acontias-percivali
    scientificName: Acontias percivali
    commonName: Percival's Legless Skink
    aliases: [Percival's Lance Skink, Teita Limbless Skink]
    keepingRank: 522
    taxonUrl: https://reptile-database.reptarium.cz/Acontias/percivali
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: burrowing
    adultLengthCm: 24
    lifespanYears: [5, 10]
    reproductiveMode: live
    temperature:
      day: [23, 27]
      night: [19, 22]
      baskingMax: 30
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [60, 35, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.4
      lon: 38.55
      label: Voi, Taita-Taveta, Kenya
    notes:
      diet: >-
        It feeds underground, so bury small earthworms, mealworms and other larvae near the surface.
      breeding: Bears one to five live young, but is seldom bred.
      health: >-
        Needs 15 cm of loose sandy soil, slightly damp below; weigh it monthly, since it is rarely seen.
