genus: Calyptocephalella
family: Calyptocephalellidae
species:
  - id: calyptocephalella-gayi
    scientificName: Calyptocephalella gayi
    commonName: Helmeted Water Toad
    aliases: [Chilean Giant Frog, Caudiverbera caudiverbera]
    keepingRank: 427
    taxonUrl: https://amphibiaweb.org/species/2585
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 18
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 14
    citesAppendix: III
    temperature:
      day: [17, 23]
      night: [13, 18]
      baskingMax: null
      water: [16, 21]
    humidity:
      percent: [60, 85]
    enclosure:
      sizeCm: [120, 60, 50]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -37.25
      lon: -72.25
      label: Biobío, Chile
      source: iucn_amphibians_2017
    cautions:
      - "It lunges and bites hard, and eats any tank mate: use tongs and house it alone."
    text:
      diet: >-
        Feed earthworms, whole freshwater fish, crayfish and large insects from long tongs, with sinking
        carnivore pellets if accepted. Adults eat once or twice a week and juveniles every other day. Whole
        prey supplies calcium; add a multivitamin weekly when using thawed food. Avoid goldfish and rodents.
      breeding: >-
        Breeding needs a pond-sized tank and a similar-sized pair. After a winter at 10–12 °C, warming water
        and longer days start the male calling. Females lay 1,000–10,000 eggs among plants in the shallows.
        The tadpoles eat algae wafers and fish food, reach 15 cm and take from five months to over a year to
        transform.
      health: >-
        A cool-water frog that becomes prone to infection above 24 °C. Use strong filtration with gentle flow,
        keep ammonia and nitrite at zero and provide a shallow shelf and no gravel. Test new animals for
        chytrid fungus. See an exotics vet for red skin, ulcers, cloudy eyes, bloating or a soft jaw.
