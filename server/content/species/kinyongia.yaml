genus: Kinyongia
family: Chamaeleonidae
text:
  diet: >-
    Offer flies, small crickets, locusts and roach nymphs fed on fresh greens, daily to juveniles and every
    other day to adults. These upland chameleons are sensitive to excess vitamins: dust lightly with plain
    calcium, and use a multivitamin with D3 only once a month. Give long, fine mistings morning and evening
    and run a dripper over the foliage.
  health: >-
    Two-horned chameleons need cool, humid nights and moving air; constant warmth leads to dehydration and
    kidney disease. They are shy and must be housed alone in dense plants. Have imports tested for parasites.
    See a reptile vet promptly for sunken eyes, throat swelling, a damaged horn, daytime sleeping or a female
    that digs without laying.
species:
  - id: kinyongia-fischeri
    scientificName: Kinyongia fischeri
    commonName: Fischer's Chameleon
    aliases: [Nguru Two-horned Chameleon, Bradypodion fischeri]
    keepingRank: 287
    taxonUrl: https://reptile-database.reptarium.cz/Kinyongia/fischeri
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 35
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 305
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [15, 19]
      baskingMax: 29
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [75, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -6.05
      lon: 37.53
      label: Nguru Mountains, Tanzania
    notes:
      breeding: >-
        Lays about 10-25 eggs, which take around ten months at 19-22 °C. Most animals sold under this name
        belong to related species.
  - id: kinyongia-matschiei
    scientificName: Kinyongia matschiei
    commonName: Giant Fischer's Chameleon
    aliases: [Matschie's Two-horned Chameleon, East Usambara Two-horned Chameleon]
    keepingRank: 706
    taxonUrl: https://reptile-database.reptarium.cz/Kinyongia/matschiei
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 38
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 320
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [16, 20]
      baskingMax: 29
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -5.1
      lon: 38.63
      label: East Usambara Mountains, Tanzania
    notes:
      breeding: Lays 16-24 eggs, which take ten months or more at 19-22 °C.
  - id: kinyongia-multituberculata
    scientificName: Kinyongia multituberculata
    commonName: West Usambara Two-horned Chameleon
    aliases: [Standard Fischer's Chameleon]
    keepingRank: 537
    taxonUrl: https://reptile-database.reptarium.cz/Kinyongia/multituberculata
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 30
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 305
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [14, 18]
      baskingMax: 29
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -4.78
      lon: 38.3
      label: West Usambara Mountains, Tanzania
    notes:
      breeding: Lays about 10-20 eggs, which take around ten months at 19-22 °C.
  - id: kinyongia-tavetana
    scientificName: Kinyongia tavetana
    commonName: Kilimanjaro Two-horned Chameleon
    aliases: [Dwarf Fischer's Chameleon, Bradypodion tavetanum]
    keepingRank: 316
    taxonUrl: https://reptile-database.reptarium.cz/Kinyongia/tavetana
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 22
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 265
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [15, 19]
      baskingMax: 29
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -3.27
      lon: 37.52
      label: Mount Kilimanjaro, Tanzania
    notes:
      breeding: Usually lays 6-15 eggs, which take about nine months at 20-22 °C.
  - id: kinyongia-vosseleri
    scientificName: Kinyongia vosseleri
    commonName: Vosseler's Two-horned Chameleon
    aliases: [Usambara Blade-horned Chameleon]
    keepingRank: 650
    taxonUrl: https://reptile-database.reptarium.cz/Kinyongia/vosseleri
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 27
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 305
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [16, 19]
      baskingMax: 28
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -5.1
      lon: 38.63
      label: East Usambara Mountains, Tanzania
    notes:
      breeding: Lays about 12 eggs, which take around ten months at 19-22 °C.
