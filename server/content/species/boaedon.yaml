genus: Boaedon
family: Lamprophiidae
species:
  - id: boaedon-capensis
    scientificName: Boaedon capensis
    commonName: Cape House Snake
    aliases: [Common House Snake, Lamprophis capensis]
    keepingRank: 713
    taxonUrl: https://reptile-database.reptarium.cz/Boaedon/capensis
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 95
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 68
    temperature:
      day: [23, 28]
      night: [19, 23]
      baskingMax: 32
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [120, 50, 50]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -22.75
      lon: 25.25
      label: Eastern Botswana
      source: gard_1_1
    notes:
      breeding: Lays 8 to 16 eggs, often several times a year.
  - id: boaedon-fuliginosus
    scientificName: Boaedon fuliginosus
    commonName: African House Snake
    aliases: [Brown House Snake, Black House Snake, Lamprophis fuliginosus]
    keepingRank: 71
    taxonUrl: https://reptile-database.reptarium.cz/Boaedon/fuliginosus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 90
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 66
    temperature:
      day: [24, 28]
      night: [20, 24]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 20 to 24 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [45, 65]
      derived: >-
        For this species, Austria's 2004 regulation gives 50 to 80%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [100, 50, 50]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 3.25
      lon: 17.75
      label: Northern Republic of the Congo
      source: gard_1_1
    text:
      diet: >-
        Hatchlings are tiny and need the smallest thawed pinky mice, or parts of one, every five days. Adult
        females take one adult mouse every 10 to 14 days, while the much smaller males manage on a fuzzy or
        hopper. Offer food on tongs after dark; whole prey needs no supplement. They will swallow oversized
        meals and grow fat, so keep portions moderate, increasing them only for a female that has just laid.
      breeding: >-
        House snakes breed all year without cooling, so keep the sexes apart except for planned pairings. Wait
        until the female is two years old and well grown. She lays 6 to 14 eggs in damp moss about two months
        after mating, and can produce further clutches from stored sperm. Aim for no more than two or three a
        year. The eggs hatch in 60 to 75 days at 27 to 28 °C.
      health: >-
        The chief risk is exhaustion in females that lay clutch after clutch, leading to weight loss, low
        calcium and retained eggs. A weak or straining female needs a vet promptly. Otherwise watch for
        obesity, mites and retained shed, and provide dry bedding with a humid hide. Imported snakes need a
        faecal test. Wheezing or repeated regurgitation needs treatment. Hatchlings can escape through
        ventilation slots and dry out quickly.
  - id: boaedon-lineatus
    scientificName: Boaedon lineatus
    commonName: Striped House Snake
    aliases: [Lamprophis lineatus]
    keepingRank: 428
    taxonUrl: https://reptile-database.reptarium.cz/Boaedon/lineatus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 80
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 66
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 5.25
      lon: 12.75
      label: Central Cameroon
      source: gard_1_1
    notes:
      breeding: Lays about 5 to 12 eggs a clutch.
  - id: boaedon-maculatus
    scientificName: Boaedon maculatus
    commonName: Dotted House Snake
    aliases: [Somali House Snake, Lamprophis maculatus]
    keepingRank: 805
    taxonUrl: https://reptile-database.reptarium.cz/Boaedon/maculatus
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 60
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 33
    humidity:
      percent: [35, 50]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 7.75
      lon: 45.25
      label: Somali Region, Ethiopia
      source: gard_1_1
    notes:
      diet: Adults need only fuzzy or hopper mice.
      breeding: Little is recorded; expect small clutches of about 3 to 8 eggs.
