genus: Teius
family: Teiidae
species:
  - id: teius-teyou
    scientificName: Teius teyou
    commonName: Four-toed Tegu
    aliases: [Four-toed Whiptail]
    keepingRank: 851
    taxonUrl: https://reptile-database.reptarium.cz/Teius/teyou
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 40
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    temperature:
      day: [26, 32]
      night: [19, 23]
      baskingMax: 45
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [150, 60, 50]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: -25.25
      lon: -62.25
      label: Gran Chaco, Argentina
      source: gard_1_1
    notes:
      breeding: Clutches of about 3-7 eggs follow three months buried at 14-18 °C.
