genus: Ebenavia
family: Gekkonidae
species:
  - id: ebenavia-inunguis
    scientificName: Ebenavia inunguis
    commonName: Madagascar Clawless Gecko
    keepingRank: 745
    taxonUrl: https://reptile-database.reptarium.cz/Ebenavia/inunguis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 8
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [30, 30, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -18.75
      lon: 48.75
      label: Eastern Madagascar
      source: gard_1_1
    notes:
      diet: Needs fruit flies, springtails and hatchling crickets.
      breeding: Lays two tiny eggs under bark. Incubate at 24-26 °C.
