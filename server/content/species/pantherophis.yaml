genus: Pantherophis
family: Colubridae
species:
  - id: pantherophis-alleghaniensis
    scientificName: Pantherophis alleghaniensis
    commonName: Eastern Rat Snake
    aliases:
      [
        Yellow Rat Snake,
        Everglades Rat Snake,
        Grey Rat Snake,
        Elaphe obsoleta quadrivittata,
        Gray Rat Snake,
        Elaphe obsoleta spiloides
      ]
    keepingRank: 214
    taxonUrl: https://reptile-database.reptarium.cz/Pantherophis/alleghaniensis
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 165
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [23, 28]
      night: [19, 23]
      baskingMax: 32
      derived: >-
        For the grey rat snake, Austria's 2004 regulation gives 22 to 28 °C by day, 20 to 24 °C at night and a
        hot spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
      derived: >-
        For the grey rat snake, Austria's 2004 regulation gives 60 to 90%. The drier range here is an estimate
        of current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [180, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 32.75
      lon: -83.75
      label: Central Georgia, United States
    notes:
      breeding: Lays 8 to 25 eggs after two to three months at 10 to 15 °C.
  - id: pantherophis-bairdi
    scientificName: Pantherophis bairdi
    commonName: Baird's Rat Snake
    aliases: [Elaphe bairdi]
    keepingRank: 209
    taxonUrl: https://reptile-database.reptarium.cz/Pantherophis/bairdi
    habitat: desert
    activityPeriod: crepuscular
    lifestyle: semi_arboreal
    adultLengthCm: 130
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 72
    temperature:
      day: [24, 29]
      night: [20, 23]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 29 °C by day, 20 to 25 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [150, 60, 75]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 30.25
      lon: -101.75
      label: West Texas, United States
      source: gard_1_1
    notes:
      breeding: Lays 4 to 12 large eggs after three months at 12 to 14 °C.
      health: Needs dry bedding and good ventilation.
  - id: pantherophis-emoryi
    scientificName: Pantherophis emoryi
    commonName: Great Plains Rat Snake
    aliases: [Emory's Rat Snake, Elaphe guttata emoryi]
    keepingRank: 396
    taxonUrl: https://reptile-database.reptarium.cz/Pantherophis/emoryi
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 115
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [23, 29]
      night: [18, 22]
      baskingMax: 31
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
      lat: 32.75
      lon: -99.75
      label: North-central Texas, United States
      source: gard_1_1
    notes:
      diet: Gains weight more easily than a corn snake; one mouse a fortnight suits most adults.
      breeding: Lays 5 to 15 eggs after three months at 10 to 13 °C.
  - id: pantherophis-guttatus
    scientificName: Pantherophis guttatus
    commonName: Corn Snake
    aliases: [Red Rat Snake, Cornsnake, Elaphe guttata, Okeetee Corn Snake]
    keepingRank: 4
    taxonUrl: https://reptile-database.reptarium.cz/Pantherophis/guttatus
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 130
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [20, 28]
      night: [16, 20]
      baskingMax: 30
      derived: >-
        The RSPCA gives a cool end of 20 to 24 °C, a basking end of 28 to 30 °C and nights of 16 to 20 °C
      derivedFrom: rspca_corn_snake
    humidity:
      percent: [40, 50]
      published: rspca_corn_snake
    enclosure:
      sizeCm: [150, 50, 50]
      type: terrarium
      published: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
      derived: The RSPCA gives a basking UV index of 1, which falls in zone 1.
      derivedFrom: rspca_corn_snake
    range:
      lat: 32.75
      lon: -84.75
      label: Western Georgia, United States
      source: gard_1_1
    text:
      diet: >-
        Feed thawed mice up to one and a half times the width of the body, offered on tongs. Hatchlings take a
        pinky every 5 to 7 days, juveniles a fuzzy or small mouse every 7 to 10 days, and adults a large mouse
        every 2 to 3 weeks. An occasional chick or quail egg adds variety, and no supplement is needed. Do not
        handle for 48 hours afterwards. Males often fast in spring.
      breeding: >-
        Females should be three years old and at least 300 g. Stop feeding for two to three weeks while still
        warm, then cool healthy adults at 10 to 15 °C for eight to twelve weeks with water available. Pair
        after the female's first spring shed. She lays 10 to 25 eggs in damp moss about ten days after her
        pre-lay shed. They hatch in 55 to 65 days at 27 to 28 °C.
      health: >-
        Obesity shows as a round body with fatty hips; a healthy snake is shaped like a loaf in cross-section.
        A damp hide prevents retained eye caps and tail skin. Black specks in the water bowl are mites.
        Repeated regurgitation with a mid-body swelling suggests cryptosporidiosis and needs isolation and
        testing. See a vet promptly for wheezing, swollen gums, burns, or a female that strains or retains
        eggs a day after laying.
  - id: pantherophis-obsoletus
    scientificName: Pantherophis obsoletus
    commonName: Western Rat Snake
    aliases: [Black Rat Snake, Texas Rat Snake, Elaphe obsoleta]
    keepingRank: 27
    taxonUrl: https://reptile-database.reptarium.cz/Pantherophis/obsoletus
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 165
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 28 °C by day, 18 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [180, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 37.25
      lon: -92.75
      label: Ozarks, Missouri, United States
    text:
      diet: >-
        Hatchlings take a thawed pinky mouse every 5 to 7 days and move up sizes quickly. Adults eat two mice
        or one small rat every 10 to 14 days, varied with chicks and quail eggs, since wild snakes raid nests.
        Whole prey needs no supplement. Place some meals high in the branches to encourage climbing, and feed
        less often if fat builds up in front of the tail.
      breeding: >-
        Breed from three years old. After a fast of two to three weeks in the warm, cool the adults at 10 to
        13 °C for about three months, with water. Feed well on warming and pair after the female sheds. She
        lays 8 to 20 eggs four to six weeks after mating in a box of damp moss. Incubate at 27 to 28 °C for 55
        to 70 days and rear the young separately.
      health: >-
        This is a hardy snake, but inactive adults become obese and females may then retain eggs. Wild-caught
        animals often carry worms and can have snake fungal disease, seen as crusts or swellings on the face;
        both need a vet. So do wheezing and repeated regurgitation. A rubbed nose signals too little space or
        cover. Some leucistic lines inherit bulging eyes and should not be bred. Offer a humid hide for
        shedding.
  - id: pantherophis-vulpinus
    scientificName: Pantherophis vulpinus
    commonName: Eastern Fox Snake
    aliases: [Fox Snake, Elaphe vulpina]
    keepingRank: 663
    taxonUrl: https://reptile-database.reptarium.cz/Pantherophis/vulpinus
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 125
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [22, 28]
      night: [16, 20]
      baskingMax: 32
      published: austria_annex_3
    humidity:
      percent: [50, 70]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The drier range here is an estimate of
        current practice.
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
      lat: 43.6
      lon: -83.6
      label: Michigan, United States
    notes:
      breeding: Lays 7 to 25 eggs after three to four months at 6 to 10 °C.
