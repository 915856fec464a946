genus: Acrochordus
family: Acrochordidae
species:
  - id: acrochordus-granulatus
    scientificName: Acrochordus granulatus
    commonName: Little File Snake
    aliases: [Marine File Snake, Little Wart Snake]
    keepingRank: 477
    taxonUrl: https://reptile-database.reptarium.cz/Acrochordus/granulatus
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 80
    lifespanYears: [3, 8]
    reproductiveMode: live
    temperature:
      day: [27, 30]
      night: [25, 28]
      baskingMax: null
      water: [27, 29]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [100, 50, 50]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 21.25
      lon: 72.75
      label: Gulf of Khambhat coast, India
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      diet: Prefers small gobies and other bottom-dwelling fish.
      breeding: Bears 2 to 12 young.
      health: >-
        Coastal animals do best in brackish water, but must be given fresh water to drink regularly.
  - id: acrochordus-javanicus
    scientificName: Acrochordus javanicus
    commonName: Elephant Trunk Snake
    aliases: [Javan File Snake, Javan Wart Snake]
    keepingRank: 372
    taxonUrl: https://reptile-database.reptarium.cz/Acrochordus/javanicus
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 150
    lifespanYears: [5, 15]
    reproductiveMode: live
    temperature:
      day: [27, 30]
      night: [25, 28]
      baskingMax: null
      water: [28, 30]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [180, 75, 60]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 13.25
      lon: 101.25
      label: Chonburi, Thailand
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: Bears about 15 to 40 young.
      health: Keep it in soft, slightly acidic fresh water stained with leaves.
