genus: Dinodon
family: Colubridae
species:
  - id: dinodon-rufozonatus
    scientificName: Dinodon rufozonatus
    commonName: Red-banded Snake
    aliases: [Lycodon rufozonatus, Dinodon rufozonatum]
    keepingRank: 849
    taxonUrl: https://reptile-database.reptarium.cz/Dinodon/rufozonatus
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 100
    lifespanYears: [10, 14]
    reproductiveMode: eggs
    incubationDays: 48
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 29
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 50, 50]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 34.75
      lon: 117.25
      label: Southern Shandong and northern Jiangsu, China
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      diet: Imports may need mice scented with fish or frog.
      breeding: Cool for three months at 10 to 13 °C. Lays 5 to 15 eggs.
