genus: Pseudopus
family: Anguidae
species:
  - id: pseudopus-apodus
    scientificName: Pseudopus apodus
    commonName: European Glass Lizard
    aliases: [Sheltopusik, Scheltopusik, European Legless Lizard, Ophisaurus apodus]
    keepingRank: 250
    taxonUrl: https://reptile-database.reptarium.cz/Pseudopus/apodus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 110
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [23, 29]
      night: [16, 21]
      baskingMax: 37
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [180, 75, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 37.75
      lon: 58.25
      label: Kopet Dag foothills, Turkmenistan
      source: gard_1_1
    notes:
      breeding: A clutch usually holds 6-12 eggs.
      diet: Snails are its main wild food; offer them every week.
