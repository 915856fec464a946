genus: Pelodiscus
family: Trionychidae
species:
  - id: pelodiscus-sinensis
    scientificName: Pelodiscus sinensis
    commonName: Chinese Softshell Turtle
    aliases: [Trionyx sinensis]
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
        Adapted from Austria's 2004 keeping rules for this species, with gaps filled and figures adjusted to
        current practice
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [150, 85, 60]
      type: aquaterrarium
      derived: At least five shell lengths long and three wide, a rule for aquatic turtles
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
    notes:
      breeding: Females lay two to five clutches of 8-25 eggs after two months at 10-15 °C.
