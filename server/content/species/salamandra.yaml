genus: Salamandra
family: Salamandridae
species:
  - id: salamandra-salamandra
    scientificName: Salamandra salamandra
    commonName: Fire Salamander
    aliases: [European Fire Salamander]
    keepingRank: 149
    taxonUrl: https://amphibiaweb.org/species/4284
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 19
    lifespanYears: [15, 30]
    reproductiveMode: live
    temperature:
      day: [15, 20]
      night: [10, 16]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [80, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 44.25
      lon: 7.75
      label: Piedmont, Italy
      source: iucn_amphibians_2017
    cautions:
      - >-
        Glands behind the head release, and can squirt, a nerve toxin: wear wet gloves and keep it away from
        eyes and pets.
      - >-
        Protected in the wild in Europe, and salamander imports are restricted in the EU and North America to
        stop Bsal fungus.
    text:
      diet: >-
        Offer earthworms, small slugs from pesticide-free ground, woodlice and crickets at dusk. Adults need
        two meals a week of two or three items, and juveniles a meal every other day. Dust insects with
        calcium and use a multivitamin once a fortnight. Most learn to take food from blunt tongs, which makes
        intake easy to track. Keep waxworms for underweight animals, and feed little or nothing below 8 °C.
      breeding: >-
        Pairs mate on land, mostly in autumn, and need two to three months at 4–8 °C afterwards. In spring the
        female releases 10–50 gilled larvae into shallow water; a few Spanish forms bear fully formed young.
        Give her a dish 2–3 cm deep with easy exits, as adults drown. Rear larvae separately at 14–18 °C on
        daphnia and chopped worms. They leave the water after two to four months and mature at three or four
        years.
      health: >-
        Heat is the commonest killer: keep the enclosure below 22 °C and treat 25 °C as an emergency. Provide
        damp soil and leaf litter with both moist and drier bark hides, because sodden ground causes skin
        infection. The fungus Bsal is rapidly fatal to this species, so quarantine and swab every new
        amphibian and disinfect waste water. Small round ulcers, repeated shedding, lethargy or poor
        coordination need an exotics vet the same day.
