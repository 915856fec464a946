genus: Melanophryniscus
family: Bufonidae
species:
  - id: melanophryniscus-stelzneri
    scientificName: Melanophryniscus stelzneri
    commonName: Bumblebee Toad
    aliases: [Bumblebee Walking Toad, Redbelly Toad]
    keepingRank: 184
    taxonUrl: https://amphibiaweb.org/species/350
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.8
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [20, 25]
      night: [16, 20]
      baskingMax: null
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 30]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -31.6
      lon: -64.75
      label: Sierras de Córdoba, Argentina
    cautions:
      - "Wild-caught toads carry skin toxins: wash your hands after contact."
    text:
      diet: >-
        This toad can manage only very small prey and hunts by day. Offer small flightless fruit flies,
        springtails and aphids five or six times a week, and keep dwarf woodlice in the soil. Dust each meal
        with calcium and vitamins including D3, with preformed vitamin A about twice a month. Toadlets need
        the smallest springtails constantly available.
    notes:
      breeding: >-
        Rest at 8–12 °C for about six weeks, then flood to 2–3 cm. Females lay 100–350 eggs in small clumps
        rather than strings.
      health: A grassland toad that sickens in a wet dart frog tank and drowns in deep water.
