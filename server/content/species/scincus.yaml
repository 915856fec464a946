genus: Scincus
family: Scincidae
species:
  - id: scincus-scincus
    scientificName: Scincus scincus
    commonName: Sandfish Skink
    aliases: [Sandfish, Common Sandfish]
    keepingRank: 108
    taxonUrl: https://reptile-database.reptarium.cz/Scincus/scincus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 18
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [27, 34]
      night: [19, 23]
      baskingMax: 48
    humidity:
      percent: [20, 35]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 22.25
      lon: 20.25
      label: South-eastern Libya
      source: gard_1_1
    text:
      diet: >-
        Sandfish detect prey through vibrations, so release crickets, small roaches, locust hoppers and the
        occasional mealworm or beetle onto the sand by day. Feed juveniles daily and adults four or five
        insects three times a week. Give the insects vegetables first, dust with calcium, and use a
        multivitamin every two weeks. Remove uneaten prey. Keep a small water dish on a firm slab, where it
        will not fill with sand.
      breeding: >-
        Sandfish are rarely bred. Keep a single pair, and rest them for about two months at 15-20 °C after
        their guts have emptied. Mating follows the return of strong heat in spring. The female lays two to
        eight eggs deep in slightly damp sand, so keep one lower corner moist. Lift them unturned into barely
        moist vermiculite at 29-31 °C, where they take about two months to hatch.
      health: >-
        They need at least 15 cm of fine, dry, rounded sand to swim through; coarse or sharp grains damage the
        skin and eyes, and general dampness causes infection. Heat from above so that they can dive to cool
        off, and rest rocks on the floor. Nearly all are imports and need a faecal test. See a reptile vet if
        one lies listless on the surface, loses weight, or has swollen eyes or sores.
