genus: Hydrodynastes
family: Colubridae
text:
  diet: >-
    This active snake digests quickly and thrives on variety. Rotate thawed mice, small rats, chicks, quail,
    whole trout and farmed frog legs, every 5 days for youngsters and every 7 to 10 days for adults. Whole
    prey needs no supplement. Avoid goldfish and smelt, which destroy vitamin B1. The feeding response is
    fierce, so use long tongs.
species:
  - id: hydrodynastes-gigas
    scientificName: Hydrodynastes gigas
    commonName: False Water Cobra
    aliases: [Falsie, Brazilian Smooth Snake, Cyclagras gigas]
    keepingRank: 304
    taxonUrl: https://reptile-database.reptarium.cz/Hydrodynastes/gigas
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 210
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 68
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 33
      water: [24, 27]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [240, 100, 90]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -11.75
      lon: -55.75
      label: Mato Grosso, Brazil
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      breeding: >-
        Two months of nights near 19 °C are enough. Lays 12 to 30 eggs; feed the female before pairing.
      health: It fouls its pool often, so change the water promptly and keep the land dry.
