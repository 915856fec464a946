genus: Mochlus
family: Scincidae
species:
  - id: mochlus-fernandi
    scientificName: Mochlus fernandi
    commonName: Fire Skink
    aliases: [African Fire Skink, Lepidothyris fernandi, Riopa fernandi, Lygosoma fernandi]
    keepingRank: 62
    taxonUrl: https://reptile-database.reptarium.cz/Mochlus/fernandi
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 33
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 52
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 34
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [100, 50, 50]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 4.25
      lon: 11.25
      label: Centre Region, Cameroon
      source: gard_1_1
    text:
      diet: >-
        Offer crickets, roaches, locusts, earthworms and silkworms, no longer than the head is wide. Feed
        juveniles daily and adults two or three times a week, in the morning or late afternoon when they
        emerge. Give the insects vegetables first, dust with calcium, and use a multivitamin every week or
        two. Keep fatty larvae as treats, as fire skinks are greedy. Mist daily and provide a shallow bowl of
        clean water.
      breeding: >-
        The sexes look alike, although males have broader heads, so introduce adults cautiously and separate
        any that fight. Increase misting and food after six to eight slightly cooler, drier weeks. The female
        buries about five to nine eggs in damp soil or beneath bark. Move them unturned to moist vermiculite
        at 27-29 °C, where they hatch in about 45-60 days. Rear the young separately on small crickets.
      health: >-
        Provide at least 15 cm of moist soil under leaf litter, with a dry basking area: dry bedding causes
        stuck skin and lost toes, while waterlogged soil causes blisters. Most are wild-caught and need a
        faecal test and a check for mites. Weigh monthly, as a buried skink can lose condition unseen. See a
        reptile vet for skin sores, swollen eyes, wheezing, a soft jaw or a thinning tail.
