genus: Pelomedusa
family: Pelomedusidae
species:
  - id: pelomedusa-subrufa
    scientificName: Pelomedusa subrufa
    commonName: African Helmeted Turtle
    aliases: [Marsh Terrapin, Helmeted Terrapin]
    keepingRank: 307
    taxonUrl: https://reptile-database.reptarium.cz/Pelomedusa/subrufa
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 19
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 37
      water: [24, 28]
    humidity:
      percent: [45, 70]
    enclosure:
      sizeCm: [120, 60, 55]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: -21
      lon: 17
      label: Central Namibia
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Clutches hold about 10-20 eggs. This name covers several similar species, so pair animals of the same
        origin.
