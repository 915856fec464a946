genus: Oocatochus
family: Colubridae
text:
  diet: >-
    Feed small thawed whole fish free of thiaminase, such as young trout, together with pinky or fuzzy mice,
    scented with fish at first. Youngsters eat twice a week and adults weekly. Dust fillet with calcium, and
    avoid goldfish and minnows, which destroy vitamin B1. Feed cage mates separately.
  breeding: >-
    Fast adults for two weeks in the warm, then cool them at 6 to 10 °C for three to four months. They mate
    soon after warming. Unusually for a rat snake, the female bears live young, about three to four months
    later. Start the newborns on tiny fish or chopped pinky.
species:
  - id: oocatochus-rufodorsatus
    scientificName: Oocatochus rufodorsatus
    commonName: Red-backed Rat Snake
    aliases: [Frog-eating Rat Snake, Chinese Garter Snake, Elaphe rufodorsata]
    keepingRank: 645
    taxonUrl: https://reptile-database.reptarium.cz/Oocatochus/rufodorsatus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 70
    lifespanYears: [8, 12]
    reproductiveMode: live
    temperature:
      day: [21, 26]
      night: [16, 20]
      baskingMax: 30
      water: [20, 24]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 45, 45]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 40.75
      lon: 119.75
      label: Western Liaoning, China
      source: gard_1_1
    notes:
      breeding: Litters usually number 8 to 20.
      health: Needs a dry basking area as well as clean water, or skin blisters develop.
