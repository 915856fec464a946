genus: Anaxyrus
family: Bufonidae
species:
  - id: anaxyrus-debilis
    scientificName: Anaxyrus debilis
    commonName: North American Green Toad
    aliases: [Chihuahuan Green Toad, Western Green Toad, Bufo debilis]
    keepingRank: 469
    taxonUrl: https://amphibiaweb.org/species/159
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 4.5
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [23, 28]
      night: [17, 22]
      baskingMax: 30
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [60, 35, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 30.25
      lon: -102.75
      label: West Texas, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
    notes:
      diet: It takes only small prey, such as fruit flies and 6 mm crickets.
      breeding: >-
        After a winter at 10–14 °C, warm rain triggers up to 2,000 eggs, laid singly or in short strands.
      health: Keep the surface dry over a damp lower layer.
  - id: anaxyrus-punctatus
    scientificName: Anaxyrus punctatus
    commonName: Red-spotted Toad
    aliases: [Bufo punctatus]
    keepingRank: 460
    taxonUrl: https://amphibiaweb.org/species/260
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 6
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [23, 28]
      night: [17, 22]
      baskingMax: 31
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [60, 40, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 31.75
      lon: -106.25
      label: El Paso, Texas, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
    notes:
      breeding: Winter at 10–14 °C. Unusually for a toad, it lays its eggs singly, typically about 1,500.
      health: It needs dry, firmly fixed rock crevices and one damp hide.
  - id: anaxyrus-quercicus
    scientificName: Anaxyrus quercicus
    commonName: Oak Toad
    aliases: [Bufo quercicus]
    keepingRank: 618
    taxonUrl: https://amphibiaweb.org/species/264
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.8
    lifespanYears: [2, 4]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 30
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 30, 30]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 31.75
      lon: -82.75
      label: Georgia, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
    notes:
      diet: "An ant specialist: feed fruit flies, springtails and pinhead crickets most mornings."
      breeding: After a winter at 12–15 °C, summer rain triggers 300–700 eggs in very short strands.
  - id: anaxyrus-terrestris
    scientificName: Anaxyrus terrestris
    commonName: Southern Toad
    aliases: [Bufo terrestris]
    keepingRank: 439
    taxonUrl: https://amphibiaweb.org/species/291
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 7.5
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 32.25
      lon: -83.75
      label: Georgia, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
    notes:
      breeding: Winter at 10–13 °C for two months. Females lay 2,500–4,000 eggs.
  - id: anaxyrus-woodhousii
    scientificName: Anaxyrus woodhousii
    commonName: Woodhouse's Toad
    aliases: [Rocky Mountain Toad, Bufo woodhousii]
    keepingRank: 619
    taxonUrl: https://amphibiaweb.org/species/314
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 10
    lifespanYears: [8, 13]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [21, 26]
      night: [16, 20]
      baskingMax: 29
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [75, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 38.25
      lon: -103.25
      label: Colorado, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
    notes:
      breeding: Winter at 5–8 °C for three months. Large females lay 10,000–28,000 eggs.
