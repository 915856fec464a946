genus: Tracheloptychus
family: Gerrhosauridae
species:
  - id: tracheloptychus-madagascariensis
    scientificName: Tracheloptychus madagascariensis
    commonName: Madagascan Keeled Plated Lizard
    aliases: [Madagascar Keeled Cordylid]
    keepingRank: 787
    taxonUrl: https://reptile-database.reptarium.cz/Tracheloptychus/madagascariensis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 21
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    temperature:
      day: [26, 32]
      night: [20, 23]
      baskingMax: 42
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -23.25
      lon: 44.75
      label: Atsimo-Andrefana, Madagascar
      source: gard_1_1
    notes:
      breeding: Clutches hold about three eggs.
      diet: Give small insects four or five times a week; it eats few plants.
  - id: tracheloptychus-petersi
    scientificName: Tracheloptychus petersi
    commonName: Peters' Keeled Plated Lizard
    aliases: [Peters' Keeled Cordylid, Madagascan Rainbow Plated Lizard]
    keepingRank: 558
    taxonUrl: https://reptile-database.reptarium.cz/Tracheloptychus/petersi
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 22
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    temperature:
      day: [27, 32]
      night: [20, 23]
      baskingMax: 43
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -22.25
      lon: 43.75
      label: Mikea Forest, Madagascar
      source: gard_1_1
    notes:
      breeding: Breeding is little recorded; expect about 2-4 eggs.
      health: It sleeps buried and needs 10-15 cm of fine sand, slightly damp at the bottom.
