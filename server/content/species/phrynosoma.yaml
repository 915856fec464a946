genus: Phrynosoma
family: Phrynosomatidae
species:
  - id: phrynosoma-platyrhinos
    scientificName: Phrynosoma platyrhinos
    commonName: Desert Horned Lizard
    aliases: [Horny Toad, Horned Toad]
    keepingRank: 413
    taxonUrl: https://reptile-database.reptarium.cz/Phrynosoma/platyrhinos
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 12
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 50
    citesAppendix: II
    temperature:
      day: [27, 33]
      night: [17, 22]
      baskingMax: 44
    humidity:
      percent: [15, 35]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 38.25
      lon: -115.25
      label: Eastern Nevada, United States
      source: gard_1_1
    cautions:
      - >-
        Do not buy one without a reliable, legal supply of live harvester ants, which sting painfully.
    notes:
      breeding: Clutches of about 4-12 eggs follow three months at 8-12 °C.
      diet: >-
        It is an ant specialist. Make harvester ants the daily staple, with tiny crickets only as an extra; it
        usually wastes away on ordinary feeder insects.
