genus: Leptopelis
family: Arthroleptidae
text:
  diet: >-
    Offer crickets, small roaches and locusts after dark, with occasional earthworms, none longer than the
    space between the eyes. Adults eat four or five items two or three times a week, and young daily. Dust
    with calcium at most meals and a multivitamin with vitamin A weekly. A frog that has buried itself needs
    no food until it emerges.
  breeding: >-
    Rarely bred. Give two to three drier months, then heavy rain in an enclosure with a soil bank beside
    shallow water. The female buries large, yolky eggs in the damp soil, and after some weeks the eel-like
    tadpoles wriggle to the water. Rear them on fish flake and soaked leaves at 22–24 °C.
  health: >-
    These tree frogs dig in when dry, so provide 8 cm of clean, damp soil as well as branches. Nearly all are
    imports, often dehydrated and carrying worms or chytrid fungus, so quarantine and test them. See an
    exotics vet for cloudy or injured eyes, a raw snout, skin patches or weight loss.
species:
  - id: leptopelis-argenteus
    scientificName: Leptopelis argenteus
    commonName: Silvery Tree Frog
    aliases: [Silvery Forest Tree Frog]
    keepingRank: 668
    taxonUrl: https://amphibiaweb.org/species/3633
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 4.5
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -8.75
      lon: 37.75
      label: Lindi Region, Tanzania
      source: iucn_amphibians_2017
    notes:
      breeding: Clutch size is poorly recorded; close relatives lay about 100–200 eggs.
  - id: leptopelis-vermiculatus
    scientificName: Leptopelis vermiculatus
    commonName: Peacock Tree Frog
    aliases: [Big-eyed Tree Frog, Amani Forest Tree Frog]
    keepingRank: 320
    taxonUrl: https://amphibiaweb.org/species/3677
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 6.5
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    temperature:
      day: [21, 25]
      night: [17, 21]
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
      lat: -7.75
      lon: 36.25
      label: Udzungwa Mountains, Tanzania
      source: iucn_amphibians_2017
    notes:
      breeding: Clutches are thought to hold about 50–200 eggs.
      health: "A mountain-forest frog: keep it below 27 °C. Many turn from green to brown as they mature."
