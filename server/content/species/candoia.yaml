genus: Candoia
family: Boidae
text:
  diet: >-
    Wild Pacific boas eat lizards and frogs, so buy one that already takes thawed mice. Reluctant feeders may
    accept prey scented with lizard or frog, offered on tongs after dark. Their metabolism is very slow: feed
    young every 10 to 14 days and adults a modest meal every 3 to 4 weeks. Whole prey needs no supplement.
  breeding: >-
    Males are much smaller than females and have obvious spurs. Lower nights to about 22 °C for six to eight
    weeks, then mist heavily and introduce one or more males. Pregnancy lasts seven to nine months, and
    females should breed only every second or third year. Rear the tiny young singly; most need scented food
    at first.
  health: >-
    Most are wild-caught and arrive dehydrated, with worms or mites, so quarantine them and have faeces
    tested. They need a bowl big enough to soak in and a dry place to rest. Overheating and large meals cause
    regurgitation. See a vet for wheezing, skin blisters, swollen gums or steady weight loss.
species:
  - id: candoia-aspera
    scientificName: Candoia aspera
    commonName: Viper Boa
    aliases: [New Guinea Ground Boa]
    keepingRank: 229
    taxonUrl: https://reptile-database.reptarium.cz/Candoia/aspera
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 70
    lifespanYears: [12, 20]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 28]
      night: [23, 25]
      baskingMax: 30
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -3.75
      lon: 140.25
      label: Northern Papua, Indonesia
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Litters usually number 5 to 20.
  - id: candoia-bibroni
    scientificName: Candoia bibroni
    commonName: Solomon Island Tree Boa
    aliases: [Pacific Tree Boa, Fiji Boa]
    keepingRank: 723
    taxonUrl: https://reptile-database.reptarium.cz/Candoia/bibroni
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 130
    lifespanYears: [15, 20]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 28]
      night: [22, 24]
      baskingMax: 31
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [150, 60, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -10.75
      lon: 162.25
      label: Makira, Solomon Islands
      source: gard_1_1
    notes:
      diet: Adults often like chicks and quail.
      breeding: Litters usually number 5 to 25.
  - id: candoia-carinata
    scientificName: Candoia carinata
    commonName: Pacific Ground Boa
    aliases: [Indonesian Tree Boa, New Guinea Tree Boa]
    keepingRank: 225
    taxonUrl: https://reptile-database.reptarium.cz/Candoia/carinata
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 65
    lifespanYears: [12, 18]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 28]
      night: [23, 25]
      baskingMax: 30
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [75, 45, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.75
      lon: 139.75
      label: Northern Papua, Indonesia
      source: gard_1_1
    notes:
      breeding: Litters number about 5 to 30, and the newborns are too small for a whole pinky mouse.
