genus: Tropiocolotes
family: Gekkonidae
species:
  - id: tropiocolotes-steudneri
    scientificName: Tropiocolotes steudneri
    commonName: Steudner's Dwarf Gecko
    aliases: [Algerian Sand Gecko, Micro Gecko]
    keepingRank: 762
    taxonUrl: https://reptile-database.reptarium.cz/Tropiocolotes/steudneri
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 6
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [26, 31]
      night: [20, 23]
      baskingMax: 35
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [45, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 21.25
      lon: 26.25
      label: North-western Sudan
      source: gard_1_1
    notes:
      diet: >-
        Needs fruit flies, springtails and hatchling crickets; use droplets, as it can drown in a dish.
      breeding: Buries a single tiny egg every two to three weeks. Incubate on dry sand at 28-29 °C.
