genus: Amphiuma
family: Amphiumidae
species:
  - id: amphiuma-means
    scientificName: Amphiuma means
    commonName: Two-toed Amphiuma
    aliases: [Congo Eel, Conger Eel]
    keepingRank: 554
    taxonUrl: https://amphibiaweb.org/species/3853
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 75
    lifespanYears: [15, 27]
    reproductiveMode: eggs
    incubationDays: 150
    temperature:
      day: [19, 24]
      night: [17, 22]
      baskingMax: null
      water: [18, 24]
    humidity:
      percent: [60, 90]
    enclosure:
      sizeCm: [180, 60, 50]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 32.25
      lon: -82.75
      label: Georgia, United States
      source: iucn_amphibians_2017
    cautions:
      - "Bites deeply and without warning: move it in a net or tub, never by hand."
    notes:
      breeding: Clutches hold about 50–200 eggs, sometimes more.
  - id: amphiuma-tridactylum
    scientificName: Amphiuma tridactylum
    commonName: Three-toed Amphiuma
    keepingRank: 555
    taxonUrl: https://amphibiaweb.org/species/3855
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 75
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 140
    temperature:
      day: [19, 24]
      night: [17, 22]
      baskingMax: null
      water: [18, 24]
    humidity:
      percent: [60, 90]
    enclosure:
      sizeCm: [180, 60, 50]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 32.75
      lon: -91.25
      label: Louisiana, United States
      source: iucn_amphibians_2017
    cautions:
      - "Bites deeply and without warning: move it in a net or tub, never by hand."
    notes:
      diet: Crayfish are its main natural food.
      breeding: Clutches average about 200 eggs, and females probably breed every second year.
