genus: Dendropsophus
family: Hylidae
text:
  diet: >-
    Feed large fruit flies, house flies and crickets up to 8 mm after lights out. Adults take six to ten
    insects three or four times a week; froglets need springtails and small fruit flies daily. Dust with
    calcium at most meals and a multivitamin with vitamin A weekly, and remove loose crickets in the morning.
species:
  - id: dendropsophus-ebraccatus
    scientificName: Dendropsophus ebraccatus
    commonName: Hourglass Tree Frog
    aliases: [Pantless Tree Frog, Hyla ebraccata]
    keepingRank: 572
    taxonUrl: https://amphibiaweb.org/species/786
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.2
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 5.25
      lon: -76.75
      label: Chocó, Colombia
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        Up to 300 eggs are laid in several clutches on leaves over the water, or on floating plants.
  - id: dendropsophus-leucophyllatus
    scientificName: Dendropsophus leucophyllatus
    commonName: Clown Tree Frog
    aliases: [Beireis' Tree Frog, Giraffe Tree Frog, Hyla leucophyllata]
    keepingRank: 202
    taxonUrl: https://amphibiaweb.org/species/847
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.8
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.75
      lon: -59.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay 200–900 eggs on leaves over the water, and the tadpoles drop in.
  - id: dendropsophus-marmoratus
    scientificName: Dendropsophus marmoratus
    commonName: Marbled Tree Frog
    aliases: [Amazon Bird Poop Frog, Hyla marmorata]
    keepingRank: 273
    taxonUrl: https://amphibiaweb.org/species/859
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 4.5
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -4.25
      lon: -64.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    notes:
      breeding: Very heavy rain triggers a surface film of up to 1,500 eggs.
