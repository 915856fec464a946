genus: Elaphe
family: Colubridae
species:
  - id: elaphe-bimaculata
    scientificName: Elaphe bimaculata
    commonName: Twin-spotted Rat Snake
    aliases: [Chinese Leopard Snake]
    keepingRank: 418
    taxonUrl: https://reptile-database.reptarium.cz/Elaphe/bimaculata
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 75
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 38
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 30
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 30 °C by day, 18 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
      derived: >-
        For this species, Austria's 2004 regulation gives 50 to 80%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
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
      lat: 33.75
      lon: 112.75
      label: Henan, China
      source: gard_1_1
    notes:
      breeding: Cool for three months at 8 to 12 °C. Lays 3 to 10 eggs, which hatch unusually quickly.
  - id: elaphe-carinata
    scientificName: Elaphe carinata
    commonName: King Rat Snake
    aliases: [Stinking Goddess, Taiwan Stink Snake]
    keepingRank: 270
    taxonUrl: https://reptile-database.reptarium.cz/Elaphe/carinata
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 190
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 52
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 31
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 18 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [200, 90, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 28.25
      lon: 110.25
      label: Western Hunan, China
      source: gard_1_1
    cautions:
      - "Eats other snakes, including its own kind: always house it alone."
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Cool for three months at 10 to 13 °C and supervise pairing. Lays 6 to 14 eggs.
  - id: elaphe-climacophora
    scientificName: Elaphe climacophora
    commonName: Japanese Rat Snake
    aliases: [Aodaisho, Kunashir Rat Snake]
    keepingRank: 162
    taxonUrl: https://reptile-database.reptarium.cz/Elaphe/climacophora
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 140
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 54
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 30
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 28 °C by day, 18 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [150, 60, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 35.75
      lon: 136.25
      label: Central Honshu, Japan
      source: gard_1_1
    notes:
      breeding: Cool for three to four months at 8 to 12 °C. Lays 4 to 12 eggs.
  - id: elaphe-dione
    scientificName: Elaphe dione
    commonName: Dione's Rat Snake
    aliases: [Steppe Rat Snake]
    keepingRank: 194
    taxonUrl: https://reptile-database.reptarium.cz/Elaphe/dione
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 95
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 28
    temperature:
      day: [22, 28]
      night: [15, 22]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 30 °C by day, 15 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 60]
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
      zone: 2
      indexMax: 2
    range:
      lat: 43.75
      lon: 89.75
      label: Xinjiang, China
      source: gard_1_1
    notes:
      breeding: >-
        Cool for three to four months at 6 to 10 °C. The 5 to 15 eggs are laid well developed and hatch in
        only two to five weeks.
  - id: elaphe-moellendorffi
    scientificName: Elaphe moellendorffi
    commonName: Flower Rat Snake
    aliases: [Hundred Flower Rat Snake, Moellendorff's Rat Snake, Orthriophis moellendorffi]
    keepingRank: 626
    taxonUrl: https://reptile-database.reptarium.cz/Elaphe/moellendorffi
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: rock_dwelling
    adultLengthCm: 185
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [21, 25]
      night: [18, 21]
      baskingMax: 28
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [200, 75, 90]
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
      lon: 108.25
      label: Guangxi, China
      source: gard_1_1
    notes:
      breeding: Cool for two to three months at 13 to 16 °C. Lays 5 to 12 eggs; incubate at 25 to 26 °C.
      health: >-
        This limestone cave snake needs cool, dark retreats and small meals. Imports often die of parasites
        and stress, so buy captive-bred.
  - id: elaphe-quatuorlineata
    scientificName: Elaphe quatuorlineata
    commonName: Four-lined Snake
    aliases: [Four-lined Rat Snake]
    keepingRank: 475
    taxonUrl: https://reptile-database.reptarium.cz/Elaphe/quatuorlineata
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 155
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 52
    temperature:
      day: [24, 28]
      night: [18, 22]
      baskingMax: 32
      published: austria_annex_3
    humidity:
      percent: [45, 65]
      derived: >-
        For this species, Austria's 2004 regulation gives 50 to 80%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [180, 75, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 41.25
      lon: 21.75
      label: North Macedonia
      source: gard_1_1
    cautions:
      - "Strictly protected in Europe: keep proof that your snake was bred in captivity."
    notes:
      diet: Fond of chicks and quail eggs.
      breeding: Cool for three to four months at 8 to 12 °C. Lays 6 to 16 eggs.
  - id: elaphe-schrenckii
    scientificName: Elaphe schrenckii
    commonName: Russian Rat Snake
    aliases: [Amur Rat Snake, Manchurian Black Water Snake, Elaphe schrencki]
    keepingRank: 241
    taxonUrl: https://reptile-database.reptarium.cz/Elaphe/schrenckii
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 155
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 42
    temperature:
      day: [21, 26]
      night: [17, 21]
      baskingMax: 30
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 28 °C by day, 18 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [180, 60, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 48.25
      lon: 127.75
      label: Heilongjiang, China
      source: gard_1_1
    notes:
      breeding: Cool for three to four months at 6 to 10 °C. Lays 8 to 20 eggs.
      health: Dislikes sustained heat and uses a large bathing bowl.
  - id: elaphe-taeniura
    scientificName: Elaphe taeniura
    commonName: Beauty Rat Snake
    aliases: [Taiwan Beauty Snake, Vietnamese Blue Beauty, Cave Racer, Orthriophis taeniurus]
    keepingRank: 56
    taxonUrl: https://reptile-database.reptarium.cz/Elaphe/taeniura
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: semi_arboreal
    adultLengthCm: 200
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 68
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 30
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 18 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [200, 75, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 26.25
      lon: 106.25
      label: Guizhou, China
      source: gard_1_1
    text:
      diet: >-
        Hatchlings are big enough for a thawed fuzzy mouse every 5 to 7 days. Adults take a small rat, two or
        three mice, or a couple of chicks every 10 to 14 days, with quail eggs as an occasional extra. Whole
        prey needs no supplement. They catch birds and bats in the wild and like to take food from a high
        perch. Use long tongs, and choose several modest items over one very large one.
      breeding: >-
        Breed from three years old and keep subspecies separate. After a fast of two to three weeks, cool
        Chinese and Taiwanese forms at 12 to 15 °C for two to three months; tropical cave and blue forms need
        only about 18 to 20 °C. Pair after the spring shed. The female lays 6 to 15 large eggs in damp moss,
        which hatch in 60 to 80 days at 26 to 27 °C.
      health: >-
        Sustained air temperatures above 30 °C make this snake restless and can cause regurgitation. It is
        very active, so cramped housing leads to a rubbed snout and then mouth rot. Dry air causes patchy
        sheds: provide a large humid hide and raised shelters. Imports often carry worms and need a faecal
        test. See a vet for wheezing, swollen gums, skin lumps or a female that fails to lay all her eggs.
