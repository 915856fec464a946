genus: Boa
family: Boidae
species:
  - id: boa-constrictor
    scientificName: Boa constrictor
    commonName: Boa Constrictor
    aliases: [Red-tailed Boa, True Red-tail, BCC]
    keepingRank: 28
    taxonUrl: https://reptile-database.reptarium.cz/Boa/constrictor
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 250
    lifespanYears: [20, 35]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 26]
      baskingMax: 33
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [250, 120, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -6.75
      lon: -62.25
      label: Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
      - >-
        The Argentine subspecies, Boa constrictor occidentalis, is on CITES Appendix I and needs extra
        paperwork.
    text:
      diet: >-
        Red-tailed boas digest slowly and regurgitate if pushed. Give newborns a thawed small mouse every 10
        to 14 days, juveniles a rat every 2 to 3 weeks, and adults a large rat, quail or small rabbit every 4
        to 6 weeks. A meal should barely leave a bulge, and needs no supplement. Aim for a square, muscular
        body. Use long tongs, and avoid handling for three days after feeding.
      breeding: >-
        Females should be about five years old and grown slowly. Shorten the day and lower nights to about 22
        °C for eight to ten weeks, leaving the male with her until a large ovulation swelling appears. She
        gives birth to 10 to 40 live young about 105 to 120 days after the following shed. Provide steady
        warmth and only small meals during pregnancy, and breed her no more than every second year.
      health: >-
        Inclusion body disease can be carried unseen for years, then cause regurgitation, tremors or
        stargazing. It is incurable, so test new boas, quarantine for six months and eliminate mites. After
        one regurgitation, check temperatures and wait three weeks before a small meal; a second needs a vet.
        Wheezing, swollen gums, burns and belly blisters also need treatment. Overfeeding causes fatty liver
        disease and shortens life by many years.
  - id: boa-imperator
    scientificName: Boa imperator
    commonName: Common Boa
    aliases: [Central American Boa, Colombian Boa, Hog Island Boa, BCI, Boa constrictor imperator]
    keepingRank: 125
    taxonUrl: https://reptile-database.reptarium.cz/Boa/imperator
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 190
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [22, 25]
      baskingMax: 33
      derived: >-
        For this species, Austria's 2004 regulation gives 26 to 32 °C by day, 20 to 24 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [200, 90, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 12.25
      lon: -84.75
      label: Central Nicaragua
      source: iucn_reptiles_v6_3
    cautions:
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    text:
      diet: >-
        Feed thawed prey no wider than the snake. Newborns take a small mouse every 10 to 14 days, juveniles a
        small rat every 2 to 3 weeks, and adults a medium or large rat or a quail every 3 to 5 weeks. Dwarf
        island forms need smaller meals. Whole prey needs no supplement. These boas nearly always act hungry,
        so judge by shape: square and firm, without rolls near the tail.
      breeding: >-
        Pair females from four years old and males from two or three. In late autumn, reduce feeding and lower
        nights to about 21 to 22 °C for two months. Courtship lasts weeks and ends with a marked ovulation
        swelling. About 105 days after her next shed the female bears 10 to 30 live young. Rest her the
        following year. Avoid pairing two motley morphs, whose offspring often die young.
      health: >-
        Obesity is the commonest problem and leads to liver disease. Cool, stale air causes respiratory
        infection, with wheezing or bubbles at the mouth, which needs a vet promptly. Mites spread inclusion
        body disease: isolate and test any boa that regurgitates repeatedly, twists its neck or cannot right
        itself. Raise humidity if sheds come off in pieces, and guard lamps, since boas climb well and burn
        easily.
