genus: Rhinella
family: Bufonidae
species:
  - id: rhinella-margaritifera
    scientificName: Rhinella margaritifera
    commonName: South American Leaf Toad
    aliases: [Mitred Toad, Crested Forest Toad, Bufo typhonius, Bufo margaritifer]
    keepingRank: 415
    taxonUrl: https://amphibiaweb.org/species/228
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 6.5
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [23, 27]
      night: [21, 23]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 45, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -6.25
      lon: -57.25
      label: Pará, Brazil
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the eyes release a toxin that can harm pets and irritates eyes: wash your hands after
        contact.
    notes:
      diet: An ant eater that prefers many small insects, offered by day.
      breeding: Heavy rain triggers 200–1,500 eggs in shallow pools.
  - id: rhinella-marina
    scientificName: Rhinella marina
    commonName: Cane Toad
    aliases: [Marine Toad, Giant Toad, Bufo marinus]
    keepingRank: 57
    taxonUrl: https://amphibiaweb.org/species/229
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 28]
      night: [20, 24]
      baskingMax: 30
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.25
      lon: -61.75
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - >-
        Its skin toxin can kill a dog or cat and is dangerous if swallowed: wear gloves and keep it away from
        children and pets.
      - "Highly invasive: keeping is banned or licensed in Australia and several US states."
    text:
      diet: >-
        Give adults large roaches, locusts, crickets and earthworms twice a week, as much as is eaten in ten
        minutes; juveniles eat every day or two. Dust with calcium at most meals and a multivitamin with
        preformed vitamin A weekly. Cane toads will swallow almost anything, including stones and smaller
        toads, so feed from a dish or tongs. Dog food and regular mice cause obesity and should not be used.
      breeding: >-
        Give a drier two months at about 20–22 °C, then warm rain over a large pool 10–15 cm deep. Males have
        rougher skin and a low, purring trill. A female lays 8,000–30,000 eggs in strings, which hatch in two
        to three days, so plan to rear only a few. Tadpoles eat algae wafers and transform in four to eight
        weeks. Eggs and tadpoles are poisonous and must never reach drains or ponds.
      health: >-
        Obesity and parasites are the main problems, and wild-caught toads often bring lungworms and ticks, so
        have droppings tested in quarantine. They produce a lot of waste: change the soaking bowl daily and
        the soil monthly. Repeatedly missing prey suggests vitamin A deficiency. See an exotics vet for red
        belly skin, sores, swelling or a prolapse. If a pet mouths the toad, wipe its mouth with a wet cloth
        and go to a vet immediately.
