genus: Homopholis
family: Gekkonidae
species:
  - id: homopholis-fasciata
    scientificName: Homopholis fasciata
    commonName: Banded Velvet Gecko
    aliases: [Striped Velvet Gecko]
    keepingRank: 462
    taxonUrl: https://reptile-database.reptarium.cz/Homopholis/fasciata
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 13
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 33
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 9.25
      lon: 48.25
      label: Northern Somalia
      source: gard_1_1
    notes:
      breeding: Lays two eggs under bark or in a tree hole. Incubate at 27-28 °C.
  - id: homopholis-wahlbergii
    scientificName: Homopholis wahlbergii
    commonName: Wahlberg's Velvet Gecko
    aliases: [Homopholis walbergii]
    keepingRank: 758
    taxonUrl: https://reptile-database.reptarium.cz/Homopholis/wahlbergii
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 20
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 33
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -24.75
      lon: 31.25
      label: Mpumalanga, South Africa
      source: gard_1_1
    notes:
      breeding: >-
        Lays two large eggs under bark or in a crevice; they can take four months or more at 26-28 °C.
