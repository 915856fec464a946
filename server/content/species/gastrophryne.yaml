genus: Gastrophryne
family: Microhylidae
species:
  - id: gastrophryne-carolinensis
    scientificName: Gastrophryne carolinensis
    commonName: Eastern Narrow-mouthed Toad
    aliases: [Eastern Narrowmouth Toad]
    keepingRank: 528
    taxonUrl: https://amphibiaweb.org/species/2122
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 3
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: null
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [45, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 33.75
      lon: -88.25
      label: Mississippi, United States
      source: iucn_amphibians_2017
    cautions:
      - Its skin secretion stings the eyes and can harm other amphibians.
    notes:
      diet: "An ant eater: use fruit flies and springtails as the staple."
      breeding: After a winter at 10–13 °C, warm rain triggers a film of 500–850 eggs.
