genus: Bufo
family: Bufonidae
species:
  - id: bufo-bufo
    scientificName: Bufo bufo
    commonName: Common Toad
    aliases: [European Toad]
    keepingRank: 682
    taxonUrl: https://amphibiaweb.org/species/127
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 9
    lifespanYears: [10, 30]
    reproductiveMode: eggs
    incubationDays: 14
    temperature:
      day: [16, 21]
      night: [12, 17]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [80, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 55.25
      lon: 41.75
      label: Oka basin, Russia
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
      - Protected in much of Europe; selling wild-caught toads is illegal in Britain.
    notes:
      breeding: >-
        It needs three to four months at 3–6 °C, then spawns 3,000–8,000 eggs in water at about 10 °C, most
        reliably outdoors.
      health: Keep it below 25 °C. Enlarged, weeping nostrils in outdoor toads suggest fly larvae.
