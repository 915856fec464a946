genus: Salvator
family: Teiidae
species:
  - id: salvator-merianae
    scientificName: Salvator merianae
    commonName: Argentine Black and White Tegu
    aliases: [Argentine Tegu, Blue Tegu, Chacoan Tegu, Tupinambis merianae]
    keepingRank: 37
    taxonUrl: https://reptile-database.reptarium.cz/Salvator/merianae
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 125
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 60
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 48
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [250, 120, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
      derived: Placed in Ferguson zone 3 by a keepers' magazine; the index is chosen to suit that zone
      derivedFrom: animal_scene_2022
    range:
      lat: -15.75
      lon: -54.25
      label: Mato Grosso, Brazil
      source: gard_1_1
    cautions:
      - A large, powerful lizard whose bite can cause serious injury.
      - Banned or restricted in several US states, including Florida.
    text:
      diet: >-
        Feed hatchlings daily, mostly on roaches, locusts and worms, and adults two or three times a week. An
        adult's diet should be about 60% whole animal food, such as insects, snails, fish, quail and the
        occasional rodent, and 40% squash, greens, papaya and berries. Limit eggs and fatty mice. Dust
        boneless food with calcium, add a multivitamin weekly and use tongs or a dish, never fingers.
      breeding: >-
        Healthy adults brumate for three to five months at about 12-16 °C after a two-week fast, and mate
        within weeks of emerging. The female heaps up a nest of hay and leaves, lays 20-45 eggs and guards
        them fiercely, so remove the male beforehand. Incubate in damp vermiculite at 29-31 °C for about 58-65
        days. Have homes arranged first, since clutches are large.
      health: >-
        Obesity and fatty liver follow too many rodents and too little exercise. Fast-growing youngsters on
        boneless meat or weak UVB develop tremors and a soft jaw. Provide 30 cm or more of damp soil and check
        toes and tail tip for rings of old skin. Autumn sleepiness is normal if weight holds. See a vet for
        twitching, dragging legs, mouth swelling, constipation or weight loss during brumation.
  - id: salvator-rufescens
    scientificName: Salvator rufescens
    commonName: Red Tegu
    aliases: [Argentine Red Tegu, Tupinambis rufescens]
    keepingRank: 65
    taxonUrl: https://reptile-database.reptarium.cz/Salvator/rufescens
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 120
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [25, 31]
      night: [19, 24]
      baskingMax: 48
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [250, 120, 120]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: -26.25
      lon: -63.25
      label: Santiago del Estero, Argentina
      source: gard_1_1
    cautions:
      - A large, powerful lizard whose bite can cause serious injury.
      - Banned or restricted in several US states, including Florida.
    text:
      diet: >-
        Red tegus eat more plant food than other tegus and gain fat easily. Feed adults two or three times a
        week, with half the meal squash, greens, prickly pear, papaya and berries, and half insects, snails,
        whole fish or an occasional chick or mouse. Youngsters need insects on five or six days a week. Dust
        all boneless food with calcium, add a multivitamin weekly and keep a soaking tub filled.
      breeding: >-
        A winter rest of four to five months at 12-16 °C, begun with an empty gut, is usually needed for
        fertility. Introduce the pair two or three weeks after waking and watch for fighting. The female
        builds a nest of damp hay and leaf litter and defends her 15-35 eggs. Move them unturned to an
        incubator at 29-31 °C, where they hatch in about 58-70 days.
      health: >-
        Although it comes from the dry Chaco, this tegu shelters in humid burrows and sheds badly without
        deep, damp soil. Retained skin can cost it toes and the tail tip. Large jowls are normal in males, but
        a dragging belly and rolls at the neck mean obesity. See a reptile vet for tremors, a soft jaw,
        crusted lips, wheezing or straining, and never brumate a thin animal.
