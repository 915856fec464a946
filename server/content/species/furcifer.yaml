genus: Furcifer
family: Chamaeleonidae
species:
  - id: furcifer-pardalis
    scientificName: Furcifer pardalis
    commonName: Panther Chameleon
    aliases: [Ambilobe Panther Chameleon, Nosy Be Panther Chameleon, Chamaeleo pardalis]
    keepingRank: 35
    taxonUrl: https://reptile-database.reptarium.cz/Furcifer/pardalis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 45
    lifespanYears: [3, 7]
    reproductiveMode: eggs
    incubationDays: 240
    citesAppendix: II
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 32
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: This species is placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -15.25
      lon: 48.75
      label: Northern Madagascar
      source: gard_1_1
    text:
      diet: >-
        Rotate crickets, roaches, locusts, silkworms and flies, fed on greens and carrot and no longer than
        the gap between the eyes. Juveniles eat daily; adults need four or five insects every other day. Dust
        with plain calcium at every meal and with a multivitamin containing preformed vitamin A and D3 twice a
        month. Supply water by misting before and after the lights and by a daytime dripper.
      breeding: >-
        Pair animals from the same locality once over a year old. A receptive female is pale peach or pink;
        once mated she turns dark with orange bars and must be separated. She buries 15-35 eggs three to six
        weeks later in 20 cm of damp soil, and lays again from stored sperm. Incubate at 23-26 °C for seven to
        ten months. Unmated females also need a laying site.
      health: >-
        Keep each panther chameleon alone and out of sight of others. Swollen, sticky eyes often reflect too
        little vitamin A, while throat swelling can follow excess supplements or kidney disease. Weak UVB
        causes bent limbs and falls, and stagnant wet air causes respiratory infection. See a reptile vet
        promptly for daytime sleeping, sunken eyes, a swollen jaw, a tongue that will not retract or a female
        unable to lay.
