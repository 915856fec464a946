genus: Chersina
family: Testudinidae
species:
  - id: chersina-angulata
    scientificName: Chersina angulata
    commonName: Angulate Tortoise
    aliases: [Bowsprit Tortoise, South African Bowsprit Tortoise]
    keepingRank: 701
    taxonUrl: https://reptile-database.reptarium.cz/Chersina/angulata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 22
    lifespanYears: [30, 40]
    reproductiveMode: eggs
    incubationDays: 120
    citesAppendix: II
    temperature:
      day: [22, 29]
      night: [14, 19]
      baskingMax: 36
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [200, 100, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -31.25
      lon: 19.75
      label: Northern Cape, South Africa
      source: gard_1_1
    cautions:
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: >-
        Females lay a single egg up to six times a year, hatching in 90-200 days. Males overturn each other
        and must live apart.
      health: >-
        It needs dry, moving air and cool nights; humid, stagnant housing causes chest and shell infections.
        Give a mild winter rather than hibernation.
