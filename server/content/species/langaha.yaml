genus: Langaha
family: Pseudoxyrhophiidae
text:
  diet: >-
    This ambush hunter eats small lizards and almost never accepts mice. Keep it only with a lawful, steady
    supply of captive-bred geckos or anoles, offering one every 5 to 7 days among thin branches. Whole prey
    needs no supplement. Mist morning and evening, because it drinks droplets from twigs and its own skin.
species:
  - id: langaha-madagascariensis
    scientificName: Langaha madagascariensis
    commonName: Malagasy Leaf-nosed Snake
    aliases: [Madagascar Leaf-nosed Snake, Langaha nasuta]
    keepingRank: 419
    taxonUrl: https://reptile-database.reptarium.cz/Langaha/madagascariensis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 90
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [100, 50, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -15.25
      lon: 48.25
      label: North-western Madagascar
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: Lays 5 to 10 eggs; hatchlings need newly hatched geckos.
