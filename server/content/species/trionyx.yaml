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
      derived: At least five shell lengths long and three wide, a rule for aquatic turtles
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
    notes:
      breeding: Clutches hold 25-60 eggs or more and need 50 cm of sand.
