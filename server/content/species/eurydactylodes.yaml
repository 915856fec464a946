genus: Eurydactylodes
family: Diplodactylidae
text:
  diet: >-
    Offer a complete powdered fruit-and-insect gecko diet two or three times a week in a small raised cup, and
    small crickets or roach nymphs twice a week. Dust the insects with calcium; the complete diet supplies the
    vitamins. Hatchlings take fruit flies and need food daily. Mist in the evening so that they can drink from
    twigs and leaves.
  breeding: >-
    Keep one pair among plenty of thin branches. Adults breed from about 18 months, when a winter some 3 °C
    cooler ends. The female lays in damp moss or soil roughly monthly. Incubate the soft-shelled eggs unturned
    at 23-25 °C, and separate the pair over winter so that the female can recover her calcium.
  health: >-
    These slow geckos rest in the open and benefit from gentle UVB, but overheat above 29 °C. Laying females
    are prone to calcium deficiency, seen as thin-shelled eggs, tremors or a kinked tail. When frightened they
    can ooze a smelly fluid from the tail. See a reptile vet for weakness, weight loss or retained eggs.
species:
  - id: eurydactylodes-agricolae
    scientificName: Eurydactylodes agricolae
    commonName: Bauer's Chameleon Gecko
    keepingRank: 747
    taxonUrl: https://reptile-database.reptarium.cz/Eurydactylodes/agricolae
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: arboreal
    adultLengthCm: 12
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: 28
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -20.75
      lon: 164.75
      label: North Province, New Caledonia
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 60-80 days.
  - id: eurydactylodes-vieillardi
    scientificName: Eurydactylodes vieillardi
    commonName: Vieillard's Chameleon Gecko
    aliases: [Bavay's Gecko]
    keepingRank: 871
    taxonUrl: https://reptile-database.reptarium.cz/Eurydactylodes/vieillardi
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: arboreal
    adultLengthCm: 12
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: 28
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -21.75
      lon: 165.75
      label: Central Grande Terre, New Caledonia
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 60-75 days.
