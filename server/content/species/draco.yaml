genus: Draco
family: Agamidae
species:
  - id: draco-volans
    scientificName: Draco volans
    commonName: Common Flying Dragon
    aliases: [Flying Lizard]
    keepingRank: 272
    taxonUrl: https://reptile-database.reptarium.cz/Draco/volans
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 20
    lifespanYears: [2, 5]
    reproductiveMode: eggs
    incubationDays: 32
    temperature:
      day: [26, 30]
      night: [22, 24]
      baskingMax: 35
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [120, 90, 180]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -7.75
      lon: 112.25
      label: East Java, Indonesia
      source: gard_1_1
    cautions:
      - A specialist feeder that rarely survives long in captivity.
    notes:
      diet: >-
        It eats ants and termites in the wild; offer large numbers of fruit flies and hatchling crickets on
        tree trunks every day.
      breeding: Lays two to five eggs in soil, which hatch in about a month at 27-29 °C.
      health: Needs tall trunks and room to glide, with soft mesh walls.
