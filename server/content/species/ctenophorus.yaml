genus: Ctenophorus
family: Agamidae
species:
  - id: ctenophorus-nuchalis
    scientificName: Ctenophorus nuchalis
    commonName: Central Netted Dragon
    aliases: [Central Netted Ground-dragon]
    keepingRank: 644
    taxonUrl: https://reptile-database.reptarium.cz/Ctenophorus/nuchalis
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 25
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: III
    temperature:
      day: [27, 33]
      night: [18, 22]
      baskingMax: 45
    humidity:
      percent: [20, 40]
    enclosure:
      sizeCm: [100, 50, 50]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: -25.25
      lon: 131.25
      label: South-western Northern Territory, Australia
      source: gard_1_1
    notes:
      diet: Offer finely chopped greens and flowers about three times a week too.
      breeding: Lays two to six eggs several times a season. Incubate at 29-30 °C.
      health: Needs intense light and sand deep enough for a burrow.
