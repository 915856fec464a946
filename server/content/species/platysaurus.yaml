genus: Platysaurus
family: Cordylidae
text:
  diet: >-
    Offer small crickets, flies, roach nymphs and beetle larvae four or five times a week, with flowers, soft
    leaves or a few berries weekly. Flat lizards leap for flying prey and stay fitter when they must chase it.
    Dust with calcium at most meals and a multivitamin fortnightly. Spray one rock each morning and provide a
    small dish.
  breeding: >-
    Keep one colourful male with one or more of the brown, striped females. Two drier months about 6 °C
    cooler, followed by longer days, prompt mating. Unlike their relatives, flat lizards lay eggs, in damp
    crevices, so offer a narrow box of moist sand. Incubate at 27-29 °C and rear the hatchlings apart from
    adults.
  health: >-
    They need intense light, UVB and hot, firmly fixed rock faces with narrow cracks; otherwise they fade,
    hide and develop soft bones. They are very fast and lose their tails when grabbed. Check imports for red
    mites in the skin folds. See a vet for tremors, snout wounds, a thin tail base or retained eggs.
species:
  - id: platysaurus-imperator
    scientificName: Platysaurus imperator
    commonName: Emperor Flat Lizard
    aliases: [Imperial Flat Lizard]
    keepingRank: 341
    taxonUrl: https://reptile-database.reptarium.cz/Platysaurus/imperator
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 35
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    temperature:
      day: [26, 32]
      night: [19, 23]
      baskingMax: 45
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [150, 70, 90]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: -17.25
      lon: 32.75
      label: North-east Zimbabwe
      source: gard_1_1
    notes:
      breeding: Each clutch holds two long eggs.
  - id: platysaurus-intermedius
    scientificName: Platysaurus intermedius
    commonName: Common Flat Lizard
    keepingRank: 337
    taxonUrl: https://reptile-database.reptarium.cz/Platysaurus/intermedius
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 24
    lifespanYears: [8, 14]
    reproductiveMode: eggs
    temperature:
      day: [25, 31]
      night: [18, 22]
      baskingMax: 43
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [120, 60, 75]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: -20.75
      lon: 30.25
      label: Southern Zimbabwe
      source: gard_1_1
    notes:
      breeding: Each clutch holds two eggs, and females may share a laying site.
