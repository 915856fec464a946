genus: Boiga
family: Colubridae
text:
  diet: >-
    Offer thawed mice, small rats or chicks on long tongs after dark, at perch height. Young snakes eat weekly
    and adults every 10 to 14 days; keep meals modest. Whole prey needs no supplement. Hatchlings and imports
    often want prey scented with lizard, frog or chick. Mist in the evening and provide a raised water bowl.
  breeding: >-
    Pair well-fed adults of similar size, aged three years or more, when misting increases after six to eight
    drier weeks. Supervise them, because cat snakes may eat each other. The female lays in a dark box of damp
    moss. Incubate at 26 to 28 °C for three to four months. Hatchlings often need experienced help to start
    feeding.
  health: >-
    Imports are often dehydrated and carry worms, so arrange a faecal test and long quarantine. Provide dark,
    raised hides to reduce strikes at glass, which cause mouth rot. Dry air spoils sheds and stagnant air
    causes lung infection. See a vet for wheezing, swollen gums, skin lumps or weight loss, and warn them that
    the snake is rear-fanged.
species:
  - id: boiga-cynodon
    scientificName: Boiga cynodon
    commonName: Dog-toothed Cat Snake
    keepingRank: 465
    taxonUrl: https://reptile-database.reptarium.cz/Boiga/cynodon
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 210
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 105
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 31
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [210, 75, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - "Some countries and states ban it or require a licence: check before buying."
    notes:
      diet: A bird specialist that prefers chicks and quail.
      breeding: Lays 6 to 12 eggs.
  - id: boiga-dendrophila
    scientificName: Boiga dendrophila
    commonName: Mangrove Snake
    aliases: [Gold-ringed Cat Snake, Mangrove Cat Snake]
    keepingRank: 222
    taxonUrl: https://reptile-database.reptarium.cz/Boiga/dendrophila
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 190
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 100
    temperature:
      day: [25, 29]
      night: [23, 25]
      baskingMax: 31
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [200, 75, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - "Some countries and states ban it or require a licence: check before buying."
    notes:
      breeding: Lays 4 to 15 eggs.
      health: Provide a tub large enough for soaking.
  - id: boiga-drapiezii
    scientificName: Boiga drapiezii
    commonName: White-spotted Cat Snake
    aliases: [Drapiez's Cat Snake]
    keepingRank: 662
    taxonUrl: https://reptile-database.reptarium.cz/Boiga/drapiezii
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 160
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 100
    temperature:
      day: [24, 28]
      night: [22, 24]
      baskingMax: 30
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [160, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
      - "Some countries and states ban it or require a licence: check before buying."
    notes:
      diet: A very slender lizard eater that may never accept mice.
      breeding: Lays about 4 to 10 eggs.
  - id: boiga-irregularis
    scientificName: Boiga irregularis
    commonName: Brown Tree Snake
    aliases: [Night Tiger, Brown Cat Snake]
    keepingRank: 841
    taxonUrl: https://reptile-database.reptarium.cz/Boiga/irregularis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 160
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 95
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [180, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -18.25
      lon: 140.75
      label: Gulf Country, Queensland, Australia
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - Bites have made infants seriously ill, so keep it away from children.
      - A destructive invasive species whose import is banned in the United States and elsewhere.
    notes:
      breeding: Lays 3 to 12 eggs.
  - id: boiga-nigriceps
    scientificName: Boiga nigriceps
    commonName: Black-headed Cat Snake
    aliases: [Red Cat Snake]
    keepingRank: 607
    taxonUrl: https://reptile-database.reptarium.cz/Boiga/nigriceps
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 155
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 100
    temperature:
      day: [24, 28]
      night: [22, 24]
      baskingMax: 30
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [160, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - "Some countries and states ban it or require a licence: check before buying."
    notes:
      breeding: Lays 3 to 7 eggs.
