genus: Drymarchon
family: Colubridae
text:
  diet: >-
    These snakes do not constrict and cannot stretch their jaws far, so give several modest items rather than
    one large one. Rotate thawed mice, small rats, chicks, quail and whole trout, every 5 days for young
    snakes and every 7 to 10 days for adults. Whole prey needs no supplement. Hatchlings may want fish scent.
    Use long tongs.
  breeding: >-
    They mate in autumn and winter as nights cool, without full hibernation. Use well-fed adults of about four
    years and supervise closely, as either may injure or eat the other. The female lays large, rough-shelled
    eggs in spring. Incubate them cool, at 24 to 26 °C, for about 90 to 115 days; higher temperatures cause
    deformities.
  health: >-
    Air held above 30 °C can be fatal, and they dehydrate quickly, so provide a cool, humid hide and plenty of
    clean water. Frequent wet droppings mean cleaning every few days to prevent skin infection. Females are
    prone to egg binding. See a vet for straining, skin sores, wheezing, regurgitation or a swelling over the
    heart.
species:
  - id: drymarchon-corais
    scientificName: Drymarchon corais
    commonName: Yellow-tailed Cribo
    aliases: [Yellowtail Cribo, Cribo]
    keepingRank: 342
    taxonUrl: https://reptile-database.reptarium.cz/Drymarchon/corais
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 230
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 100
    temperature:
      day: [24, 28]
      night: [22, 24]
      baskingMax: 31
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [240, 100, 100]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -3.75
      lon: -63.25
      label: Amazonas, Brazil
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Lower nights only to about 20 °C. Lays 6 to 15 eggs.
  - id: drymarchon-couperi
    scientificName: Drymarchon couperi
    commonName: Eastern Indigo Snake
    aliases: [Indigo Snake, Drymarchon corais couperi]
    keepingRank: 799
    taxonUrl: https://reptile-database.reptarium.cz/Drymarchon/couperi
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 200
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 100
    temperature:
      day: [22, 27]
      night: [19, 22]
      baskingMax: 30
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [240, 90, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 30.25
      lon: -83.25
      label: Northern Florida, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
      - >-
        Protected under the US Endangered Species Act: interstate sale needs a permit, and some states
        restrict keeping.
    notes:
      breeding: Lower winter nights to 13 to 16 °C. Lays 5 to 12 eggs.
  - id: drymarchon-melanurus
    scientificName: Drymarchon melanurus
    commonName: Black-tailed Cribo
    aliases: [Blacktail Cribo, Texas Indigo Snake, Unicolor Cribo]
    keepingRank: 754
    taxonUrl: https://reptile-database.reptarium.cz/Drymarchon/melanurus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 210
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 100
    temperature:
      day: [23, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [240, 90, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 21.25
      lon: -97.75
      label: Northern Veracruz, Mexico
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Lower winter nights to about 18 °C. Lays 6 to 15 eggs.
