genus: Emydoidea
family: Emydidae
species:
  - id: emydoidea-blandingii
    scientificName: Emydoidea blandingii
    commonName: Blanding's Turtle
    aliases: [Emys blandingii]
    keepingRank: 482
    taxonUrl: https://reptile-database.reptarium.cz/Emydoidea/blandingii
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 23
    lifespanYears: [50, 75]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [15, 20]
      baskingMax: 33
      water: [19, 24]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [180, 80, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 42.25
      lon: -88.75
      label: Northern Illinois, United States
      source: gard_1_1
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
    notes:
      breeding: >-
        Maturity takes 14-20 years in the wild. After three or four months at 3-6 °C, females lay one clutch
        of 6-15 eggs.
      diet: It favours crayfish, snails and worms and can also feed on land.
