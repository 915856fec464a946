genus: Occidozyga
family: Dicroglossidae
species:
  - id: occidozyga-lima
    scientificName: Occidozyga lima
    commonName: Green Puddle Frog
    aliases: [Floating Frog, Indonesian Floating Frog, Pointed-tongued Floating Frog]
    keepingRank: 366
    taxonUrl: https://amphibiaweb.org/species/4850
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 3.3
    lifespanYears: [4, 6]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [24, 28]
      night: [22, 25]
      baskingMax: null
      water: [24, 27]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 30, 30]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 18.25
      lon: 103.25
      label: Bueng Kan, Thailand
      source: iucn_amphibians_2017
    text:
      diet: >-
        It feeds at the surface, so drop fruit flies and small crickets onto floating plants, and offer
        bloodworm or blackworms in the shallows. Feed small amounts every other day. Dust insects with calcium
        at most meals and a multivitamin with vitamin A weekly. It rarely takes pellets and often starves in
        community fish tanks.
    notes:
      breeding: >-
        Females lay up to 700 eggs in small batches. The tiny tadpoles need live brine shrimp and daphnia.
      health: Give it still water 10–15 cm deep, thick floating plants and a small bank.
