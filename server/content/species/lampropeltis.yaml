genus: Lampropeltis
family: Colubridae
text:
  diet: >-
    Feed thawed mice about as wide as the body, using tongs. Hatchlings take a pinky every 5 to 7 days and
    adults one or two mice every 10 to 14 days, with an occasional chick or quail egg for larger snakes. Whole
    prey needs no supplement. Kingsnakes and milk snakes eat other snakes, so always house and feed them
    separately.
  breeding: >-
    Breed from about three years old. Fast the adults for two to three weeks in the warm, then cool them for
    about three months at 10 to 14 °C, unless noted below, with water available. Pair well-fed snakes under
    supervision after the female's spring shed. She lays in damp moss four to six weeks later. Incubate at 26
    to 28 °C and separate the hatchlings at once.
  health: >-
    Obesity, mites and retained skin on the tail tip are the usual problems; provide a humid hide and
    otherwise dry bedding. Repeated regurgitation with weight loss or a mid-body swelling may be
    cryptosporidiosis, which calls for isolation and testing. See a vet promptly for wheezing, swollen gums,
    blistered belly scales or a female that strains without laying.
species:
  - id: lampropeltis-abnorma
    scientificName: Lampropeltis abnorma
    commonName: Honduran Milk Snake
    aliases: [Guatemalan Milk Snake, Lampropeltis triangulum hondurensis]
    keepingRank: 263
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/abnorma
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 145
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 66
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: 31
    humidity:
      percent: [55, 70]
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
      lat: 15.75
      lon: -89.75
      label: Central Guatemala
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Needs only eight to ten weeks at 15 to 18 °C. Lays 5 to 14 large eggs.
  - id: lampropeltis-alterna
    scientificName: Lampropeltis alterna
    commonName: Grey-banded Kingsnake
    aliases: [Gray-banded Kingsnake, Blair's Kingsnake]
    keepingRank: 198
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/alterna
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 90
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 20 to 26 °C at night and a hot
        spot of up to 32 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 28.75
      lon: -102.75
      label: Northern Coahuila, Mexico
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      diet: Hatchlings often insist on lizard-scented prey; buy an established feeder.
      breeding: Lays 4 to 12 eggs.
  - id: lampropeltis-annulata
    scientificName: Lampropeltis annulata
    commonName: Mexican Milk Snake
    aliases: [Lampropeltis triangulum annulata]
    keepingRank: 570
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/annulata
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 75
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [24, 29]
      night: [20, 23]
      baskingMax: 32
    humidity:
      percent: [40, 55]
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
      lat: 28.75
      lon: -99.25
      label: South Texas, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Lays 4 to 10 eggs after a winter at 13 to 15 °C.
  - id: lampropeltis-californiae
    scientificName: Lampropeltis californiae
    commonName: California Kingsnake
    aliases: [Cali King, Mexican Black Kingsnake, MBK, Lampropeltis getula californiae, Lampropeltis getula nigrita]
    keepingRank: 73
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/californiae
    habitat: desert
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 115
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 18 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 35.25
      lon: -115.25
      label: Mojave Desert, California, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
      - >-
        The EU lists the common kingsnake, Lampropeltis getula in its broad sense, as invasive and bans its
        sale, breeding and new keeping: check the rules before buying or pairing.
    text:
      diet: >-
        Hatchlings take a thawed pinky mouse every 5 to 7 days, and adults one large mouse every 10 to 14
        days. Add an occasional chick or quail egg; supplements are unnecessary. This kingsnake will try to
        eat almost anything, including fingers that smell of rodents or other reptiles, so wash first and use
        tongs. It begs even when overweight, and should be kept firm, with no skin showing between the scales.
      breeding: >-
        Use adults of about three years and similar size. After a two-week fast in the warm, cool them at 10
        to 14 °C for ten to twelve weeks. Feed the female well, pair after her first spring shed, and stay to
        watch because either snake may eat the other. She lays 5 to 12 eggs about six weeks later. They hatch
        in 50 to 65 days at 27 to 28 °C; separate the young immediately.
      health: >-
        Obesity produces fat lumps near the tail and liver disease. Wet bedding causes belly blisters, so keep
        it dry and supply one humid hide for shedding. An overheated or over-excited kingsnake may bite and
        swallow its own tail: cool it gently and call a vet. Repeated regurgitation needs testing for
        cryptosporidiosis, and wheezing or swollen gums need prompt treatment. Check doors and vents, as this
        is a determined escaper.
  - id: lampropeltis-calligaster
    scientificName: Lampropeltis calligaster
    commonName: Prairie Kingsnake
    aliases: [Yellow-bellied Kingsnake]
    keepingRank: 281
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/calligaster
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 100
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [24, 28]
      night: [18, 22]
      baskingMax: 31
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 18 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [120, 60, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 35.25
      lon: -90.75
      label: Eastern Arkansas, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Lays 6 to 15 eggs.
      health: It spends much of its time underground and needs deep, loose substrate.
  - id: lampropeltis-elapsoides
    scientificName: Lampropeltis elapsoides
    commonName: Scarlet Kingsnake
    aliases: [Scarlet Milk Snake, Lampropeltis triangulum elapsoides]
    keepingRank: 611
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/elapsoides
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 45
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 56
    temperature:
      day: [23, 27]
      night: [19, 22]
      baskingMax: 30
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 40, 40]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 32.75
      lon: -84.25
      label: Central Georgia, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      diet: >-
        A skink specialist. Adults take pinky or fuzzy mice weekly, often only if scented; hatchlings are too
        small for a whole pinky.
      breeding: Lays 2 to 8 slender eggs.
  - id: lampropeltis-getula
    scientificName: Lampropeltis getula
    commonName: Eastern Kingsnake
    aliases: [Common Kingsnake, Chain Kingsnake, Florida Kingsnake, Brooks' Kingsnake, Lampropeltis getulus]
    keepingRank: 11
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/getula
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 135
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [24, 28]
      night: [18, 22]
      baskingMax: 32
      derived: >-
        For the subspecies getula, Austria's 2004 regulation gives 24 to 28 °C by day, 18 to 22 °C at night
        and a hot spot of up to 35 °C. Figures here that differ or are added are estimates of current
        practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
      derived: >-
        For the subspecies getula, Austria's 2004 regulation gives 60 to 90%. The drier range here is an
        estimate of current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 33.75
      lon: -80.75
      label: South Carolina, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
      - >-
        The EU lists the common kingsnake, Lampropeltis getula in its broad sense, as invasive and bans its
        sale, breeding and new keeping: check the rules before buying or pairing.
    text:
      diet: >-
        Wild adults eat snakes, rodents and turtle eggs. In captivity, give hatchlings a thawed pinky mouse
        every 5 to 7 days and adults two mice or a weaned rat every 10 to 14 days, varied with chicks and
        quail eggs. Whole prey needs no supplement. Several small items are digested better than one large
        one. Use tongs and wash your hands after touching other reptiles, as the feeding response is very
        strong.
      breeding: >-
        Cool healthy adults of three years or more at 10 to 13 °C for about three months, after a fast of two
        to three weeks; Florida animals need only two months near 15 °C. Pair fed snakes of equal size under
        supervision. The male normally grips the female's neck, but separate them if either coils to
        constrict. Clutches of 6 to 20 eggs hatch in 55 to 65 days at 27 to 28 °C.
      health: >-
        This kingsnake needs more moisture than its desert relatives and sheds badly in dry air, but sodden
        bedding causes blisters. Overfed adults become obese and may retain eggs. Wild-caught animals can
        carry worms and snake fungal disease, which shows as facial crusts or lumps. See a vet for those
        signs, for wheezing, or for repeated regurgitation, and quarantine any new snake for three months.
  - id: lampropeltis-holbrooki
    scientificName: Lampropeltis holbrooki
    commonName: Speckled Kingsnake
    aliases: [Salt-and-pepper Kingsnake, Lampropeltis getula holbrooki]
    keepingRank: 600
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/holbrooki
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 110
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 31
    humidity:
      percent: [50, 65]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 34.25
      lon: -96.75
      label: Southern Oklahoma, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
      - >-
        The EU lists the common kingsnake, Lampropeltis getula in its broad sense, as invasive and bans its
        sale, breeding and new keeping: check the rules before buying or pairing.
    notes:
      breeding: Lays 6 to 16 eggs; the small hatchlings may need scented pinkies.
  - id: lampropeltis-mexicana
    scientificName: Lampropeltis mexicana
    commonName: Mexican Kingsnake
    aliases:
      [
        San Luis Potosi Kingsnake,
        Mex Mex,
        Variable Kingsnake,
        Thayer's Kingsnake,
        Lampropeltis mexicana thayeri
      ]
    keepingRank: 150
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/mexicana
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 80
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 31
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 20 to 26 °C at night and a hot
        spot of up to 32 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 60]
      derived: >-
        For this species, Austria's 2004 regulation gives 50 to 70%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 23.25
      lon: -101.75
      label: Central Mexican Plateau, Mexico
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    text:
      diet: >-
        Adults take one small or medium thawed mouse every 10 to 14 days, and hatchlings a newborn pinky every
        5 to 7 days. The young naturally hunt lizards, so some need a washed or lizard-scented pinky left with
        them overnight in a small hide; buy one that is already feeding. Keep meals modest for the narrow
        head. No supplement is needed. Appetite often fades in autumn as the days shorten.
      breeding: >-
        This upland snake needs a real winter to be fertile. Fast adults of three years or more for two to
        three weeks, then keep them at 10 to 13 °C for three months with water. Pair after the female's spring
        shed, under supervision. She lays 4 to 10 eggs in damp moss about a month after mating. Incubate at 26
        to 28 °C for 58 to 70 days and rear the hatchlings singly.
      health: >-
        Constant heat causes restlessness, weight loss and infertility, so keep a properly cool end and let
        nights drop. Use dry bedding, tight rock crevices and one humid hide to prevent both scale rot and
        retained shed. Large meals may be regurgitated. See a vet if this happens twice, or for wheezing,
        swollen gums, retained eggs, or a hatchling that loses weight while refusing food for several weeks.
  - id: lampropeltis-micropholis
    scientificName: Lampropeltis micropholis
    commonName: Ecuadorian Milk Snake
    aliases: [Andean Milk Snake, Black Milk Snake, Lampropeltis triangulum andesiana, Lampropeltis triangulum gaigeae]
    keepingRank: 500
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/micropholis
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 155
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [21, 26]
      night: [18, 21]
      baskingMax: 29
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [180, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 6.25
      lon: -76.75
      label: North-western Colombia
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Cool only to 15 to 18 °C. Lays 5 to 12 large eggs, best incubated at 25 to 26 °C.
      health: >-
        These figures suit the highland Andean and black forms usually kept, which overheat and fatten easily.
        Lowland animals need about 3 °C more.
  - id: lampropeltis-polyzona
    scientificName: Lampropeltis polyzona
    commonName: Nelson's Milk Snake
    aliases:
      [
        Sinaloan Milk Snake,
        Pueblan Milk Snake,
        Lampropeltis triangulum nelsoni,
        Lampropeltis triangulum sinaloae,
        Lampropeltis triangulum campbelli
      ]
    keepingRank: 161
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/polyzona
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 110
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [23, 28]
      night: [20, 23]
      baskingMax: 31
      derived: >-
        For the Sinaloan milk snake, Austria's 2004 regulation gives 22 to 28 °C by day, 18 to 24 °C at night
        and a hot spot of up to 35 °C. Figures here that differ or are added are estimates of current
        practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 25.75
      lon: -108.25
      label: Northern Sinaloa, Mexico
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Lays 5 to 12 eggs, often twice a season, after a winter at 13 to 16 °C.
  - id: lampropeltis-pyromelana
    scientificName: Lampropeltis pyromelana
    commonName: Arizona Mountain Kingsnake
    aliases: [Sonoran Mountain Kingsnake, Pyro]
    keepingRank: 253
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/pyromelana
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 90
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [21, 27]
      night: [17, 21]
      baskingMax: 30
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 18 to 24 °C at night and a hot
        spot of up to 32 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 60]
      derived: >-
        For this species, Austria's 2004 regulation gives 50 to 70%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 33.75
      lon: -110.25
      label: Eastern Arizona highlands, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      diet: >-
        Prefers small meals. Hatchlings may need lizard scent, or a short winter cooling, before they feed.
      breeding: Lays 3 to 6 eggs; cool to about 10 °C for good fertility.
  - id: lampropeltis-ruthveni
    scientificName: Lampropeltis ruthveni
    commonName: Ruthven's Kingsnake
    aliases: [Queretaro Mountain Kingsnake]
    keepingRank: 802
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/ruthveni
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 80
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [21, 27]
      night: [17, 21]
      baskingMax: 30
    humidity:
      percent: [45, 60]
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 19.75
      lon: -101.25
      label: Michoacán highlands, Mexico
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      breeding: Lays 5 to 10 eggs; the hatchlings usually take pinky mice readily.
  - id: lampropeltis-splendida
    scientificName: Lampropeltis splendida
    commonName: Desert Kingsnake
    aliases: [Lampropeltis getula splendida]
    keepingRank: 325
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/splendida
    habitat: desert
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 110
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [24, 29]
      night: [19, 23]
      baskingMax: 32
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 27.75
      lon: -104.25
      label: South-eastern Chihuahua, Mexico
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
      - >-
        The EU lists the common kingsnake, Lampropeltis getula in its broad sense, as invasive and bans its
        sale, breeding and new keeping: check the rules before buying or pairing.
    notes:
      breeding: Lays 5 to 12 eggs.
  - id: lampropeltis-triangulum
    scientificName: Lampropeltis triangulum
    commonName: Eastern Milk Snake
    aliases: [Milk Snake, Milksnake, Red Milk Snake]
    keepingRank: 98
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/triangulum
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 90
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [22, 27]
      night: [18, 21]
      baskingMax: 30
    humidity:
      percent: [45, 65]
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
      lat: 40.25
      lon: -89.75
      label: Illinois, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    text:
      diet: >-
        Offer thawed mice in the evening, leaving them at a hide entrance for shy individuals. Adults take one
        small or medium mouse every 10 to 14 days. Hatchlings are tiny and naturally eat small snakes and
        skinks, so they may need scented pinky parts every five days until they can swallow a whole one. Whole
        prey needs no supplement. Northern animals often stop feeding in autumn even when kept warm.
      breeding: >-
        A cold winter is needed. After a fast of two to three weeks, keep adults of three years or more at 8
        to 12 °C for three to four months with water available. Pair under supervision after the first spring
        shed. The female lays 5 to 15 eggs in damp moss about five weeks later. They hatch in 45 to 60 days at
        26 to 27 °C. Separate the hatchlings, which may eat each other.
      health: >-
        This secretive snake stops eating if it lacks tight hides and loose substrate to burrow in, or if it
        is kept too hot. A moss hide prevents retained shed. Wild-caught animals often have worms and are
        susceptible to snake fungal disease, so crusted scales or a swollen face need a vet. So do wheezing,
        repeated regurgitation and weight loss. Hatchlings dehydrate quickly and can escape through gaps of a
        few millimetres.
  - id: lampropeltis-zonata
    scientificName: Lampropeltis zonata
    commonName: California Mountain Kingsnake
    aliases: [Coral Kingsnake]
    keepingRank: 788
    taxonUrl: https://reptile-database.reptarium.cz/Lampropeltis/zonata
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 80
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 56
    temperature:
      day: [20, 26]
      night: [16, 20]
      baskingMax: 30
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 39.25
      lon: -122.75
      label: Northern Coast Ranges, California, United States
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      diet: Give small meals; hatchlings often need lizard-scented prey.
      breeding: Lays 3 to 8 eggs after three to four months at 8 to 12 °C.
