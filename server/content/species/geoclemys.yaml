genus: Geoclemys
family: Geoemydidae
species:
  - id: geoclemys-hamiltonii
    scientificName: Geoclemys hamiltonii
    commonName: Spotted Pond Turtle
    aliases: [Black Pond Turtle, Hamilton's Pond Turtle]
    keepingRank: 509
    taxonUrl: https://reptile-database.reptarium.cz/Geoclemys/hamiltonii
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 32
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: I
    temperature:
      day: [25, 31]
      night: [21, 25]
      baskingMax: 35
      water: [24, 29]
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 33 °C by day and water at 24 to 29 °C. Figures
        here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [200, 100, 80]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 26.75
      lon: 79.25
      label: Uttar Pradesh, India
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Two months at 18-20 °C prompts two clutches of 12-30 eggs.
      diet: It is mainly carnivorous; offer plenty of snails.
