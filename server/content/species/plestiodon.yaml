genus: Plestiodon
family: Scincidae
species:
  - id: plestiodon-egregius
    scientificName: Plestiodon egregius
    commonName: Mole Skink
    aliases: [Red-tailed Skink, Eumeces egregius]
    keepingRank: 709
    taxonUrl: https://reptile-database.reptarium.cz/Plestiodon/egregius
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 13
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 40
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 34
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [60, 30, 30]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 30.75
      lon: -83.75
      label: Southern Georgia, United States
      source: gard_1_1
    cautions:
      - The bluetail and Florida Keys subspecies are legally protected.
    notes:
      diet: Needs very small crickets and roach nymphs.
      breeding: Lays two to nine eggs in a chamber in damp sand and guards them; leave her undisturbed.
  - id: plestiodon-fasciatus
    scientificName: Plestiodon fasciatus
    commonName: American Five-lined Skink
    aliases: [Five-lined Skink, Blue-tailed Skink, Eumeces fasciatus]
    keepingRank: 556
    taxonUrl: https://reptile-database.reptarium.cz/Plestiodon/fasciatus
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 18
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 35
    temperature:
      day: [22, 27]
      night: [16, 21]
      baskingMax: 34
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 36.75
      lon: -86.75
      label: Southern Kentucky, United States
      source: gard_1_1
    notes:
      breeding: >-
        Lays about 6-15 eggs in rotting wood after two to three winter months at 8-12 °C. Leave the female to
        guard them for four to six weeks.
