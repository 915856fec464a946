genus: Ouroborus
family: Cordylidae
species:
  - id: ouroborus-cataphractus
    scientificName: Ouroborus cataphractus
    commonName: Armadillo Girdled Lizard
    aliases: [Armadillo Lizard, Cordylus cataphractus]
    keepingRank: 820
    taxonUrl: https://reptile-database.reptarium.cz/Ouroborus/cataphractus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 19
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [24, 30]
      night: [15, 20]
      baskingMax: 42
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [100, 50, 50]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5
    range:
      lat: -30.75
      lon: 18.75
      label: Namaqualand, South Africa
      source: gard_1_1
    cautions:
      - Heavily poached; insist on proof of legal captive breeding.
    notes:
      breeding: Females bear one young a year, rarely two, and it can stay with the family group.
      diet: "A termite feeder with a slow metabolism: give small insects about twice a week."
