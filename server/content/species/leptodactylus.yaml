genus: Leptodactylus
family: Leptodactylidae
species:
  - id: leptodactylus-pentadactylus
    scientificName: Leptodactylus pentadactylus
    commonName: Smoky Jungle Frog
    aliases: [South American Bullfrog]
    keepingRank: 598
    taxonUrl: https://amphibiaweb.org/species/3353
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [24, 27]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -5.75
      lon: -62.75
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    cautions:
      - >-
        Its skin secretion burns eyes and cuts, causes sneezing and kills other frogs: wear gloves and house
        it alone.
    text:
      diet: >-
        Feed large roaches, locusts, crickets and earthworms after dark, twice a week for adults and every
        other day for juveniles. Dust with calcium at most meals and a multivitamin with vitamin A weekly.
        Although wild frogs eat small vertebrates, rodents should be no more than a rare extra.
      breeding: >-
        Rarely bred. Provide a burrow or hollow beside shallow water, and heavy rain after two drier months.
        Males have thick arms and thumb spines. The pair whips up a foam nest holding about 1,000 eggs.
        Tadpoles eat foam, eggs and each other, so rear them with space on meaty fish food.
      health: >-
        A powerful, nervous jumper that needs a dark burrow and covered sides to avoid snout injuries. It
        screams when seized, so move it in a tub. Change the large water bowl daily and have imports tested
        for worms. See an exotics vet for a raw nose, red skin, cloudy eyes or weak legs.
