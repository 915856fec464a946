genus: Emydura
family: Chelidae
species:
  - id: emydura-macquarii
    scientificName: Emydura macquarii
    commonName: Murray River Turtle
    aliases: [Macquarie Turtle, Murray Short-necked Turtle, Krefft's Turtle]
    keepingRank: 715
    taxonUrl: https://reptile-database.reptarium.cz/Emydura/macquarii
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 29
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [23, 28]
      night: [17, 22]
      baskingMax: 35
      water: [22, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [180, 90, 80]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -27.75
      lon: 145.25
      label: South-west Queensland, Australia
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Southern forms mate after a winter at 12-15 °C. Females lay two or three clutches of 10-25 eggs.
      diet: Adults need about half their food as water plants and leaves.
  - id: emydura-subglobosa
    scientificName: Emydura subglobosa
    commonName: Pink-bellied Side-necked Turtle
    aliases: [Pink-bellied Sideneck, Red-bellied Short-necked Turtle, Painted Short-necked Turtle, Emydura albertisii]
    keepingRank: 127
    taxonUrl: https://reptile-database.reptarium.cz/Emydura/subglobosa
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 23
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 48
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 35
      water: [25, 28]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [150, 70, 70]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: -8.3
      lon: 142
      label: Western Province, Papua New Guinea
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Feed hatchlings daily and adults three times a week, always in the water, with a portion about the
        size of the head. Rotate turtle pellets with snails, earthworms, insects, shrimps and a little whole
        fish. Duckweed, pondweed and dandelion should make up about a third of an adult's diet. Shrimps and
        other foods rich in carotenoids help keep the pink colour. Provide cuttlebone and avoid mammal meat.
      breeding: >-
        This species breeds readily and must not be hibernated; six to eight weeks with the water 2-3 °C
        cooler is enough. Males court by bobbing the head and stroking with the forefeet. Females lay several
        clutches of 5-12 eggs a year and need 20 cm of warm, damp sand. Eggs hatch in 42-55 days at 28-30 °C,
        and temperature does not decide the sex of the hatchlings.
      health: >-
        It is hardy in warm, clean, deep water but develops chest infections when chilled, so guard the heater
        and keep the air above the tank warm. Hatchlings are prone to white fungal spots on the skin and
        shell. Offer a dry platform with UVB even if it basks only briefly. See a vet for spreading patches, a
        soft shell, puffy eyes, lopsided swimming or a female that digs without laying.
