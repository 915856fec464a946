genus: Holcosus
family: Teiidae
species:
  - id: holcosus-festivus
    scientificName: Holcosus festivus
    commonName: Central American Whiptail
    aliases: [Tiger Ameiva, Middle American Ameiva, Ameiva festiva]
    keepingRank: 380
    taxonUrl: https://reptile-database.reptarium.cz/Holcosus/festivus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 33
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 39
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 10.25
      lon: -83.75
      label: Caribbean lowlands, Costa Rica
      source: gard_1_1
    notes:
      breeding: Females lay three or four clutches of 2-4 eggs.
