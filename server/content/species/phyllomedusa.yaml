genus: Phyllomedusa
family: Hylidae
text:
  breeding: >-
    After two drier months, feed well and move the group to a rain chamber with broad-leaved plants hanging
    over water. The pair folds a leaf around the eggs, which must not be submerged. Tadpoles drop into the
    water after seven to ten days. Rear them at 24–26 °C on spirulina and floating flake, and move the
    froglets to an airy tub as soon as they climb out.
  health: >-
    Leaf frogs quickly develop skin infections in wet, still air, so use plenty of mesh, dry perches and a
    clean, shallow water dish. Imports are often dehydrated and carry worms; quarantine and test them. Never
    pull a frog off its branch. See an exotics vet promptly for discoloured patches, a raw snout, weak grip,
    cloudy eyes or sleeping on the floor.
species:
  - id: phyllomedusa-bicolor
    scientificName: Phyllomedusa bicolor
    commonName: Giant Waxy Monkey Frog
    aliases: [Giant Monkey Frog, Giant Leaf Frog, Bicolor Tree Frog, Kambo Frog]
    keepingRank: 104
    taxonUrl: https://amphibiaweb.org/species/642
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 11
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 9
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 60, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -3.75
      lon: -61.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - >-
        Its skin secretions contain potent toxins: wear gloves and keep them from eyes, mouth and cuts.
    text:
      diet: >-
        This slow climber stalks its prey along branches at night. Offer adult crickets, locusts and roaches
        in a smooth bowl fixed at perch height, or from tongs: four to six insects two or three times a week,
        and daily for juveniles. Gut-load them, dust with calcium at most meals and add a multivitamin with
        vitamin A weekly. Silkworms and moths can tempt a reluctant import. Rodents are too fatty and are not
        needed.
      breeding: >-
        Breeding is uncommon and needs a rain chamber about 1.5 m tall. Give two to three drier months, then
        heavy feeding and nightly rain, with large leaves above a pool. Males call loudly and wrestle. The
        pair folds leaves around several hundred to over 1,000 eggs, and tadpoles drop into the water after
        eight to ten days. Rear them at 25 °C on spirulina and floating flake for two to three months, then
        provide branches to climb out on.
      health: >-
        It lives in the breezy canopy and waxes its skin against drying, so a wet, closed tank soon causes
        bacterial sores. Provide mesh ventilation, dry perches as thick as its grip and a clean water bowl,
        misting lightly in the evening. Imports often arrive with rubbed snouts and heavy worm burdens and
        need a veterinary check. Seek help promptly for skin patches, cloudy eyes, weak grip, weight loss or a
        frog that rests on the floor.
  - id: phyllomedusa-hypochondrialis
    scientificName: Phyllomedusa hypochondrialis
    commonName: Tiger-legged Monkey Frog
    aliases: [Orange-legged Leaf Frog, Tiger Leg Tree Frog, Pithecopus hypochondrialis]
    keepingRank: 129
    taxonUrl: https://amphibiaweb.org/species/653
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 4
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 8
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 30
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -9.75
      lon: -55.75
      label: Mato Grosso, Brazil
      source: iucn_amphibians_2017
    cautions:
      - >-
        Its skin secretions contain potent toxins: wear gloves and keep them from eyes, mouth and cuts.
    text:
      diet: >-
        Feed after dark on crickets of about 1 cm, flies and small roach nymphs. Adults take three to five
        insects every two or three days, and froglets need fruit flies or pinhead crickets daily. They walk
        slowly towards prey, so a smooth cup fixed among thin branches helps them find it. Gut-load the
        insects, dust with calcium at most meals and give a multivitamin with vitamin A weekly. Remove stray
        crickets each morning.
      breeding: >-
        Give about two months of dry conditions with nights near 19 °C and a full water dish, then feed well
        and start evening rain. Supply plants with soft, narrow leaves above shallow water. The pair wraps
        40–110 eggs in a single folded leaf, and the tadpoles drop out after about eight days. Rear them at
        24–26 °C on spirulina and floating flake. They transform in seven to ten weeks, and froglets need good
        ventilation.
      health: >-
        It comes from seasonally dry country, and constant damp is the usual cause of skin infection and
        death. Use a mesh top, let the enclosure dry fully by day and keep a shallow dish of clean water for
        night-time soaking. Imports are often thin and carry worms, so have droppings tested. Brown colouring
        at night is normal. See an exotics vet for sunken eyes, skin blotches, twitching, a prolapse or
        sleeping on the floor.
  - id: phyllomedusa-sauvagii
    scientificName: Phyllomedusa sauvagii
    commonName: Waxy Monkey Tree Frog
    aliases: [Chacoan Monkey Frog, Painted-bellied Leaf Frog, Phyllomedusa sauvagei]
    keepingRank: 284
    taxonUrl: https://amphibiaweb.org/species/661
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 7.5
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 8
    temperature:
      day: [26, 31]
      night: [20, 24]
      baskingMax: 35
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: -23.75
      lon: -60.25
      label: Gran Chaco, Paraguay
      source: iucn_amphibians_2017
    cautions:
      - >-
        Its skin secretions contain potent toxins: wear gloves and keep them from eyes, mouth and cuts.
    notes:
      breeding: Rest at about 18–22 °C before the rain. Females lay 200–800 eggs in leaf nests.
      health: >-
        It needs dry air, bright light and a basking branch; rainforest humidity kills it. Solid white urates
        are normal.
  - id: phyllomedusa-tomopterna
    scientificName: Phyllomedusa tomopterna
    commonName: Super Tiger-legged Monkey Frog
    aliases: [Tiger-striped Leaf Frog, Barred Leaf Frog, Callimedusa tomopterna]
    keepingRank: 576
    taxonUrl: https://amphibiaweb.org/species/664
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 5.5
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 10
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -4.25
      lon: -62.75
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - >-
        Its skin secretions contain potent toxins: wear gloves and keep them from eyes, mouth and cuts.
    notes:
      breeding: Clutches hold about 50–100 eggs.
  - id: phyllomedusa-vaillantii
    scientificName: Phyllomedusa vaillantii
    commonName: White-lined Leaf Frog
    aliases: [White-lined Monkey Frog]
    keepingRank: 399
    taxonUrl: https://amphibiaweb.org/species/666
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 7
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 10
    temperature:
      day: [23, 27]
      night: [21, 23]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -5.25
      lon: -62.25
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - >-
        Its skin secretions contain potent toxins: wear gloves and keep them from eyes, mouth and cuts.
    notes:
      breeding: Nests hold about 200–1,000 eggs, and the tadpoles swim in shoals.
