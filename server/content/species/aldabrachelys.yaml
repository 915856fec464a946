genus: Aldabrachelys
family: Testudinidae
species:
  - id: aldabrachelys-gigantea
    scientificName: Aldabrachelys gigantea
    commonName: Aldabra Giant Tortoise
    aliases: [Aldabra Tortoise, Geochelone gigantea, Dipsochelys dussumieri]
    keepingRank: 321
    taxonUrl: https://reptile-database.reptarium.cz/Aldabrachelys/gigantea
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 115
    lifespanYears: [80, 150]
    reproductiveMode: eggs
    incubationDays: 110
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [22, 25]
      baskingMax: 36
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 28 °C by day. Figures here that differ or are
        added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [1000, 600, 150]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -9.42
      lon: 46.35
      label: Aldabra Atoll, Seychelles
    cautions:
      - >-
        Males can exceed 200 kg and outlive their keepers; this species needs a heated building and a paddock.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: >-
        Maturity takes 20-30 years. Females lay 9-25 eggs, which hatch in about 100-130 days at 29 °C.
      diet: Grass, hay and leafy branches should make up nearly all of an adult's food.
      health: >-
        Provide a mud wallow, shade and non-slip ground; smooth floors and rich food damage the legs. It never
        hibernates.
