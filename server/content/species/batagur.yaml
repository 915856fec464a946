genus: Batagur
family: Geoemydidae
species:
  - id: batagur-borneoensis
    scientificName: Batagur borneoensis
    commonName: Painted Terrapin
    aliases: [Callagur borneoensis, Painted River Terrapin]
    keepingRank: 741
    taxonUrl: https://reptile-database.reptarium.cz/Batagur/borneoensis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 55
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [25, 27]
      baskingMax: 35
      water: [26, 29]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [400, 200, 120]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 1.25
      lon: 110.75
      label: Sarawak, Malaysia
      source: gard_1_1
    cautions:
      - >-
        Females reach 20 kg or more and need a heated indoor pond. International trade in wild animals is
        barred.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Breeding males turn white-headed with a red stripe. Females lay 10-20 eggs in sand at least 50 cm
        deep; incubate at 29-31 °C.
      diet: "Adults are almost wholly herbivorous: give leaves and water plants daily."
