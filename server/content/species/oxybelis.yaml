genus: Oxybelis
family: Colubridae
text:
  diet: >-
    This sight hunter takes lizards and birds in the wild. Many adults accept thawed mice or small chicks
    moved on long tongs among the branches, while youngsters usually need captive-bred lizards. Feed one
    modest item every 7 days; whole prey needs no supplement. Mist morning and evening, as it seldom drinks
    from a bowl.
species:
  - id: oxybelis-fulgidus
    scientificName: Oxybelis fulgidus
    commonName: Green Vine Snake
    aliases: [Flatbread Snake]
    keepingRank: 797
    taxonUrl: https://reptile-database.reptarium.cz/Oxybelis/fulgidus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 175
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 92
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 32
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [180, 75, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -1.75
      lon: -65.75
      label: North-western Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      breeding: Heavier misting after a dry spell, not cooling, prompts mating. Lays 5 to 12 eggs.
      health: The long snout is easily injured on glass, and imports are often dehydrated.
