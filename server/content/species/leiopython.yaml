genus: Leiopython
family: Pythonidae
species:
  - id: leiopython-albertisii
    scientificName: Leiopython albertisii
    commonName: Northern White-lipped Python
    aliases: [D'Albertis Python, White-lipped Python, Bothrochilus albertisii]
    keepingRank: 116
    taxonUrl: https://reptile-database.reptarium.cz/Leiopython/albertisii
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 180
    lifespanYears: [18, 25]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 32
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [180, 90, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.25
      lon: 141.75
      label: Sandaun Province, Papua New Guinea
      source: gard_1_1
    cautions:
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    text:
      diet: >-
        Feed thawed rodents on long tongs after dark. Hatchlings take fuzzy mice weekly, and adults a small or
        medium rat every two weeks, with an occasional chick or quail. Whole prey needs no supplement. This
        python digests quickly and should remain slender. It sometimes brings up a pellet of fur, which is
        normal, unlike regurgitating a meal. Change the water daily, as it drinks often and dehydrates easily.
      breeding: >-
        Pair settled adults of at least four years. Lower nights to about 22 °C for two months, then mist
        heavily to imitate the rains. Watch introductions, because incompatible snakes bite. The female lays 8
        to 15 eggs in a secluded box of damp moss and guards them. Incubate at 31 °C in very humid air for 58
        to 68 days. Rear the snappy hatchlings singly on damp substrate.
      health: >-
        The thin skin loses water fast, so dry air soon causes wrinkling, failed sheds and eventually kidney
        damage. Provide a damp hide and soaking bowl, with enough ventilation to prevent blisters. Imports
        commonly arrive dehydrated and carrying ticks and worms: arrange a faecal test. Give dense cover to
        stop strikes at the glass. Wheezing, swollen gums, regurgitated meals or steady weight loss all need a
        reptile vet.
