genus: Ceratophrys
family: Ceratophryidae
text:
  diet: >-
    Feed earthworms, roaches, crickets and locusts from blunt tongs, with an occasional piece of whole
    freshwater fish. Juveniles eat every day or two and adults a moderate meal every five to seven days. Dust
    with calcium at most meals and a multivitamin weekly. Avoid goldfish and keep rodents rare, as they cause
    obesity. Feed away from loose moss and bark.
  breeding: >-
    Rest healthy adults for about two months in slightly cooler, drier soil, with an empty gut and water
    available. Then feed well and move a similar-sized pair to a rain chamber shallow enough to stand in. Eggs
    hatch in one to three days. The carnivorous tadpoles eat each other, so rear them apart on blackworms;
    they transform in three to five weeks.
  health: >-
    Provide damp soil deep enough to bury in, and replace soiled patches promptly, because waste is absorbed
    through the skin. A drooping jaw indicates calcium deficiency, and a hard lump with no droppings a
    blockage. Have wild-caught frogs checked for worms. Fluid swelling, red skin, cloudy eyes or rigid,
    outstretched legs need an exotics vet the same day.
species:
  - id: ceratophrys-aurita
    scientificName: Ceratophrys aurita
    commonName: Brazilian Horned Frog
    aliases: [Wied's Horned Frog]
    keepingRank: 346
    taxonUrl: https://amphibiaweb.org/species/5718
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 16
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [90, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -22.45
      lon: -43
      label: Serra do Mar, Rio de Janeiro, Brazil
    cautions:
      - "Bites hard and holds on: feed with tongs. It will eat any tank mate, so house it alone."
    notes:
      breeding: Rarely bred; large females lay several thousand eggs.
      health: An Atlantic Forest frog that needs cooler, steadily moist conditions than Cranwell's.
  - id: ceratophrys-calcarata
    scientificName: Ceratophrys calcarata
    commonName: Colombian Horned Frog
    aliases: [Venezuelan Horned Frog]
    keepingRank: 517
    taxonUrl: https://amphibiaweb.org/species/5719
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 7.5
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [26, 30]
      night: [22, 25]
      baskingMax: null
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 10.25
      lon: -72.25
      label: Zulia, Venezuela
      source: iucn_amphibians_2017
    cautions:
      - "Bites hard and holds on: feed with tongs. It will eat any tank mate, so house it alone."
    notes:
      breeding: The first rain after a warm, dry rest triggers roughly 1,000–2,000 eggs.
  - id: ceratophrys-cornuta
    scientificName: Ceratophrys cornuta
    commonName: Surinam Horned Frog
    aliases: [Amazonian Horned Frog]
    keepingRank: 164
    taxonUrl: https://amphibiaweb.org/species/5720
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 10
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [24, 28]
      night: [22, 24]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -4.75
      lon: -64.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - "Bites hard and holds on: feed with tongs. It will eat any tank mate, so house it alone."
    notes:
      diet: >-
        Wild adults eat mostly frogs and often refuse insects, so choose a captive-bred animal that already
        feeds.
      breeding: Females lay 300–2,000 eggs. Give only a mildly drier season, with deep leaf litter.
  - id: ceratophrys-cranwelli
    scientificName: Ceratophrys cranwelli
    commonName: Cranwell's Horned Frog
    aliases: [Pacman Frog, Pac-Man Frog, Chacoan Horned Frog]
    keepingRank: 67
    taxonUrl: https://amphibiaweb.org/species/5721
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: burrowing
    adultLengthCm: 11
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 28]
      night: [20, 24]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -24.75
      lon: -60.75
      label: Formosa, Argentina
      source: iucn_amphibians_2017
    cautions:
      - "Bites hard and holds on: feed with tongs. It will eat any tank mate, so house it alone."
    text:
      diet: >-
        Use blunt tongs to offer earthworms, roaches, crickets and locusts no longer than the frog's mouth is
        wide. Froglets eat every day or two; adults need a moderate meal every five to ten days. Dust with
        calcium at most meals and a multivitamin with vitamin A weekly. A prepared horned frog food is a
        useful extra. Mice cause obesity and should be rare, and goldfish are unsuitable. An adult should look
        round, not wider than long.
      breeding: >-
        Males are smaller, with dark throats and thumb pads. Rest healthy adults with empty guts for two
        months at about 20 °C in drier soil, then warm, feed and move them to a rain chamber with water
        shallow enough to stand in. Females scatter 1,000–4,000 eggs, which hatch in about two days. The
        tadpoles are cannibals: rear them apart at 26 °C on blackworms. They transform in three to five weeks.
      health: >-
        Fast-growing young develop a soft jaw and bent legs without calcium and vitamin D3. Swallowed moss,
        bark or gravel blocks the gut, so use plain damp soil and keep it clean. A cool or dry frog forms a
        papery cocoon: correct the conditions and never peel it. Albinos need plenty of shade from UVB. See an
        exotics vet urgently for fluid swelling, red skin, a prolapse or rigid, twitching legs, and keep the
        water dish shallow.
  - id: ceratophrys-ornata
    scientificName: Ceratophrys ornata
    commonName: Ornate Horned Frog
    aliases: [Argentine Horned Frog, Bell's Horned Frog, Ornate Pacman Frog]
    keepingRank: 42
    taxonUrl: https://amphibiaweb.org/species/5723
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: burrowing
    adultLengthCm: 12
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [23, 27]
      night: [18, 22]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -35.25
      lon: -61.25
      label: Buenos Aires Province, Argentina
      source: iucn_amphibians_2017
    cautions:
      - "Bites hard and holds on: feed with tongs. It will eat any tank mate, so house it alone."
    text:
      diet: >-
        This ambush feeder eats far more than it needs. Give adults a few earthworms, roaches or locusts every
        seven to ten days, and growing young smaller meals every day or two, always from blunt tongs. Dust
        with calcium at most meals and add a multivitamin with vitamin A weekly. Whole freshwater fish can be
        an occasional change, but not goldfish. Rodents are best left out, as the fat collects in the liver
        and eyes.
      breeding: >-
        Coming from the temperate Pampas, it needs a cooler rest than other horned frogs: about two months at
        15–18 °C, with an empty gut and access to water. Warm and feed the pair, then give them rain over
        shallow water, watching that the larger female does not eat the male. She lays 1,000–2,000 eggs, which
        hatch in about two days. Rear the carnivorous tadpoles separately on worms; they leave the water in
        about a month.
      health: >-
        Obesity shortens many lives, and white patches in the cornea are a sign of too much fat. A drooping
        jaw or weak strike points to calcium or vitamin A deficiency. The frog sits in its own waste, so
        spot-clean often, replace the soil monthly and change the shallow water dish daily. Keep it below 30
        °C. See an exotics vet for red skin, fluid swelling, spasms or a hard belly with no droppings.
