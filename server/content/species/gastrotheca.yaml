genus: Gastrotheca
family: Hemiphractidae
species:
  - id: gastrotheca-marsupiata
    scientificName: Gastrotheca marsupiata
    commonName: Andean Marsupial Frog
    aliases: [Common Marsupial Frog]
    keepingRank: 639
    taxonUrl: https://amphibiaweb.org/species/1386
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 4.3
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    temperature:
      day: [17, 22]
      night: [10, 15]
      baskingMax: 25
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -16.75
      lon: -67.75
      label: La Paz Department, Bolivia
      source: iucn_amphibians_2017
    text:
      diet: >-
        Feed crickets, flies, small roaches and moths at dusk, none longer than the space between the eyes.
        Adults eat three times a week and froglets daily. Dust with calcium at most meals and a multivitamin
        with vitamin A weekly. Keep feeding a female while she carries eggs, using smaller items.
      breeding: >-
        A cool, drier spell followed by regular spraying starts courtship on land. The male pushes about
        100–170 eggs into a pouch on the female's back, where they develop for two to three months. She then
        releases tadpoles into shallow water. Rear them at 18–20 °C on spirulina and fish flake; froglets need
        UVB and dusted fruit flies.
      health: >-
        A high Andean frog that needs cold nights and fresh air, and declines if the whole enclosure stays
        above 24 °C. Young are very prone to calcium deficiency, seen as bent legs or spasms. Test newcomers
        for chytrid fungus. See an exotics vet for skin sores, weight loss or discharge from the pouch.
