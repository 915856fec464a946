genus: Bombina
family: Bombinatoridae
text:
  diet: >-
    Feed small crickets, chopped earthworms, woodlice and flies on land, three times a week for adults and
    daily for toadlets. They seize prey with the jaws, so keep items narrower than the head. Dust with calcium
    at most meals and a multivitamin weekly. Insects fed on carrot, or a carotenoid supplement, keep the belly
    colour bright. Avoid mealworms.
  breeding: >-
    Winter healthy adults for two to three months at 5–8 °C in damp moss, after a two-week fast. Longer days
    and fresh, shallow water near 20 °C then start the males calling. Eggs are stuck to plants in small clumps
    and hatch in about a week. Rear tadpoles apart from adults on spirulina and fish flake; they transform in
    six to ten weeks.
  health: >-
    Dirty water causes most illness, so filter gently, change a third weekly and provide a land area that
    dries on top. Avoid gravel small enough to swallow and temperatures above 28 °C. They can carry chytrid
    fungus without signs, so test newcomers. See an exotics vet for bloating, ulcers, cloudy eyes, twitching
    or a soft jaw.
species:
  - id: bombina-bombina
    scientificName: Bombina bombina
    commonName: European Fire-bellied Toad
    keepingRank: 808
    taxonUrl: https://amphibiaweb.org/species/2041
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 4.5
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [20, 25]
      night: [15, 19]
      baskingMax: 28
      water: [18, 23]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 40, 35]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 50.75
      lon: 32.75
      label: Chernihiv region, Ukraine
      source: iucn_amphibians_2017
    cautions:
      - >-
        Skin secretions irritate eyes and cuts and can poison tank mates: wash your hands and keep it with its
        own species only.
      - "Strictly protected in the EU: keep proof of captive breeding."
    notes:
      breeding: Females lay 80–300 eggs in sunny, well-planted water about 15 cm deep.
  - id: bombina-maxima
    scientificName: Bombina maxima
    commonName: Giant Fire-bellied Toad
    aliases: [Yunnan Firebelly Toad, Large-webbed Bell Toad]
    keepingRank: 632
    taxonUrl: https://amphibiaweb.org/species/2043
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 7
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 9
    temperature:
      day: [17, 22]
      night: [12, 17]
      baskingMax: 25
      water: [15, 20]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [80, 40, 35]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 26
      lon: 101
      label: Yunnan, China
    cautions:
      - >-
        Skin secretions irritate eyes and cuts and can poison tank mates: wash your hands and keep it with its
        own species only.
    notes:
      breeding: Females lay roughly 50–200 large eggs over several spawnings.
      health: A highland toad that needs more land than its relatives and air below 25 °C.
  - id: bombina-orientalis
    scientificName: Bombina orientalis
    commonName: Oriental Fire-bellied Toad
    aliases: [Fire-bellied Toad, Firebelly Toad, FBT]
    keepingRank: 30
    taxonUrl: https://amphibiaweb.org/species/2045
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 5
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [20, 24]
      night: [16, 20]
      baskingMax: 27
      water: [19, 23]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 40, 35]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 44.25
      lon: 128.75
      label: Heilongjiang, China
      source: iucn_amphibians_2017
    cautions:
      - >-
        Skin secretions irritate eyes and cuts and can poison tank mates: wash your hands and keep it with its
        own species only.
    text:
      diet: >-
        These toads hunt by day and notice only moving food. Offer four or five small crickets, roach nymphs,
        woodlice or pieces of earthworm three times a week, on land so that the powder stays on; toadlets eat
        daily. Dust with calcium at most meals and a multivitamin with vitamin A weekly. Captive-bred young
        have yellow bellies unless given carotenoids, so gut-load insects with carrot and red pepper. Avoid
        mealworms and watch that each toad gets its share.
      breeding: >-
        Cool healthy, fasted adults to 8–12 °C for six to eight weeks, then raise the temperature and day
        length and add fresh water. Males give a soft hooting call and develop dark pads on the forearms.
        Females attach 40–250 eggs to plants in small clumps. Move them to water at 21–23 °C, where they hatch
        in about five days. Tadpoles eat spirulina and fish flake and transform in five to eight weeks,
        needing an easy ramp.
      health: >-
        Waste and skin toxins build up in the water, so use a gentle filter, change a third each week and
        provide shallows and dry land. Gravel is easily swallowed with food. Keep the tank below 28 °C.
        Imports may carry chytrid fungus without signs, so quarantine and test them. Arching to show the belly
        means the toad feels threatened. See an exotics vet for bloating, ulcers, cloudy eyes, spasms or a jaw
        that will not close.
  - id: bombina-variegata
    scientificName: Bombina variegata
    commonName: Yellow-bellied Toad
    keepingRank: 634
    taxonUrl: https://amphibiaweb.org/species/2046
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 4.5
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [19, 24]
      night: [14, 18]
      baskingMax: 27
      water: [17, 22]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 40, 35]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 46.25
      lon: 14.75
      label: Central Slovenia
      source: iucn_amphibians_2017
    cautions:
      - >-
        Skin secretions irritate eyes and cuts and can poison tank mates: wash your hands and keep it with its
        own species only.
      - "Strictly protected in the EU: keep proof of captive breeding."
    notes:
      breeding: "Freshly filled, bare puddles trigger spawning: 45–170 eggs in small clumps."
