genus: Tropicagama
family: Agamidae
species:
  - id: tropicagama-temporalis
    scientificName: Tropicagama temporalis
    commonName: Northern Water Dragon
    aliases: [Swamplands Lashtail, Striped Water Dragon, Lophognathus temporalis, Gowidon temporalis]
    keepingRank: 530
    taxonUrl: https://reptile-database.reptarium.cz/Tropicagama/temporalis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 42
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [26, 31]
      night: [22, 25]
      baskingMax: 38
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -14.25
      lon: 132.25
      label: Top End, Northern Territory, Australia
      source: gard_1_1
    notes:
      breeding: Lays two to eight eggs several times in the wet season. Incubate at 28-29 °C.
      health: A fast runner that needs dense cover and a large water tray.
