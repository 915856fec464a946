genus: Tropidophis
family: Tropidophiidae
species:
  - id: tropidophis-haetianus
    scientificName: Tropidophis haetianus
    commonName: Haitian Dwarf Boa
    aliases: [Hispaniolan Trope, Haitian Wood Snake]
    keepingRank: 863
    taxonUrl: https://reptile-database.reptarium.cz/Tropidophis/haetianus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 55
    lifespanYears: [10, 15]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [21, 23]
      baskingMax: 30
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 19.25
      lon: -71.75
      label: Central Plateau, Haiti
      source: gard_1_1
    notes:
      breeding: Litters number 4 to 9.
