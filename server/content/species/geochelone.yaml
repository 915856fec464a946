genus: Geochelone
family: Testudinidae
species:
  - id: geochelone-elegans
    scientificName: Geochelone elegans
    commonName: Indian Star Tortoise
    aliases: [Star Tortoise, Sri Lankan Star Tortoise]
    keepingRank: 78
    taxonUrl: https://reptile-database.reptarium.cz/Geochelone/elegans
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 26
    lifespanYears: [35, 60]
    reproductiveMode: eggs
    incubationDays: 105
    citesAppendix: I
    temperature:
      day: [26, 32]
      night: [22, 25]
      baskingMax: 36
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [210, 105, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 16.25
      lon: 78.75
      label: Telangana, India
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    text:
      diet: >-
        Feed chopped grasses and fibrous weeds daily, including plantain, dandelion, sow thistle, hibiscus and
        mulberry leaves, with prickly pear pad once or twice a week. Keep soft hay available. Avoid fruit and
        animal protein, which encourage gut parasites and bladder stones. Dust with calcium three times a week
        and a multivitamin weekly. Provide cuttlebone and shallow water, and soak hatchlings daily in lukewarm
        water.
      breeding: >-
        Breeding follows the monsoon, so spray heavily for two or three months after a warm, drier period. The
        much smaller males are gentle compared with most tortoises. Females lay 2-6 eggs up to four or more
        times a year and need 20 cm of warm, damp soil. Incubate at 29-31.5 °C for about 90-130 days; the
        cooler end gives males and the warmer end females.
      health: >-
        Star tortoises do not hibernate and quickly develop pneumonia when both cold and damp. They are very
        susceptible to mycoplasma and herpesvirus, so never mix them with other species. Rear youngsters warm
        at about 80% humidity to limit pyramiding and bladder stones. A wet nose, swollen eyelids, straining,
        a soft shell or several days without food needs a reptile vet, especially in a hatchling.
