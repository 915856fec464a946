genus: Pyxicephalus
family: Pyxicephalidae
text:
  diet: >-
    Feed roaches, locusts, crickets and earthworms from long tongs, every day or two for juveniles and once or
    twice a week for adults. Dust with calcium at most meals and a multivitamin with vitamin A weekly. Whole
    freshwater fish makes an occasional change. Rodents quickly cause obesity and are not needed.
  breeding: >-
    Rest healthy adults with empty guts for two to three months in drier soil at about 20 °C, then give warm,
    heavy rain over a wide pool 5–10 cm deep. Eggs hatch in about two days. Tadpoles eat fish food and each
    other, and transform in three to four weeks at 28 °C. Separate the froglets.
  health: >-
    Obesity, calcium deficiency and swallowed substrate cause most illness. Provide deep, plain soil and a
    shallow bowl changed daily. A dry or cool frog buries itself in a cocoon of skin, which should never be
    peeled. See an exotics vet for a soft jaw, fluid swelling, red skin, a prolapse or a hard belly with no
    droppings.
species:
  - id: pyxicephalus-adspersus
    scientificName: Pyxicephalus adspersus
    commonName: African Bullfrog
    aliases: [Pixie Frog, Pyxie Frog, Giant African Bullfrog]
    keepingRank: 87
    taxonUrl: https://amphibiaweb.org/species/4966
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: burrowing
    adultLengthCm: 18
    lifespanYears: [15, 30]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [25, 29]
      night: [20, 24]
      baskingMax: 31
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -21.25
      lon: 24.25
      label: Central District, Botswana
      source: iucn_amphibians_2017
    cautions:
      - "Tooth-like spikes on the lower jaw give a deep bite: feed with tongs and house it alone."
    text:
      diet: >-
        Base the diet on large roaches, locusts and earthworms, offered from long tongs. Juveniles grow very
        fast and eat every day or two; adults need a moderate meal every five to seven days. Dust with calcium
        at most meals and a multivitamin with vitamin A weekly. Whole freshwater fish adds variety. Limit mice
        to one a month at most, since obesity is the commonest problem, and never offer live rodents or plain
        meat.
      breeding: >-
        Males are twice the length of females and fight, so use one pair in a very large enclosure. Rest them
        with empty guts for two to three months in drying soil at about 20 °C, then give heavy, warm rain over
        a pool 5–10 cm deep. They spawn by day, laying 3,000–4,000 eggs that hatch in two days. Tadpoles eat
        fish food and transform in about three weeks at 28 °C. Separate the cannibalistic froglets at once.
      health: >-
        Young frogs develop soft jaws and bent legs without enough calcium and D3, while adults tend to
        obesity and fatty liver. Stones, bark and moss swallowed with food block the gut, so use 15–20 cm of
        plain damp soil. Change the soaking bowl daily. If it forms a cocoon, check warmth and moisture and do
        not peel it. See an exotics vet for fluid swelling, red skin, cloudy eyes, a prolapse or straining
        without droppings.
  - id: pyxicephalus-edulis
    scientificName: Pyxicephalus edulis
    commonName: Dwarf African Bullfrog
    aliases: [Dwarf Pixie Frog, Edible Bullfrog, Lesser Bullfrog]
    keepingRank: 343
    taxonUrl: https://amphibiaweb.org/species/4967
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 10
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [75, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -16.25
      lon: 31.75
      label: Tete, Mozambique
      source: iucn_amphibians_2017
    cautions:
      - "Tooth-like spikes on the lower jaw give a deep bite: feed with tongs and house it alone."
    notes:
      breeding: >-
        It spawns at night, laying 900–3,500 eggs. The sexes are much closer in size than in the giant species.
