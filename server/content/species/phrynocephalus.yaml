genus: Phrynocephalus
family: Agamidae
species:
  - id: phrynocephalus-mystaceus
    scientificName: Phrynocephalus mystaceus
    commonName: Secret Toad-headed Agama
    aliases: [Secret Toadhead Agama]
    keepingRank: 301
    taxonUrl: https://reptile-database.reptarium.cz/Phrynocephalus/mystaceus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 21
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [27, 33]
      night: [16, 21]
      baskingMax: 45
    humidity:
      percent: [20, 35]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 43.25
      lon: 61.75
      label: Kyzylkum Desert, Uzbekistan
      source: gard_1_1
    notes:
      diet: Needs small insects and beetles daily.
      breeding: >-
        Lays two to six eggs after two to three winter months at about 6-10 °C. Incubate at 29-30 °C.
      health: A demanding species that needs intense light, dry air and 20 cm of fine sand to sink into.
