genus: Philodryas
family: Colubridae
species:
  - id: philodryas-baroni
    scientificName: Philodryas baroni
    commonName: Baron's Green Racer
    aliases: [Baron's Racer, Argentine Long-nosed Snake]
    keepingRank: 453
    taxonUrl: https://reptile-database.reptarium.cz/Philodryas/baroni
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 150
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 78
    temperature:
      day: [24, 29]
      night: [19, 23]
      baskingMax: 33
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [180, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -28.25
      lon: -64.25
      label: Santiago del Estero, Argentina
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      diet: It digests quickly, so give smaller meals every 7 to 10 days.
      breeding: Cool for two months at 15 to 18 °C. Lays 5 to 15 eggs.
