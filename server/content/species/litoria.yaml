genus: Litoria
family: Hylidae
species:
  - id: litoria-aurea
    scientificName: Litoria aurea
    commonName: Green and Golden Bell Frog
    aliases: [Green Bell Frog, Ranoidea aurea]
    keepingRank: 466
    taxonUrl: https://amphibiaweb.org/species/1219
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 8
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [21, 26]
      night: [15, 20]
      baskingMax: 30
      water: [19, 24]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [90, 45, 60]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -33.75
      lon: 150.25
      label: New South Wales, Australia
      source: iucn_amphibians_2017
    cautions:
      - Threatened in Australia, where keeping needs a licence.
    text:
      health: >-
        This pond frog is very susceptible to chytrid fungus, so quarantine and test newcomers and provide a
        warm, dry basking perch above the water. Filter the pool and change a third of it weekly. Weak legs or
        a soft jaw suggest calcium deficiency. See an exotics vet promptly for heavy shedding with lethargy,
        red belly skin, sores, a raw snout or swelling.
    notes:
      diet: It feeds by day too and eats smaller frogs, so house by size.
      breeding: A winter at 12–15 °C and spring warmth trigger a floating mat of 2,000–10,000 eggs.
  - id: litoria-caerulea
    scientificName: Litoria caerulea
    commonName: White's Tree Frog
    aliases:
      [
        Dumpy Frog,
        Dumpy Tree Frog,
        Australian Green Tree Frog,
        Ranoidea caerulea,
        Pelodryas caerulea,
        Hyla caerulea
      ]
    keepingRank: 10
    taxonUrl: https://amphibiaweb.org/species/1348
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 10
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: 30
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -22.75
      lon: 139.75
      label: Western Queensland, Australia
      source: iucn_amphibians_2017
    text:
      diet: >-
        Feed gut-loaded crickets, roaches and locusts, with an occasional earthworm, none longer than the
        space between the eyes. Adults need only three or four insects two or three times a week; froglets eat
        daily. Dust with calcium at most meals and a multivitamin containing vitamin A weekly. These frogs beg
        and fatten easily, so skip mice, keep waxworms rare and cut back if the ridges above the eardrums
        start to droop.
      breeding: >-
        Breed healthy adults of two years or more. Give six weeks of drier rest at about 18–20 °C with little
        food and fresh water, then warm them, feed well and use a rain chamber each evening. Females lay
        500–3,000 eggs, which hatch in one to three days. Rear tadpoles uncrowded at 26–28 °C on spirulina and
        fish flake. They transform in four to eight weeks and need a ramp and small crickets.
      health: >-
        Obesity is the usual problem, shown by folds over the eardrums and eyes and sometimes white fat
        deposits in the cornea. Constantly wet, stuffy tanks cause bacterial skin disease, so let the
        enclosure dry between mistings and change the water bowl daily. A soft jaw or weak legs suggests
        calcium deficiency. See an exotics vet promptly for reddened thighs, sores, swelling or heavy shedding
        with lethargy, which may be chytrid fungus. Handle with wet gloves.
  - id: litoria-infrafrenata
    scientificName: Litoria infrafrenata
    commonName: White-lipped Tree Frog
    aliases: [Giant Tree Frog, Nyctimystes infrafrenatus, Sandyrana infrafrenata]
    keepingRank: 93
    taxonUrl: https://amphibiaweb.org/species/1257
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 12
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [90, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -5.75
      lon: 140.75
      label: South Papua, Indonesia
      source: iucn_amphibians_2017
    text:
      diet: >-
        Offer adult crickets, locusts and roaches after dark, four or five items two or three times a week,
        and feed juveniles daily. Nervous imports often refuse tongs, so use a smooth-sided bowl fixed among
        the branches and leave them undisturbed. Gut-load the insects, dust with calcium at most meals and
        give a multivitamin with vitamin A weekly. Moths and earthworms add variety; rodents are too fatty and
        are not needed.
      breeding: >-
        This frog is bred far less often than White's tree frog. Give two drier months at 21–24 °C, then heavy
        feeding and nightly rain in a large chamber with 10 cm of water at 26 °C. Males bark loudly and grow
        dark thumb pads. Females lay from a few hundred to over 2,000 eggs in clumps, hatching in about two
        days. Tadpoles eat algae wafers and fish flake and transform in around eight weeks.
      health: >-
        Most are wild-caught and arrive dehydrated, with worms and damaged snouts. Quarantine for two months
        and have droppings and a chytrid swab tested. They leap hard when startled, so cover three sides of
        the enclosure and provide broad leaves and thick perches. Brown colouring is normal at times, but a
        frog that stays dark, thin and low down is unwell. See an exotics vet for that, or for a raw nose,
        cloudy eyes or red skin.
  - id: litoria-rubella
    scientificName: Litoria rubella
    commonName: Desert Tree Frog
    aliases: [Little Red Tree Frog, Naked Tree Frog]
    keepingRank: 751
    taxonUrl: https://amphibiaweb.org/species/1304
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.5
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [24, 30]
      night: [18, 23]
      baskingMax: 32
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -22.75
      lon: 134.75
      label: Northern Territory, Australia
      source: iucn_amphibians_2017
    notes:
      breeding: Warm rain triggers 40–300 eggs in a surface film; tadpoles can transform within a month.
      health: >-
        Keep it airy and fairly dry, with tight bark crevices and a shallow dish that never runs out.
