genus: Cylindrophis
family: Cylindrophiidae
species:
  - id: cylindrophis-ruffus
    scientificName: Cylindrophis ruffus
    commonName: Red-tailed Pipe Snake
    aliases: [Red Cylinder Snake, Common Pipe Snake]
    keepingRank: 831
    taxonUrl: https://reptile-database.reptarium.cz/Cylindrophis/ruffus
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 70
    lifespanYears: [6, 12]
    reproductiveMode: live
    temperature:
      day: [24, 28]
      night: [22, 25]
      baskingMax: 30
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 12.75
      lon: 103.25
      label: Western Cambodia
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Litters number 5 to 13.
