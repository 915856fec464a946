genus: Leiolepis
family: Agamidae
species:
  - id: leiolepis-belliana
    scientificName: Leiolepis belliana
    commonName: Butterfly Agama
    aliases: [Common Butterfly Lizard, Bell's Butterfly Lizard]
    keepingRank: 155
    taxonUrl: https://reptile-database.reptarium.cz/Leiolepis/belliana
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 40
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [27, 32]
      night: [22, 25]
      baskingMax: 43
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [150, 60, 70]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 14.75
      lon: 101.75
      label: Central Thailand
      source: gard_1_1
    text:
      diet: >-
        Butterfly agamas are omnivores. Offer chopped dandelion, spring greens, grated squash and edible
        flowers daily, and crickets, locusts or roaches three times a week; juveniles need insects every day.
        Feed in late morning, after they have emerged and basked. Dust food with calcium at most meals and use
        a multivitamin weekly. Keep fruit and mealworms as treats. Provide a shallow dish and spray one end
        each morning.
      breeding: >-
        Captive breeding is uncommon and depends on deep burrows. Keep a single pair, give two drier months
        about 4 °C cooler, then increase heat, food and spraying. The female lays three to eight eggs
        underground, so search carefully when she reappears thinner. Incubate at 29-30 °C in slightly moist
        vermiculite for roughly two to three months. Hatchlings have reddish tails and should be reared
        separately on small insects and greens.
      health: >-
        Nearly all are wild-caught and arrive thin, dehydrated and carrying worms, so arrange a faecal test.
        Without at least 30 cm of sandy soil, damp enough below to hold a tunnel, they stay stressed and rub
        their snouts raw. A cool basking site stops them eating, and weak UVB causes a soft jaw. See a reptile
        vet for sunken eyes, prominent hips, skin sores, tremors or swollen toes.
  - id: leiolepis-guttata
    scientificName: Leiolepis guttata
    commonName: Giant Butterfly Agama
    aliases: [Spotted Butterfly Lizard]
    keepingRank: 691
    taxonUrl: https://reptile-database.reptarium.cz/Leiolepis/guttata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 55
    lifespanYears: [8, 13]
    reproductiveMode: eggs
    incubationDays: 64
    temperature:
      day: [27, 32]
      night: [22, 25]
      baskingMax: 45
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [180, 75, 75]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 12.75
      lon: 108.75
      label: South-central coast, Vietnam
      source: gard_1_1
    notes:
      diet: >-
        Leaves, flowers and grated vegetables should make up over half of an adult's food; offer them daily.
      breeding: Lays about three to eight eggs in its burrow. Incubate at 29-30 °C.
      health: Needs 40 cm of sandy soil, damp below, in which to dig.
