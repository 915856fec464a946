genus: Heterodon
family: Colubridae
text:
  diet: >-
    Feed small thawed mice from tongs, no wider than the head and neck can manage easily. Hatchlings take a
    pinky every 5 to 7 days and adults a mouse every 10 to 14 days. Wild hognoses eat many toads, so reluctant
    feeders may need prey scented with amphibian or fish. Whole prey needs no supplement. Never feed wild
    amphibians, which carry parasites.
  breeding: >-
    Fast adults for two to three weeks in the warm, then cool them at 10 to 14 °C for two to three months with
    water available. Pair females of at least three years after their spring shed, watching in case the larger
    female attacks. Eggs are laid in a box of damp soil and hatch in 50 to 60 days at 26 to 28 °C.
  health: >-
    Hissing, flattening the neck and playing dead are signs of fright, not illness. Provide deep, loose
    substrate, a dry surface and a humid hide. Overfeeding causes obesity and fatty liver disease.
    Regurgitation with weight loss needs testing for cryptosporidiosis. See a vet also for wheezing with
    mucus, crusted scales, prolapse or retained eggs.
species:
  - id: heterodon-kennerlyi
    scientificName: Heterodon kennerlyi
    commonName: Mexican Hognose Snake
    aliases: [Heterodon nasicus kennerlyi]
    keepingRank: 739
    taxonUrl: https://reptile-database.reptarium.cz/Heterodon/kennerlyi
    habitat: desert
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 55
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 56
    temperature:
      day: [24, 30]
      night: [19, 23]
      baskingMax: 35
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 27.25
      lon: -103.25
      label: Western Coahuila, Mexico
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      breeding: Lays about 5 to 15 eggs.
  - id: heterodon-nasicus
    scientificName: Heterodon nasicus
    commonName: Western Hognose Snake
    aliases: [Plains Hognose Snake, Hognose, Hoggie]
    keepingRank: 20
    taxonUrl: https://reptile-database.reptarium.cz/Heterodon/nasicus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 65
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [23, 29]
      night: [18, 22]
      baskingMax: 34
      derived: >-
        For this species, Austria's 2004 regulation gives 23 to 28 °C by day, 18 to 20 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 41.75
      lon: -102.25
      label: Western Nebraska, United States
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    text:
      diet: >-
        Hatchlings take a thawed pinky mouse every 5 to 7 days. Adult females eat one adult mouse every 10 to
        14 days, and the much smaller males a fuzzy or hopper. Whole prey needs no supplement. Tempt a
        reluctant feeder by scenting with salmon or tuna water, and check that the basking spot is warm and
        bright. Winter and spring fasts are common and harmless if weight holds. Always use tongs, as they
        grab sideways and chew.
      breeding: >-
        Females should be at least two to three years old and 250 g; males about 70 g. After a two-week fast
        in the warm, cool them at 10 to 13 °C for eight to twelve weeks. Pair after the female's spring shed
        and supervise, because she may eat a small male. She lays 8 to 20 eggs in damp substrate, often
        followed by a second clutch. They hatch in 50 to 60 days at 27 to 28 °C.
      health: >-
        Keep at least 10 cm of dry substrate for digging, with one humid hide; general dampness causes scale
        rot and respiratory infection. Hissing and playing dead are bluff, but clicking with mucus needs a
        vet. Cryptosporidiosis is a particular problem in this species, causing regurgitation, diarrhoea and
        wasting, so test and quarantine newcomers. Overfed females develop fatty livers and may retain eggs.
        Straining or a prolapse needs same-day treatment.
  - id: heterodon-platirhinos
    scientificName: Heterodon platirhinos
    commonName: Eastern Hognose Snake
    aliases: [Spreading Adder, Heterodon platyrhinos]
    keepingRank: 290
    taxonUrl: https://reptile-database.reptarium.cz/Heterodon/platirhinos
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 80
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [23, 28]
      night: [18, 20]
      baskingMax: 33
      derived: >-
        For this species, Austria's 2004 regulation gives 23 to 28 °C by day, 18 to 20 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
      derived: >-
        For this species, Austria's 2004 regulation gives 50 to 80%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 37.25
      lon: -88.75
      label: Western Kentucky, United States
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      diet: >-
        A toad specialist that may never accept mice. Buy only an established captive-bred feeder, keep it
        lean, and include farmed frog where possible.
      breeding: Lays 10 to 30 eggs.
