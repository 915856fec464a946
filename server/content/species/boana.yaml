genus: Boana
family: Hylidae
species:
  - id: boana-calcarata
    scientificName: Boana calcarata
    commonName: Convict Tree Frog
    aliases: [Blue-flanked Tree Frog, Hypsiboas calcaratus, Hyla calcarata]
    keepingRank: 454
    taxonUrl: https://amphibiaweb.org/species/748
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 5
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [24, 27]
      night: [21, 23]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -2.75
      lon: -63.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay a surface film of about 1,000 eggs in still water.
  - id: boana-crepitans
    scientificName: Boana crepitans
    commonName: Emerald-eyed Tree Frog
    aliases: [Rattle-voiced Tree Frog, Hypsiboas crepitans, Hyla crepitans]
    keepingRank: 334
    taxonUrl: https://amphibiaweb.org/species/776
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 6.5
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [24, 29]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -17.25
      lon: -44.75
      label: Minas Gerais, Brazil
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        A film of 1,000–2,000 eggs is laid in a shallow basin at the water's edge. Males fight, so use one to
        a chamber.
  - id: boana-heilprini
    scientificName: Boana heilprini
    commonName: Hispaniolan Green Tree Frog
    aliases: [Los Bracitos Tree Frog, Hypsiboas heilprini, Hyla heilprini]
    keepingRank: 408
    taxonUrl: https://amphibiaweb.org/species/816
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 5
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [21, 25]
      night: [18, 21]
      baskingMax: null
      water: [19, 23]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 60]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 19.25
      lon: -70.75
      label: Cibao, Dominican Republic
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        Rarely bred. About 300 eggs are laid in streamside cavities, and tadpoles need flowing water at 20–22
        °C.
      health: "A mountain-stream frog: keep it below 27 °C. Males wound each other with thumb spines."
  - id: boana-lanciformis
    scientificName: Boana lanciformis
    commonName: Rocket Tree Frog
    aliases: [Basin Tree Frog, Hypsiboas lanciformis, Hyla lanciformis]
    keepingRank: 580
    taxonUrl: https://amphibiaweb.org/species/840
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 8
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [90, 45, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -4.75
      lon: -65.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay a film of up to 2,400 eggs in shallow pools.
      health: A powerful jumper that needs covered sides to protect its pointed snout.
  - id: boana-punctata
    scientificName: Boana punctata
    commonName: Polka-dot Tree Frog
    aliases: [Dotted Tree Frog, Hypsiboas punctatus, Hyla punctata]
    keepingRank: 363
    taxonUrl: https://amphibiaweb.org/species/926
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.5
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 60]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -8.25
      lon: -57.25
      label: Southern Pará, Brazil
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay 170–430 eggs among floating plants.
      health: Turning reddish at night is normal.
