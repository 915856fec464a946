genus: Odorrana
family: Ranidae
species:
  - id: odorrana-livida
    scientificName: Odorrana livida
    commonName: Green Cascade Frog
    aliases: [Tenasserim Odorous Frog, Rana livida]
    keepingRank: 804
    taxonUrl: https://amphibiaweb.org/species/5079
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 9
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [20, 24]
      night: [17, 21]
      baskingMax: null
      water: [18, 22]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [90, 45, 60]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 16.25
      lon: 98.25
      label: Dawna Range, Myanmar
      source: iucn_amphibians_2017
    cautions:
      - "Its strong-smelling skin secretion can kill other frogs: house and transport it alone."
    notes:
      breeding: Rarely bred; 600–3,000 pale eggs are fixed under stones in flowing water.
      health: >-
        A hill-stream frog that needs cool, moving water and air below 26 °C. Traded frogs are usually close
        relatives.
