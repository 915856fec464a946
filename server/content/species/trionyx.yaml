genus: Trionyx
family: Trionychidae
species:
  - id: trionyx-triunguis
    scientificName: Trionyx triunguis
    commonName: Nile Softshell Turtle
    aliases: [African Softshell Turtle]
    keepingRank: 698
    taxonUrl: https://reptile-database.reptarium.cz/Trionyx/triunguis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 85
    lifespanYears: [35, 50]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [22, 26]
      baskingMax: 36
      water: [25, 29]
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [450, 270, 120]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 6.75
      lon: 6.25
      label: Lower Niger River, Nigeria
      source: gard_1_1
    cautions:
      - Can exceed 40 kg, needs a zoo-scale heated pool and has a severe bite.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Clutches hold 25-60 eggs or more and need 50 cm of sand.
