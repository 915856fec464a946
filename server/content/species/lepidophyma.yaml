genus: Lepidophyma
family: Xantusiidae
species:
  - id: lepidophyma-flavimaculatum
    scientificName: Lepidophyma flavimaculatum
    commonName: Yellow-spotted Night Lizard
    aliases: [Yellow-spotted Tropical Night Lizard, Bark Lizard]
    keepingRank: 671
    taxonUrl: https://reptile-database.reptarium.cz/Lepidophyma/flavimaculatum
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 24
    lifespanYears: [10, 15]
    reproductiveMode: live
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: 29
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 15.25
      lon: -87.75
      label: Northern Honduras
      source: gard_1_1
    notes:
      breeding: >-
        A litter holds 2-8 young. Some southern populations are all female and give birth without mating.
