genus: Furcifer
family: Chamaeleonidae
species:
  - id: furcifer-cephalolepis
    scientificName: Furcifer cephalolepis
    commonName: Comoro Islands Chameleon
    aliases: [Grande Comore Chameleon]
    keepingRank: 847
    taxonUrl: https://reptile-database.reptarium.cz/Furcifer/cephalolepis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 16
    lifespanYears: [2, 4]
    reproductiveMode: eggs
    incubationDays: 275
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [19, 22]
      baskingMax: 30
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -11.75
      lon: 43.25
      label: Grande Comore, Comoros
      source: gard_1_1
    notes:
      breeding: Lays four to nine eggs, which take about nine months at 23-25 °C.
  - id: furcifer-lateralis
    scientificName: Furcifer lateralis
    commonName: Carpet Chameleon
    aliases: [Jewel Chameleon, White-lined Chameleon, Chamaeleo lateralis]
    keepingRank: 75
    taxonUrl: https://reptile-database.reptarium.cz/Furcifer/lateralis
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 20
    lifespanYears: [2, 3]
    reproductiveMode: eggs
    incubationDays: 210
    citesAppendix: II
    temperature:
      day: [22, 27]
      night: [15, 20]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 22 to 30 °C by day, 20 to 22 °C at night and a hot
        spot of up to 33 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: -19
      lon: 47.5
      label: Central highlands, Madagascar
    text:
      diet: >-
        This small, fast-growing chameleon needs small prey: young crickets, flies, roach nymphs and little
        silkworms, with fruit flies for hatchlings. Feed juveniles and egg-carrying females daily, and other
        adults about five insects every other day. Give the insects greens first, dust with plain calcium, and
        use a multivitamin with vitamin A and D3 twice a month. Mist morning and evening and provide a slow
        dripper over the leaves.
      breeding: >-
        They mature at about six months. Introduce the female briefly, and remove her once she shows dark,
        vivid rejection colours. About a month later she buries 8-20 eggs in 15 cm of damp soil, and may lay
        again every two months. The eggs need a cool pause: roughly 45 days at 23 °C, 45 days at 14-17 °C,
        then about four months at 23-25 °C until they hatch.
      health: >-
        Carpet chameleons are naturally short-lived, and repeated clutches shorten a female's life further, so
        avoid overfeeding and always provide a laying site and calcium. They need cool nights and a cage that
        dries by day. Buy young captive-bred animals, since imported adults are often old and carry parasites.
        See a reptile vet promptly for sunken eyes, bent limbs, daytime sleeping, gaping or a female that digs
        without laying.
  - id: furcifer-oustaleti
    scientificName: Furcifer oustaleti
    commonName: Oustalet's Chameleon
    aliases: [Malagasy Giant Chameleon, Chamaeleo oustaleti]
    keepingRank: 130
    taxonUrl: https://reptile-database.reptarium.cz/Furcifer/oustaleti
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 60
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 300
    citesAppendix: II
    temperature:
      day: [24, 30]
      night: [18, 22]
      baskingMax: 35
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 75, 150]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -19.25
      lon: 45.75
      label: Western Madagascar
      source: gard_1_1
    text:
      diet: >-
        Offer large locusts, roaches, crickets and silkworms, fed on fresh greens. Juveniles grow quickly and
        eat daily, while adults need four or five large insects three times a week. Some take a little soft
        fruit, but rodents and birds are unnecessary. Dust with plain calcium at each meal and a multivitamin
        with vitamin A and D3 twice a month. Mist morning and evening and run a dripper for long drinks.
      breeding: >-
        Pair adults over a year old when misting increases after a cooler, drier season, and separate them
        after mating. About six weeks later the female buries 30-60 eggs in damp sandy soil at least 30 cm
        deep. Incubation takes nine to twelve months or longer at 24-28 °C, and a cooler spell of about two
        months helps the embryos to start developing. Plan housing for many hatchlings before breeding.
      health: >-
        This heavy chameleon needs thick, rough branches and a very large cage; thin perches and wire mesh
        cause foot sores and torn claws. Imports often carry gut worms and thread-like worms under the skin.
        Rapid growth without strong UVB and calcium bends the limbs. See a reptile vet for swollen feet, skin
        lumps, pus along the gums, sunken eyes, daytime sleeping or a female unable to lay.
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
  - id: furcifer-verrucosus
    scientificName: Furcifer verrucosus
    commonName: Warty Chameleon
    aliases: [Spiny Chameleon, Madagascar Giant Spiny Chameleon]
    keepingRank: 172
    taxonUrl: https://reptile-database.reptarium.cz/Furcifer/verrucosus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 50
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 240
    citesAppendix: II
    temperature:
      day: [25, 31]
      night: [18, 22]
      baskingMax: 35
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [100, 60, 150]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -21.25
      lon: 45.25
      label: Southern Madagascar
      source: gard_1_1
    notes:
      breeding: Lays about 30-50 eggs, which take seven to ten months at 24-27 °C.
      health: It comes from dry country and needs a cage that dries fully by day.
