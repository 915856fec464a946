genus: Pseudaspis
family: Pseudaspididae
species:
  - id: pseudaspis-cana
    scientificName: Pseudaspis cana
    commonName: Mole Snake
    keepingRank: 796
    taxonUrl: https://reptile-database.reptarium.cz/Pseudaspis/cana
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 140
    lifespanYears: [15, 20]
    reproductiveMode: live
    temperature:
      day: [23, 29]
      night: [17, 21]
      baskingMax: 34
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [180, 75, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -19.75
      lon: 24.75
      label: Northern Botswana
      source: gard_1_1
    cautions:
      - Not venomous, but its slashing bite can need stitches.
    notes:
      breeding: Litters usually number 25 to 50.
