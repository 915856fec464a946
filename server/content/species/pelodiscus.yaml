genus: Pelodiscus
family: Trionychidae
species:
  - id: pelodiscus-sinensis
    scientificName: Pelodiscus sinensis
    commonName: Chinese Softshell Turtle
    aliases: [Trionyx sinensis, Chinese Soft-shelled Turtle]
    keepingRank: 234
    taxonUrl: https://reptile-database.reptarium.cz/Pelodiscus/sinensis
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 27
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [24, 29]
      night: [19, 23]
      baskingMax: 34
      water: [23, 27]
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 30 °C in summer and a hot spot of up to 40 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [150, 85, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 30.75
      lon: 111.25
      label: Western Hubei, China
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay two to five clutches of 8-25 eggs after two months at 10-15 °C.
