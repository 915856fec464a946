genus: Egernia
family: Scincidae
text:
  diet: >-
    These skinks are omnivores that eat more plants as they grow. Offer chopped dandelion, rocket, spring
    greens, squash and flowers three or four times a week, and crickets, roaches or locusts once or twice.
    Juveniles need insects most days. Dust with calcium at most meals and use a multivitamin every two weeks.
    Limit fruit, and provide fresh water.
  breeding: >-
    They form lasting pairs and family groups, and attack newcomers, so introduce animals carefully. Most
    mature at three to five years. A winter rest of two to three months, begun with an empty gut, leads to
    spring mating and live birth three to four months later. The young can usually stay with their parents;
    remove any that are chased.
  health: >-
    Provide tight, dry crevices in securely fixed rock or wood, and never pull a wedged skink out by its tail.
    Damp bedding causes skin infections, rich food causes obesity, and weak UVB leads to soft bones. See a
    reptile vet for bite wounds, swollen toes, crusted skin, tremors, wheezing or weight loss.
species:
  - id: egernia-cunninghami
    scientificName: Egernia cunninghami
    commonName: Cunningham's Skink
    aliases: [Cunningham's Spiny-tailed Skink]
    keepingRank: 562
    taxonUrl: https://reptile-database.reptarium.cz/Egernia/cunninghami
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 36
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [22, 28]
      night: [14, 19]
      baskingMax: 38
    humidity:
      percent: [40, 55]
    enclosure:
      sizeCm: [150, 60, 75]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -34.25
      lon: 148.75
      label: Southern Tablelands, New South Wales, Australia
      source: gard_1_1
    notes:
      diet: Adults are mainly herbivorous.
      breeding: Bears about two to eight young after a winter at 10-14 °C.
  - id: egernia-depressa
    scientificName: Egernia depressa
    commonName: Pygmy Spiny-tailed Skink
    aliases: [Southern Pygmy Spiny-tailed Skink]
    keepingRank: 730
    taxonUrl: https://reptile-database.reptarium.cz/Egernia/depressa
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 15
    lifespanYears: [15, 20]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [27, 33]
      night: [19, 23]
      baskingMax: 45
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -24.75
      lon: 122.25
      label: Interior Western Australia, Australia
      source: gard_1_1
    notes:
      breeding: Bears one to three large young, usually two, after a winter at about 16-20 °C.
  - id: egernia-hosmeri
    scientificName: Egernia hosmeri
    commonName: Hosmer's Skink
    aliases: [Hosmer's Spiny-tailed Skink]
    keepingRank: 867
    taxonUrl: https://reptile-database.reptarium.cz/Egernia/hosmeri
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 28
    lifespanYears: [15, 25]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [26, 32]
      night: [19, 23]
      baskingMax: 43
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -19.25
      lon: 141.75
      label: North-western Queensland, Australia
      source: gard_1_1
    notes:
      breeding: Bears one to four young, occasionally more, after a mild winter at about 18-20 °C.
  - id: egernia-stokesii
    scientificName: Egernia stokesii
    commonName: Gidgee Skink
    aliases: [Gidgee Spiny-tailed Skink, Stokes's Skink]
    keepingRank: 386
    taxonUrl: https://reptile-database.reptarium.cz/Egernia/stokesii
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 25
    lifespanYears: [15, 25]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [26, 32]
      night: [18, 22]
      baskingMax: 43
    humidity:
      percent: [25, 45]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -27.25
      lon: 138.25
      label: North-eastern South Australia, Australia
      source: gard_1_1
    notes:
      breeding: Bears about two to six young over several days, after a winter at about 15-18 °C.
  - id: egernia-striolata
    scientificName: Egernia striolata
    commonName: Tree Crevice Skink
    aliases: [Tree Skink]
    keepingRank: 817
    taxonUrl: https://reptile-database.reptarium.cz/Egernia/striolata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 20
    lifespanYears: [10, 15]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [24, 30]
      night: [17, 21]
      baskingMax: 38
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [90, 45, 75]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -28.25
      lon: 145.75
      label: South-western Queensland, Australia
      source: gard_1_1
    notes:
      diet: Insects should remain about two-thirds of this smaller species' diet.
      breeding: Bears two to six young after a winter at about 14-17 °C.
