genus: Geckolepis
family: Gekkonidae
species:
  - id: geckolepis-maculata
    scientificName: Geckolepis maculata
    commonName: Spotted Fish-scale Gecko
    aliases: [Fish-scaled Gecko, Peters's Spotted Gecko]
    keepingRank: 653
    taxonUrl: https://reptile-database.reptarium.cz/Geckolepis/maculata
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 14
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -17.25
      lon: 46.75
      label: North-western Madagascar
      source: gard_1_1
    cautions:
      - Sheds its scales and skin when grasped; move it only in a container.
    notes:
      diet: Also licks fruit-based gecko diet, which can be offered weekly.
      breeding: Lays two eggs behind bark. Incubate at 26-28 °C.
  - id: geckolepis-typica
    scientificName: Geckolepis typica
    commonName: Grandidier's Fish-scale Gecko
    aliases: [Grandidier's Gecko]
    keepingRank: 694
    taxonUrl: https://reptile-database.reptarium.cz/Geckolepis/typica
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 12
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 48
    temperature:
      day: [25, 29]
      night: [20, 23]
      baskingMax: 32
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -21.25
      lon: 44.25
      label: South-western Madagascar
      source: gard_1_1
    cautions:
      - Sheds its scales and skin when grasped; move it only in a container.
    notes:
      diet: Also licks fruit-based gecko diet, which can be offered weekly.
      breeding: Lays two eggs behind bark. Incubate at 26-28 °C.
