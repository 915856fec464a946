genus: Cordylus
family: Cordylidae
species:
  - id: cordylus-rhodesianus
    scientificName: Cordylus rhodesianus
    commonName: Zimbabwean Girdled Lizard
    aliases: [Rhodesian Girdled Lizard]
    keepingRank: 589
    taxonUrl: https://reptile-database.reptarium.cz/Cordylus/rhodesianus
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 16
    lifespanYears: [10, 15]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [21, 27]
      night: [14, 19]
      baskingMax: 37
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -18.3
      lon: 32.75
      label: Eastern Highlands, Zimbabwe
    notes:
      breeding: A litter holds 1-4 young.
      health: This highland species needs cool nights and a retreat below 25 °C.
  - id: cordylus-tropidosternum
    scientificName: Cordylus tropidosternum
    commonName: Tropical Girdled Lizard
    aliases: [East African Armadillo Lizard, Dwarf Sungazer, Forest Armadillo Lizard]
    keepingRank: 160
    taxonUrl: https://reptile-database.reptarium.cz/Cordylus/tropidosternum
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 17
    lifespanYears: [10, 15]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [20, 23]
      baskingMax: 37
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: -10.75
      lon: 34.75
      label: Southern Tanzania
      source: gard_1_1
    notes:
      breeding: A litter holds 1-5 young; a winter only about 4 °C cooler is enough.
      health: It lives in hollow trees, so provide cork tubes and bark slabs.
  - id: cordylus-vittifer
    scientificName: Cordylus vittifer
    commonName: Transvaal Girdled Lizard
    aliases: [Common Girdled Lizard]
    keepingRank: 735
    taxonUrl: https://reptile-database.reptarium.cz/Cordylus/vittifer
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 17
    lifespanYears: [10, 15]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [23, 29]
      night: [15, 20]
      baskingMax: 39
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: -25.75
      lon: 28.75
      label: Gauteng, South Africa
      source: gard_1_1
    notes:
      breeding: Litters of 1-4 young are born in summer.
