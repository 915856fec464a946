genus: Hemisus
family: Hemisotidae
species:
  - id: hemisus-marmoratus
    scientificName: Hemisus marmoratus
    commonName: Marbled Shovel-nosed Frog
    aliases: [Marbled Snout-burrower, Pig-nosed Frog]
    keepingRank: 348
    taxonUrl: https://amphibiaweb.org/species/1512
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 4
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 8
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 35, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 1.25
      lon: 30.75
      label: Lake Albert, Uganda
      source: iucn_amphibians_2017
    text:
      diet: >-
        It eats ants and termites on and under the ground. Offer pinhead crickets, fruit flies and tiny worms
        beneath a piece of bark three or four evenings a week, and stock the soil with springtails and dwarf
        woodlice. Dust with calcium at most meals and a multivitamin with vitamin A weekly.
      breeding: >-
        Rarely bred. At the end of a dry season the pair burrows beside a pool, and the female lays 80–250
        eggs in a chamber and guards them. The tadpoles wait there until rain floods the nest or she leads
        them to water. Rear them at about 26 °C on fish flake and spirulina.
      health: >-
        It digs head first, so provide 12–15 cm of soft, damp soil free of sharp bark or grit. Starvation is
        easy to miss in a frog so seldom seen: weigh it monthly. Imports need a worm check. See an exotics vet
        for a damaged snout, sores, weight loss or lying on the surface by day.
