genus: Pipa
family: Pipidae
species:
  - id: pipa-pipa
    scientificName: Pipa pipa
    commonName: Surinam Toad
    aliases: [Star-fingered Toad, Suriname Toad]
    keepingRank: 111
    taxonUrl: https://amphibiaweb.org/species/5234
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 14
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 105
    temperature:
      day: [24, 28]
      night: [23, 26]
      baskingMax: null
      water: [24, 27]
    humidity:
      percent: [60, 90]
    enclosure:
      sizeCm: [100, 50, 60]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: -4.25
      lon: -62.75
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - Fully aquatic, and it swallows any tank mate that fits in its mouth.
    text:
      diet: >-
        This ambush feeder senses prey with its fingertips and sucks it in. Offer earthworms, pieces of whole
        freshwater fish and shrimp from tongs two or three times a week, and feed young daily. New imports may
        accept only live worms at first. Avoid goldfish and minnows, which destroy vitamin B1, and vary the
        fish. Whole prey supplies calcium; tuck a vitamin supplement into thawed food weekly. Remove leftovers
        the same evening.
      breeding: >-
        Breeding needs water at least 50 cm deep. Lower the level for some weeks, then refill with cooler,
        soft water; males call with sharp clicks. The pair somersaults for hours while the male presses 60–140
        eggs onto the female's back, where skin grows around them. House her alone and quietly. Fully formed
        toadlets emerge after three to five months. Move them to shallow water and feed blackworms and
        daphnia.
      health: >-
        Although it comes from murky water, it needs a cycled filter, zero ammonia and nitrite and a weekly
        change of a third. Use dim light, a guarded heater and a bare or fine sand floor, since gravel is
        sucked in with food. Imports often have parasites and scrapes that turn fungal. Fit a tight lid above
        an air gap. See an exotics vet for white patches, red skin, bloating, lopsided floating or two weeks
        without food.
