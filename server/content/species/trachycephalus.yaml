genus: Trachycephalus
family: Hylidae
species:
  - id: trachycephalus-resinifictrix
    scientificName: Trachycephalus resinifictrix
    commonName: Amazon Milk Frog
    aliases: [Mission Golden-eyed Tree Frog, Blue Milk Frog, Phrynohyas resinifictrix]
    keepingRank: 60
    taxonUrl: https://amphibiaweb.org/species/1024
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 8
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: 30
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -4.75
      lon: -62.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - "When stressed it oozes a milky toxin that burns eyes and cuts: handle with wet gloves."
    text:
      diet: >-
        Milk frogs feed eagerly on crickets, roaches and locusts, with occasional earthworms or silkworms.
        Give adults four to six insects two or three evenings a week and froglets a daily meal, none longer
        than the space between the eyes. Gut-load the insects, dust with calcium at most meals and add a
        multivitamin with vitamin A weekly. They fatten easily and swallow smaller companions, so skip rodents
        and house them by size.
      breeding: >-
        Wild frogs spawn in water-filled tree holes, so offer a deep bowl or tub with cork at the rim. After a
        drier month at about 22 °C, warmth, heavy feeding and evening rain start the males' loud calls.
        Females lay up to 2,500 floating eggs, which hatch in about a day. Rear tadpoles uncrowded at 25 °C on
        fish flake, as hungry ones eat each other. They transform in three to six weeks.
      health: >-
        They soak and defecate in their water, so change it daily and wipe the glass and perches weekly. Wet,
        stagnant air causes bacterial skin disease. The bold juvenile pattern normally fades and the skin
        roughens with age. Fast-growing young are prone to calcium deficiency, seen as weak legs or a soft
        jaw. See an exotics vet for that, or for sores, cloudy eyes, bloating or a prolapse, and test
        newcomers for chytrid fungus.
  - id: trachycephalus-typhonius
    scientificName: Trachycephalus typhonius
    commonName: Veined Tree Frog
    aliases: [Common Milk Frog, Pepper Tree Frog, Trachycephalus venulosus, Phrynohyas venulosa]
    keepingRank: 520
    taxonUrl: https://amphibiaweb.org/species/1025
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 9
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [24, 29]
      night: [20, 24]
      baskingMax: 31
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -7.75
      lon: -58.75
      label: Southern Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - "When stressed it oozes a milky toxin that burns eyes and cuts: handle with wet gloves."
    notes:
      breeding: The first storms after a dry season trigger a surface film of several thousand eggs.
