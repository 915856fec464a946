genus: Pyxis
family: Testudinidae
text:
  diet: >-
    In the warm, wet season offer small portions of dandelion, plantain, hibiscus, mulberry and other soft
    leaves four or five times a week, just after spraying. Dust with calcium three times a week and a
    multivitamin weekly. Appetite almost stops in the cool, dry season, but shallow water should still be
    available.
  breeding: >-
    They need a hot, sprayed summer and three or four dry months at about 18-23 °C. Females lay single eggs a
    few times a season. An egg usually needs about five weeks warm, then six to eight weeks at 18-20 °C,
    before it develops at 29-30 °C; hatching takes seven to ten months in all.
  health: >-
    These tiny tortoises decline under constant conditions or frequent handling. Let them bury themselves in
    leaf litter for the dry rest, and weigh them monthly. They are very susceptible to intranuclear coccidia,
    so test new arrivals and never mix species. Sunken eyes, nasal discharge or lethargy in the wet season
    needs a vet promptly.
species:
  - id: pyxis-arachnoides
    scientificName: Pyxis arachnoides
    commonName: Spider Tortoise
    aliases: [Madagascan Spider Tortoise]
    keepingRank: 716
    taxonUrl: https://reptile-database.reptarium.cz/Pyxis/arachnoides
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 13
    lifespanYears: [40, 70]
    reproductiveMode: eggs
    incubationDays: 235
    citesAppendix: I
    temperature:
      day: [26, 31]
      night: [20, 24]
      baskingMax: 36
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [120, 60, 40]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: -24.25
      lon: 44.25
      label: Atsimo-Andrefana, Madagascar
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: Keep the three subspecies apart.
  - id: pyxis-planicauda
    scientificName: Pyxis planicauda
    commonName: Flat-tailed Tortoise
    aliases: [Madagascan Flat-tailed Tortoise, Kapidolo]
    keepingRank: 755
    taxonUrl: https://reptile-database.reptarium.cz/Pyxis/planicauda
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 13
    lifespanYears: [30, 60]
    reproductiveMode: eggs
    incubationDays: 280
    citesAppendix: I
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 33
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [120, 60, 40]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -20.25
      lon: 44.75
      label: Menabe, Madagascar
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: Females lay one egg at a time, up to three a year.
      diet: Add edible mushrooms and a little soft fruit weekly.
