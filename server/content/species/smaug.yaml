genus: Smaug
family: Cordylidae
species:
  - id: smaug-giganteus
    scientificName: Smaug giganteus
    commonName: Sungazer
    aliases: [Giant Girdled Lizard, Cordylus giganteus, Ouvolk]
    keepingRank: 656
    taxonUrl: https://reptile-database.reptarium.cz/Smaug/giganteus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 36
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [22, 28]
      night: [13, 18]
      baskingMax: 40
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [200, 100, 70]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: -27.75
      lon: 27.25
      label: Free State, South Africa
      source: gard_1_1
    cautions:
      - Almost all animals offered as captive-bred were taken illegally from the wild.
    notes:
      breeding: >-
        Captive breeding is exceptionally rare. Wild females bear one or two young every two or three years,
        after a winter underground at about 10 °C.
      health: It lives in grassland burrows rather than rocks and needs a cool, slightly damp tunnel.
  - id: smaug-mossambicus
    scientificName: Smaug mossambicus
    commonName: Mozambique Girdled Lizard
    aliases: [Gorongosa Girdled Lizard, Cordylus mossambicus]
    keepingRank: 347
    taxonUrl: https://reptile-database.reptarium.cz/Smaug/mossambicus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 26
    lifespanYears: [15, 20]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 37
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: -18.75
      lon: 33.75
      label: Gorongosa, Mozambique
      source: gard_1_1
    notes:
      breeding: A litter holds about 2-6 young.
