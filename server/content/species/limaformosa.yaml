genus: Limaformosa
family: Lamprophiidae
species:
  - id: limaformosa-capensis
    scientificName: Limaformosa capensis
    commonName: Cape File Snake
    aliases: [Common File Snake, Mehelya capensis, Gonionotophis capensis]
    keepingRank: 638
    taxonUrl: https://reptile-database.reptarium.cz/Limaformosa/capensis
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 125
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 95
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: 31
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -7.25
      lon: 26.25
      label: South-eastern Democratic Republic of the Congo
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      diet: Eats snakes and toads in the wild, so mice may need scenting with shed skin.
      breeding: Lays 5 to 13 eggs; supervise every pairing.
      health: A ridged spine and triangular body are normal, so judge condition by weight.
