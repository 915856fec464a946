genus: Rhaebo
family: Bufonidae
species:
  - id: rhaebo-guttatus
    scientificName: Rhaebo guttatus
    commonName: Smooth-sided Toad
    aliases: [Spotted Toad, Bufo guttatus]
    keepingRank: 233
    taxonUrl: https://amphibiaweb.org/species/188
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 14
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [24, 27]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -4.25
      lon: -61.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - "It can squirt toxin from the glands behind its eyes: keep your face away and wear gloves."
    notes:
      breeding: Rarely bred; females lay several thousand eggs in pools beside rivers.
      health: Shy and less tolerant of dryness than a cane toad, it needs deep leaf litter.
