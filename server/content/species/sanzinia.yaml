genus: Sanzinia
family: Boidae
species:
  - id: sanzinia-madagascariensis
    scientificName: Sanzinia madagascariensis
    commonName: Madagascar Tree Boa
    aliases: [Sanzinia]
    keepingRank: 443
    taxonUrl: https://reptile-database.reptarium.cz/Sanzinia/madagascariensis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 170
    lifespanYears: [20, 25]
    reproductiveMode: live
    citesAppendix: I
    temperature:
      day: [23, 28]
      night: [19, 22]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 26 to 32 °C by day, 20 to 24 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [180, 75, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -19.75
      lon: 48.25
      label: Eastern Madagascar
      source: gard_1_1
    cautions:
      - >-
        CITES Appendix I: buy only captive-bred animals with the certificates and marking that your country
        requires.
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    notes:
      breeding: >-
        Needs winter nights near 16 to 18 °C. The female darkens while pregnant and bears 4 to 16 red young
        after six to eight months.
      health: Constant high temperatures stress this upland forest snake.
