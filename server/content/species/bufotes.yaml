genus: Bufotes
family: Bufonidae
species:
  - id: bufotes-viridis
    scientificName: Bufotes viridis
    commonName: European Green Toad
    aliases: [Bufo viridis, Pseudepidalea viridis]
    keepingRank: 177
    taxonUrl: https://amphibiaweb.org/species/312
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 8
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [21, 26]
      night: [15, 20]
      baskingMax: 30
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [75, 40, 35]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 50.25
      lon: 29.25
      label: Zhytomyr region, Ukraine
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
      - "Strictly protected in the EU: keep proof of captive breeding."
    notes:
      breeding: Winter at 4–8 °C for three months. Females lay 5,000–15,000 eggs in warm, bare shallows.
      health: A steppe toad that needs mostly dry, sandy soil and one damp hide.
