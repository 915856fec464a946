genus: Ahaetulla
family: Colubridae
text:
  diet: >-
    Vine snakes hunt moving lizards and frogs by sight and seldom accept mice. Keep one only with a lawful,
    reliable supply of captive-bred feeder geckos, offering one or two every 5 to 7 days. Some learn to take
    thawed lizards or scented pinkies from tongs. Whole prey needs no supplement. Mist twice daily, since they
    drink droplets rather than from bowls.
  breeding: >-
    Breeding is rare, and most litters come from imported females. Keep a settled pair in a tall, planted
    enclosure and increase misting after a drier spell. Live young are born after roughly five to six months.
    Rear them singly with frequent spraying; they need hatchling geckos or tiny frogs from the start.
  health: >-
    Imports commonly die of dehydration, stress and parasites. Arrange an early faecal test, provide dense,
    fine branches with moving air, and handle as little as possible. The pointed snout is easily damaged on
    glass. Sunken eyes, folded skin, gaping with mucus or lying on the floor need a vet promptly.
species:
  - id: ahaetulla-nasuta
    scientificName: Ahaetulla nasuta
    commonName: Long-nosed Vine Snake
    aliases: [Long-nosed Whip Snake, Sri Lankan Green Vine Snake]
    keepingRank: 525
    taxonUrl: https://reptile-database.reptarium.cz/Ahaetulla/nasuta
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 130
    lifespanYears: [6, 12]
    reproductiveMode: live
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [135, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 6.75
      lon: 80.3
      label: South-western Sri Lanka
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: Litters usually number 3 to 15.
  - id: ahaetulla-prasina
    scientificName: Ahaetulla prasina
    commonName: Asian Vine Snake
    aliases: [Oriental Whip Snake, Jade Vine Snake]
    keepingRank: 243
    taxonUrl: https://reptile-database.reptarium.cz/Ahaetulla/prasina
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 150
    lifespanYears: [8, 12]
    reproductiveMode: live
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 32
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [150, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 18.75
      lon: 100.25
      label: Northern Thailand
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: Bears 4 to 10 young.
