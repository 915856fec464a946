genus: Strophurus
family: Diplodactylidae
text:
  diet: >-
    Offer crickets, small roaches and moths at dusk, no longer than the gap between the eyes. Feed juveniles
    daily and adults about three times a week. Give the insects vegetables first, dust them with calcium, and
    use a multivitamin every two weeks. They drink droplets from twigs, so spray lightly two or three evenings
    a week.
  breeding: >-
    Cool adults to about 16-20 °C for six to eight weeks in winter, with empty guts. Pairs mate as warmth
    returns, and females bury soft-shelled eggs in a box of damp sand about once a month. Incubate unturned at
    27-28 °C. Limit the season by removing the male and cooling again, as females keep laying until exhausted.
  health: >-
    These geckos rest by day on thin branches in full light, so they need UVB and good ventilation. Without
    enough calcium, laying females develop tremors and soft jaws; in damp, stale air the skin becomes
    infected. Handle them as little as possible. See a reptile vet for weakness, weight loss, swollen eyes or
    retained eggs.
species:
  - id: strophurus-ciliaris
    scientificName: Strophurus ciliaris
    commonName: Northern Spiny-tailed Gecko
    keepingRank: 567
    taxonUrl: https://reptile-database.reptarium.cz/Strophurus/ciliaris
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 14
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 55
    citesAppendix: III
    temperature:
      day: [26, 31]
      night: [20, 24]
      baskingMax: 36
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -22.25
      lon: 131.75
      label: Northern Territory, Australia
      source: gard_1_1
    cautions:
      - Can squirt a sticky fluid from its tail that irritates the eyes.
    notes:
      breeding: Lays two eggs, which hatch in about 50-65 days.
  - id: strophurus-williamsi
    scientificName: Strophurus williamsi
    commonName: Eastern Spiny-tailed Gecko
    aliases: [Soft-spined Gecko]
    keepingRank: 485
    taxonUrl: https://reptile-database.reptarium.cz/Strophurus/williamsi
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 11
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 48
    citesAppendix: III
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 34
    humidity:
      percent: [40, 55]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -24.25
      lon: 146.75
      label: Central Queensland, Australia
      source: gard_1_1
    cautions:
      - Can squirt a sticky fluid from its tail that irritates the eyes.
    notes:
      breeding: Lays two eggs, which hatch in about 45-55 days.
