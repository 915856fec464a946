genus: Trachemys
family: Emydidae
species:
  - id: trachemys-dorbigni
    scientificName: Trachemys dorbigni
    commonName: D'Orbigny's Slider
    aliases: [Brazilian Slider, Black-bellied Slider]
    keepingRank: 728
    taxonUrl: https://reptile-database.reptarium.cz/Trachemys/dorbigni
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 24
    lifespanYears: [25, 35]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [23, 28]
      night: [17, 22]
      baskingMax: 35
      water: [22, 26]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [160, 75, 75]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -31.25
      lon: -56.75
      label: Salto, Uruguay
      source: gard_1_1
    notes:
      breeding: After two months at 10-14 °C, females lay up to three clutches of 8-14 eggs.
      diet: Adults need about half their food as plants.
  - id: trachemys-grayi
    scientificName: Trachemys grayi
    commonName: Gray's Slider
    aliases: [Nicaraguan Slider, Trachemys emolli, Trachemys venusta grayi]
    keepingRank: 501
    taxonUrl: https://reptile-database.reptarium.cz/Trachemys/grayi
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 35
    lifespanYears: [25, 35]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 36
      water: [25, 28]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [240, 110, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 15.25
      lon: -92.75
      label: Chiapas coast, Mexico
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
    notes:
      breeding: >-
        This tropical slider must not be hibernated. It lays 10-25 eggs a clutch in the dry season and needs
        30 cm of soil.
      diet: Adults need more than half their food as plants.
  - id: trachemys-scripta
    scientificName: Trachemys scripta
    commonName: Red-eared Slider
    aliases:
      [
        Pond Slider,
        Yellow-bellied Slider,
        Cumberland Slider,
        Red-eared Terrapin,
        Trachemys scripta elegans,
        Pseudemys scripta,
        RES,
        Chrysemys scripta
      ]
    keepingRank: 8
    taxonUrl: https://reptile-database.reptarium.cz/Trachemys/scripta
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 26
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 28]
      night: [18, 23]
      baskingMax: 35
      water: [22, 26]
      derived: >-
        For the subspecies elegans, Austria's 2004 regulation gives 22 to 30 °C in summer and a hot spot of up
        to 40 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [180, 80, 80]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 34.75
      lon: -93.25
      label: Arkansas, United States
      source: gard_1_1
    cautions:
      - >-
        Banned from sale, breeding and release in the EU and UK as an invasive species; animals owned before
        the ban may usually be kept.
    text:
      diet: >-
        Hatchlings eat mostly animal food and need a small meal daily. Adults should get over half their diet
        as plants: keep duckweed, pondweed, dandelion and romaine available, and give a head-sized portion of
        turtle pellets, earthworms, snails or insects two or three times a week. Always feed in water and
        ignore begging. Avoid goldfish, plain meat and a diet of dried shrimp. Float cuttlebone for calcium.
      breeding: >-
        Breeding is illegal in the EU, the UK and some other countries. Where it is allowed, eight to ten
        weeks at 6-10 °C brings on courtship, in which males flutter their long claws. Females lay 5-20 eggs
        up to three times a year, even without a male, so always provide 25 cm of damp, sandy soil. Eggs hatch
        in 60-80 days: 26 °C gives males and 31 °C females.
      health: >-
        Most illness comes from dirty water, weak UVB or nowhere to dry off. Use an oversized filter, change a
        third of the water weekly and guard the heater. Watch for pitted, smelly shell, a soft or curling
        shell edge, swollen eyelids and lumps at the ear. Tilted floating or gaping suggests pneumonia and
        needs a vet urgently, as does a female that digs without laying. Wash your hands, as sliders carry
        salmonella.
  - id: trachemys-venusta
    scientificName: Trachemys venusta
    commonName: Mesoamerican Slider
    aliases: [Central American Ornate Slider, Peacock Slider]
    keepingRank: 476
    taxonUrl: https://reptile-database.reptarium.cz/Trachemys/venusta
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 36
    lifespanYears: [25, 35]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 36
      water: [25, 28]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [240, 110, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 15.25
      lon: -87.75
      label: Northern Honduras
      source: gard_1_1
    cautions:
      - Adults outgrow ordinary aquariums and need a heated, filtered pond.
    notes:
      breeding: >-
        Never hibernate it. Females lay several clutches of 10-25 eggs in the dry season and need 30 cm of
        soil.
      diet: Adults need more than half their food as plants.
