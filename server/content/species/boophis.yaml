genus: Boophis
family: Mantellidae
text:
  diet: >-
    Offer crickets, flies, moths and small roaches after lights out, none longer than the space between the
    eyes. Adults eat four to six insects three times a week and froglets daily. Dust with calcium at most
    meals and a multivitamin with vitamin A weekly. Remove uneaten crickets each morning.
  breeding: >-
    Rarely bred. Give a drier winter of two to three months at 16–20 °C, then nightly rain over a shallow
    stream with stones and overhanging plants. Eggs are laid in the water. Tadpoles need clean,
    well-oxygenated water at 19–22 °C, graze algae and spirulina, and take several months to transform.
  health: >-
    These upland forest frogs suffer above 26 °C and in stale air. Provide mesh ventilation, broad leaves and
    clean, moving water. Almost all are wild-caught and arrive dehydrated, so quarantine them and test for
    worms and chytrid fungus. See an exotics vet for a rubbed snout, skin patches, cloudy eyes or weight loss.
species:
  - id: boophis-albilabris
    scientificName: Boophis albilabris
    commonName: White-lipped Bright-eyed Frog
    keepingRank: 697
    taxonUrl: https://amphibiaweb.org/species/4328
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 8
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [21, 25]
      night: [17, 21]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 90]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -16.25
      lon: 49.25
      label: North-eastern Madagascar
      source: iucn_amphibians_2017
    notes:
      breeding: Females lay 400–1,000 eggs, and gathering males fight.
  - id: boophis-luteus
    scientificName: Boophis luteus
    commonName: Green Bright-eyed Frog
    aliases: [Ankafana Bright-eyed Frog]
    keepingRank: 835
    taxonUrl: https://amphibiaweb.org/species/4347
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 4.5
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [20, 24]
      night: [17, 20]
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
      lat: -20.75
      lon: 47.75
      label: Eastern Madagascar
      source: iucn_amphibians_2017
    notes:
      breeding: Clutches of about 200 eggs, sometimes many more, are fixed to stones in the current.
  - id: boophis-madagascariensis
    scientificName: Boophis madagascariensis
    commonName: Madagascar Bright-eyed Frog
    keepingRank: 773
    taxonUrl: https://amphibiaweb.org/species/4348
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 7
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [20, 25]
      night: [17, 20]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 60]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -18.75
      lon: 48.25
      label: Alaotra-Mangoro, Madagascar
      source: iucn_amphibians_2017
    notes:
      breeding: Several hundred eggs are laid in shallow, slow water.
