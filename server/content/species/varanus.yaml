genus: Varanus
family: Varanidae
text:
  diet: >-
    Feed whole prey. Small species live on gut-loaded roaches, crickets and locusts; larger ones also take
    snails, shellfish, fish, chicks and some rodents, all thawed if frozen. Juveniles eat daily and adults two
    to four times a week. Dust insects with calcium at most meals and a multivitamin weekly. Scatter or hide
    food to make the lizard work, and avoid dog food and plain meat.
  breeding: >-
    Heavier feeding and misting after a cooler or drier spell usually triggers breeding. Introduce adults
    under supervision and separate them if they fight. Every female, even one kept alone, needs deep, damp
    nesting soil or an enclosed nest box at 29 to 30 °C. Eggs follow about four to six weeks after mating.
    Incubate at 28 to 30 °C in humid air, without wetting the shells.
  health: >-
    The basking figure is a surface temperature: use a group of guarded flood lamps that heats the whole body,
    with a cool, humid retreat. Chronic dehydration causes gout and kidney failure, and overfeeding causes
    fatty liver disease. Retained skin can cut off toes. See a vet for swollen joints, tremors, a soft jaw or
    burns, and urgently if a gravid female becomes weak or stops digging without laying.
species:
  - id: varanus-acanthurus
    scientificName: Varanus acanthurus
    commonName: Ackie Monitor
    aliases: [Ackie, Ridge-tailed Monitor, Spiny-tailed Monitor, Red Ackie, Yellow Ackie]
    keepingRank: 77
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/acanthurus
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 63
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 105
    citesAppendix: II
    temperature:
      day: [26, 35]
      night: [21, 25]
      baskingMax: 60
    humidity:
      percent: [30, 60]
    enclosure:
      sizeCm: [150, 75, 120]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -20.75
      lon: 130.75
      label: Tanami Desert, Northern Territory, Australia
      source: gard_1_1
    text:
      diet: >-
        Feed mainly gut-loaded roaches, crickets and locusts, with silkworms and snails for variety. Juveniles
        eat daily and adults three or four times a week, as much as they catch in about ten minutes. Dust with
        calcium at most meals and a multivitamin weekly. Keep egg or a pinky mouse to a couple of times a
        month, because rich food causes obesity. Scatter insects among the rocks to encourage hunting, and
        provide fresh water.
      breeding: >-
        Ackies can mature within a year, but let females finish growing. Six to eight weeks of shorter days
        and cooler nights, followed by heavy feeding, triggers mating. The female lays 6 to 15 eggs about
        three to four weeks later and needs at least 40 cm of damp, diggable soil at 29 to 30 °C, even when
        kept alone. Eggs hatch in 95 to 120 days at 29 to 30 °C. Give extra calcium between clutches.
      health: >-
        The basking figure is the surface temperature of the hottest ledge, not the air; a stack of ledges
        lets the lizard choose. Deep soil that stays damp below prevents dehydration, gout and the retained
        skin that costs toes and tail tips. Weak UVB or too little calcium causes tremors and a soft jaw. See
        a vet for these signs or for burns, and urgently for a swollen, listless female, as egg binding is a
        leading killer.
  - id: varanus-albigularis
    scientificName: Varanus albigularis
    commonName: White-throated Monitor
    aliases: [Black-throated Monitor, Rock Monitor, Cape Monitor]
    keepingRank: 154
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/albigularis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 150
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 145
    citesAppendix: II
    temperature:
      day: [26, 33]
      night: [21, 25]
      baskingMax: 55
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [300, 150, 150]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -13.25
      lon: 28.75
      label: Central Zambia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    text:
      diet: >-
        Wild adults eat snails, beetles, millipedes and reptiles rather than many mammals. Feed juveniles
        gut-loaded roaches and locusts daily. Give adults two or three measured meals a week of large insects,
        farmed snails, crayfish, quail and chicks, with an occasional lean rodent or egg. Dust insects with
        calcium at most meals and a multivitamin weekly. Feed less in winter, use long tongs, and hide food to
        keep this heavy lizard moving.
      breeding: >-
        Pair adults of at least three years after two to three months of cooler, drier weather with reduced
        feeding. Supervise introductions and separate them afterwards. Four to six weeks after mating the
        female digs a burrow and lays 15 to 40 eggs, so she needs at least 60 cm of damp soil at about 29 °C.
        Incubate at 29 to 30 °C for roughly 130 to 170 days. Arrange homes before breeding.
      health: >-
        Obesity and fatty liver disease are the commonest killers; the belly should clear the ground when
        walking. Provide a humid burrow and a soaking tub, because chronic dehydration causes gout and kidney
        failure. The basking figure is a surface temperature, and several flood lamps must cover the whole
        body to avoid burns. Have imports checked for ticks and worms. See a vet for swollen joints, lethargy,
        wheezing or a female that fails to lay.
  - id: varanus-beccarii
    scientificName: Varanus beccarii
    commonName: Black Tree Monitor
    aliases: [Beccari's Monitor]
    keepingRank: 235
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/beccarii
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 90
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 165
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [23, 26]
      baskingMax: 45
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [180, 90, 180]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -6.25
      lon: 134.25
      label: Aru Islands, Indonesia
      source: gard_1_1
    notes:
      diet: Mostly insects, with an occasional pinky mouse or piece of crab.
      breeding: Lays 2 to 6 eggs in a raised nest box.
      health: "Dehydrates quickly: mist twice daily and offer water at perch height."
  - id: varanus-doreanus
    scientificName: Varanus doreanus
    commonName: Blue-tailed Monitor
    aliases: [Bluetail Monitor]
    keepingRank: 407
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/doreanus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 135
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 180
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [23, 26]
      baskingMax: 46
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [270, 135, 180]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -0.75
      lon: 132.25
      label: Bird's Head Peninsula, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    notes:
      breeding: Very rarely bred; clutches of up to about 10 eggs are reported.
      health: A nervous import that needs dense cover, a bathing pool and parasite tests.
  - id: varanus-dumerilii
    scientificName: Varanus dumerilii
    commonName: Dumeril's Monitor
    aliases: [Brown Rough-necked Monitor]
    keepingRank: 217
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/dumerilii
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 120
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 210
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 45
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [240, 120, 180]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    notes:
      diet: "A crab specialist: include crabs, crayfish and snails with its insects."
      breeding: Lays about 5 to 20 eggs.
      health: Needs a pool large enough to submerge in.
  - id: varanus-exanthematicus
    scientificName: Varanus exanthematicus
    commonName: Savannah Monitor
    aliases: [Bosc Monitor, Bosc's Monitor, Sav]
    keepingRank: 17
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/exanthematicus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 95
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 155
    citesAppendix: II
    temperature:
      day: [27, 34]
      night: [23, 26]
      baskingMax: 55
      derived: >-
        For this species, Austria's 2004 regulation gives 28 to 30 °C by day, 23 to 26 °C at night and a hot
        spot of up to 40 °C. Figures here that differ or are added are estimates of current practice,
        including the hotter basking surface.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
      published: austria_annex_3
    enclosure:
      sizeCm: [240, 120, 120]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 10.75
      lon: 12.25
      label: North-eastern Nigeria
      source: gard_1_1
    cautions:
      - >-
        Sold as a small hatchling, it reaches about a metre and has a crushing bite: feed with tongs.
    text:
      diet: >-
        This is an invertebrate specialist. Feed gut-loaded roaches, locusts, crickets, earthworms and farmed
        snails, with occasional crayfish or whole prawns. Juveniles eat daily and adults about three times a
        week. Dust with calcium at most meals and a multivitamin weekly. Keep rodents and eggs to rare treats
        and never use dog or cat food, since fatty diets kill many within a few years. Bury and scatter food
        so that the lizard has to dig.
      breeding: >-
        Few are bred in captivity. Give healthy adults of two to three years a drier season of about two
        months with little food, then mist heavily and feed generously. The female lays 15 to 40 eggs four to
        six weeks after mating, in at least 60 cm of damp soil near 29 °C; lone females need this too.
        Incubate at 29 to 30 °C for about five to six months and separate the hatchlings.
      health: >-
        It comes from seasonally wet grassland, not desert. Without deep, humid burrows it slowly dehydrates
        and develops gout and kidney failure. Obesity with fatty liver disease is equally common, and a
        placid, sluggish animal is often cold or ill. The basking figure is a surface temperature, spread over
        the whole body. Test imports for parasites, and see a vet for swollen joints, a soft jaw, burns, or a
        bloated female that stops eating.
  - id: varanus-gilleni
    scientificName: Varanus gilleni
    commonName: Pygmy Mulga Monitor
    aliases: [Gillen's Monitor]
    keepingRank: 360
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/gilleni
    habitat: desert
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 35
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 95
    citesAppendix: II
    temperature:
      day: [26, 35]
      night: [20, 24]
      baskingMax: 55
    humidity:
      percent: [25, 45]
    enclosure:
      sizeCm: [90, 60, 90]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -24.75
      lon: 130.75
      label: South-west Northern Territory, Australia
      source: gard_1_1
    notes:
      diet: Feed small insects only, apart from a rare pinky mouse.
      breeding: Lays 2 to 7 eggs after a cool winter rest.
  - id: varanus-glauerti
    scientificName: Varanus glauerti
    commonName: Kimberley Rock Monitor
    aliases: [Kim, Glauert's Monitor]
    keepingRank: 585
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/glauerti
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 70
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 110
    citesAppendix: II
    temperature:
      day: [26, 33]
      night: [22, 25]
      baskingMax: 55
    humidity:
      percent: [40, 65]
    enclosure:
      sizeCm: [150, 75, 150]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -16.75
      lon: 127.25
      label: Kimberley, Western Australia
      source: gard_1_1
    notes:
      diet: Feed mainly insects and keep it slender.
      breeding: Lays 3 to 10 eggs. Females are especially prone to egg binding without a warm nest box.
  - id: varanus-gouldii
    scientificName: Varanus gouldii
    commonName: Sand Monitor
    aliases: [Gould's Monitor, Sand Goanna, Varanus flavirufus]
    keepingRank: 267
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/gouldii
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 125
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 220
    citesAppendix: II
    temperature:
      day: [26, 35]
      night: [20, 24]
      baskingMax: 60
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 30 °C and a hot spot of up to 35 °C. Figures
        here that differ or are added are estimates of current practice, including the hotter basking surface.
      derivedFrom: austria_annex_3
    humidity:
      percent: [30, 55]
    enclosure:
      sizeCm: [300, 150, 120]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: -25.75
      lon: 132.75
      label: Southern Northern Territory, Australia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    notes:
      breeding: Lays 4 to 12 eggs in a deep burrow; provide at least 60 cm of sandy soil.
  - id: varanus-indicus
    scientificName: Varanus indicus
    commonName: Mangrove Monitor
    aliases: [Pacific Monitor]
    keepingRank: 80
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/indicus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 115
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 170
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [23, 25]
      baskingMax: 48
      water: [26, 28]
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 28 °C by day, 23 to 25 °C at night and a hot
        spot of up to 32 °C. Figures here that differ or are added are estimates of current practice,
        including the hotter basking surface.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [240, 120, 180]
      type: paludarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -5.75
      lon: 140.25
      label: South Papua, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    text:
      diet: >-
        Offer a mixture of gut-loaded roaches and locusts, crabs, whole prawns, snails and whole freshwater
        fish, with a thawed mouse or chick about once a week. Juveniles eat daily and adults three times a
        week. Dust insects with calcium at most meals and a multivitamin weekly. Vary the fish and avoid
        relying on smelt or goldfish, which destroy vitamin B1. Shy animals feed best when food is left and
        the keeper withdraws.
      breeding: >-
        Breeding needs calm, long-settled adults and plenty of privacy. Increase misting and food after six to
        eight drier weeks, and watch introductions for fighting. The female lays 3 to 10 eggs about a month
        after mating, in a hollow log or enclosed box of damp soil at 29 °C, and may lay several times a year.
        Incubate at 28 to 29 °C for about 150 to 185 days. Rear hatchlings separately.
      health: >-
        Most are imported with worms and dehydration, so arrange a faecal test and quarantine. This nervous
        lizard injures its snout when it bolts: provide cork tubes and dense cover, and never drag it from a
        hide. Filter or change the pool daily to prevent skin infections. The basking figure is a surface
        temperature. See a vet for mouth swelling, blackened toes, burns, weight loss or a gravid female that
        does not lay.
  - id: varanus-jobiensis
    scientificName: Varanus jobiensis
    commonName: Peach-throated Monitor
    aliases: [Peach Throat, Sepik Monitor, Varanus karlschmidti]
    keepingRank: 238
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/jobiensis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 110
    lifespanYears: [12, 17]
    reproductiveMode: eggs
    incubationDays: 180
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 45
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [220, 110, 180]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -5.25
      lon: 140.25
      label: Papua, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    notes:
      diet: Mainly insects, with some prawns and fish.
      breeding: Rarely bred; lays 2 to 6 eggs.
      health: Very shy and quick to dehydrate. Give dense cover and a pool.
  - id: varanus-kingorum
    scientificName: Varanus kingorum
    commonName: Kings' Rock Monitor
    aliases: [Pygmy Rock Monitor, Kings' Dwarf Monitor]
    keepingRank: 560
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/kingorum
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 33
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: II
    temperature:
      day: [27, 34]
      night: [22, 25]
      baskingMax: 55
    humidity:
      percent: [35, 60]
    enclosure:
      sizeCm: [90, 50, 60]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -15.75
      lon: 129.25
      label: North-western Northern Territory, Australia
      source: gard_1_1
    notes:
      diet: Feed small crickets and roaches four or five times a week.
      breeding: Lays 2 to 6 eggs, often several times a season.
  - id: varanus-kordensis
    scientificName: Varanus kordensis
    commonName: Biak Tree Monitor
    aliases: [Kordo Tree Monitor]
    keepingRank: 508
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/kordensis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 80
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 160
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [24, 26]
      baskingMax: 45
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [180, 90, 180]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -0.75
      lon: 135.75
      label: Biak, Indonesia
      source: gard_1_1
    notes:
      diet: Feed mainly insects, offered among the branches.
      breeding: Lays 2 to 5 eggs in a raised nest box.
      health: Dehydrates quickly, so mist twice daily.
  - id: varanus-macraei
    scientificName: Varanus macraei
    commonName: Blue Tree Monitor
    aliases: [Blue-spotted Tree Monitor]
    keepingRank: 185
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/macraei
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 100
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 160
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [24, 26]
      baskingMax: 45
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [200, 100, 180]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -0.85
      lon: 130.675
      label: Batanta, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Endangered by collection from its tiny range, and trade is restricted in some countries: buy only
        proven captive-bred animals.
    notes:
      diet: Feed mainly insects, with an occasional pinky mouse or quail egg.
      breeding: Lays 2 to 7 eggs in a raised nest box.
      health: Dehydrates quickly, so mist twice daily.
  - id: varanus-melinus
    scientificName: Varanus melinus
    commonName: Quince Monitor
    aliases: [Banggai Island Monitor]
    keepingRank: 187
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/melinus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 115
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 168
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [23, 26]
      baskingMax: 46
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [240, 120, 180]
      type: paludarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -1.75
      lon: 124.75
      label: Sula Islands, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    notes:
      breeding: Lays 2 to 12 eggs, sometimes two or three times a year.
      health: A shy swamp-forest species that needs a clean pool and hollow logs.
  - id: varanus-mertensi
    scientificName: Varanus mertensi
    commonName: Mertens' Water Monitor
    aliases: [Mertens's Water Monitor]
    keepingRank: 623
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/mertensi
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 105
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 230
    citesAppendix: II
    temperature:
      day: [26, 32]
      night: [22, 25]
      baskingMax: 52
      water: [26, 28]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [240, 120, 150]
      type: paludarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -16.75
      lon: 136.25
      label: Gulf Country, Northern Territory, Australia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    notes:
      diet: Base the diet on crayfish, prawns, insects and varied whole fish.
      breeding: Lays 3 to 14 eggs.
      health: Needs filtered swimming water over about half the floor and a fully dry basking site.
  - id: varanus-niloticus
    scientificName: Varanus niloticus
    commonName: Nile Monitor
    aliases: [Water Leguaan, Ornate Monitor, Varanus ornatus]
    keepingRank: 31
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/niloticus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 180
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 160
    citesAppendix: II
    temperature:
      day: [26, 32]
      night: [23, 25]
      baskingMax: 52
      water: [25, 28]
      derived: >-
        For this species, Austria's 2004 regulation gives 26 to 28 °C by day, 23 to 25 °C at night, water at
        26 °C and a hot spot of up to 35 °C. Figures here that differ or are added are estimates of current
        practice, including the hotter basking surface.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [360, 180, 200]
      type: paludarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -1.25
      lon: 21.25
      label: Central Democratic Republic of the Congo
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
      - "Some countries and states ban it or require a licence: check before buying."
    text:
      diet: >-
        Feed juveniles daily on gut-loaded roaches, locusts, worms and small fish, dusted with calcium at most
        meals and a multivitamin weekly. Adults develop crushing teeth and need two or three meals a week of
        farmed snails, crabs, crayfish, whole fish and chicks, with some lean rodents. Avoid a diet of rats or
        eggs, which causes obesity. Use very long tongs and teach the lizard to come to a target, never to
        your hand.
      breeding: >-
        Breeding needs room-sized housing and homes arranged for the young. Pair adults of at least three
        years as misting and food increase after a two-month dry season, with a barrier ready to separate
        them. Wild females nest in termite mounds; provide at least 60 cm of firm, damp soil at 29 to 30 °C.
        Clutches of 15 to 50 eggs hatch in about 140 to 190 days at 29 to 30 °C.
      health: >-
        Cramped housing causes snout wounds, obesity and extreme defensiveness. Provide a drainable pool big
        enough for swimming and clean it daily, as the lizard defecates there and can shed Salmonella. The
        basking figure is a surface temperature from several guarded lamps. Imports need checks for ticks and
        worms. Swollen joints, abscesses, burns, wheezing or retained eggs need a vet equipped to restrain and
        sedate a large monitor.
  - id: varanus-panoptes
    scientificName: Varanus panoptes
    commonName: Argus Monitor
    aliases: [Yellow-spotted Monitor, Varanus panoptes horni]
    keepingRank: 206
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/panoptes
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 135
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 200
    citesAppendix: II
    temperature:
      day: [26, 34]
      night: [22, 25]
      baskingMax: 58
    humidity:
      percent: [45, 70]
    enclosure:
      sizeCm: [300, 150, 150]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: -17.75
      lon: 138.25
      label: Gulf Country, Queensland, Australia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    notes:
      breeding: >-
        Lays 6 to 14 eggs in very deep burrows; provide at least 60 to 90 cm of soil. Lone females
        occasionally lay fertile eggs.
  - id: varanus-prasinus
    scientificName: Varanus prasinus
    commonName: Green Tree Monitor
    aliases: [Emerald Tree Monitor, Emerald Monitor]
    keepingRank: 52
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/prasinus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 85
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 160
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [23, 25]
      baskingMax: 45
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 28 °C by day, 23 to 25 °C at night and a hot
        spot of up to 32 °C. Figures here that differ or are added are estimates of current practice,
        including the hotter basking surface.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [180, 90, 180]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -5.75
      lon: 140.75
      label: South Papua, Indonesia
      source: gard_1_1
    text:
      diet: >-
        Feed mainly gut-loaded locusts, crickets and roaches, with silkworms for variety. Juveniles eat daily
        and adults three or four times a week. Dust with calcium at most meals and a multivitamin weekly. A
        pinky mouse or quail egg every week or two is ample, since this monitor should stay slim. Hide insects
        in bark and drilled logs for it to hook out. Mist twice daily and provide a raised water bowl.
      breeding: >-
        Heavier misting and feeding after a drier month prompts compatible adults to mate. About four to six
        weeks later the female lays 2 to 6 eggs in a raised, enclosed nest box of damp soil and leaves held at
        29 to 30 °C. She may lay up to three clutches a year and needs extra calcium. Remove the eggs before
        they are eaten, and incubate at 29 °C for 150 to 180 days without wetting them.
      health: >-
        Dehydration kills many imports, causing sunken eyes, gout and kidney failure; buy captive-bred where
        possible and have faeces tested. Humid but moving air prevents both retained skin on the toes and skin
        infections. Line the walls with cork, because mesh tears claws. The basking figure is the surface
        temperature of the top branch. See a vet for snout wounds, tremors or weight loss, and urgently if a
        gravid female lies weakly on the floor.
  - id: varanus-reisingeri
    scientificName: Varanus reisingeri
    commonName: Yellow Tree Monitor
    aliases: [Reisinger's Tree Monitor]
    keepingRank: 532
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/reisingeri
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 80
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 160
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [24, 26]
      baskingMax: 45
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [180, 90, 180]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -1.75
      lon: 130.25
      label: Misool, Indonesia
      source: gard_1_1
    notes:
      diet: Feed mainly insects, offered among the branches.
      breeding: Lays 2 to 5 eggs in a raised nest box.
      health: Dehydrates quickly, so mist twice daily.
  - id: varanus-rudicollis
    scientificName: Varanus rudicollis
    commonName: Black Rough-necked Monitor
    aliases: [Roughneck Monitor, Black Roughneck]
    keepingRank: 211
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/rudicollis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 125
    lifespanYears: [12, 19]
    reproductiveMode: eggs
    incubationDays: 185
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 45
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [250, 125, 200]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
    notes:
      diet: Eats many small invertebrates; keep prey small and rodents occasional.
      breeding: Seldom bred; lays 4 to 14 eggs.
      health: Imports are shy and heavily parasitised, and need raised hides and a pool.
  - id: varanus-salvadorii
    scientificName: Varanus salvadorii
    commonName: Crocodile Monitor
    aliases: [Croc Monitor, Papuan Monitor]
    keepingRank: 153
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/salvadorii
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 240
    lifespanYears: [15, 22]
    reproductiveMode: eggs
    incubationDays: 200
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [23, 26]
      baskingMax: 48
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [480, 240, 300]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -5.25
      lon: 139.75
      label: Southern Papua lowlands, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Its long, blade-like teeth can sever tendons and arteries: only for experts with a shift enclosure and
        a second adult present.
      - "Some countries and states ban it or require a licence: check before buying."
    text:
      diet: >-
        Give juveniles gut-loaded locusts and roaches with small thawed mice or chopped quail four or five
        times a week, dusting insects with calcium and adding a multivitamin weekly. Adults need about two
        modest meals a week of quail, chicks and lean rats, with occasional eggs. Keep the body slim. Place
        food high up to encourage climbing, and deliver it with very long tongs or while the lizard is shut in
        another compartment.
      breeding: >-
        This species is rarely bred, and incompatible animals can kill each other. House adults side by side
        and introduce them under supervision when the female is receptive, usually after increased misting and
        feeding. She lays 4 to 12 eggs in a large, raised nest box of damp soil at about 29 °C. Incubate at 29
        °C for roughly 180 to 230 days. The hatchlings, about 45 cm long, must be reared separately.
      health: >-
        Imports often suffer dehydration, parasites and infected snout wounds. Inactive adults become obese
        and develop foot sores, so provide tree-sized branches, daily misting and a soaking pool. Females are
        prone to egg binding and infection from leaked yolk. The basking figure is a surface temperature
        across the whole body. See a zoo-experienced vet for swelling, lameness, a darkening tail tip or
        appetite loss, and train the lizard to enter a crate beforehand.
  - id: varanus-salvator
    scientificName: Varanus salvator
    commonName: Asian Water Monitor
    aliases: [Water Monitor, Black Dragon, Common Water Monitor]
    keepingRank: 32
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/salvator
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 200
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 200
    citesAppendix: II
    temperature:
      day: [27, 32]
      night: [24, 26]
      baskingMax: 50
      water: [26, 29]
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 30 °C and a hot spot of up to 35 °C. Figures
        here that differ or are added are estimates of current practice, including the hotter basking surface.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [400, 200, 200]
      type: paludarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 19.25
      lon: 99.75
      label: Northern Thailand
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
      - "Some countries and states ban it or require a licence: check before buying."
    text:
      diet: >-
        Feed hatchlings daily on gut-loaded insects, worms, small fish and chopped pinky mice, with calcium at
        most meals and a multivitamin weekly. Adults eat two or three times a week: whole fish, crabs, prawns,
        snails, quail, chicks and some rats. Rotate fish species to avoid vitamin B1 deficiency. They are
        tireless scavengers and become obese easily, so measure portions. Use long tongs and a target, because
        even tame adults lunge at the smell of food.
      breeding: >-
        Pair adults of at least three years as misting and feeding increase after a drier spell, supervising
        closely. The female lays 6 to 25 eggs four to six weeks after mating and can produce two or three
        clutches a year. She needs at least 60 cm of damp soil at about 29 to 30 °C, even when kept alone.
        Incubate at 29 to 30 °C for about 180 to 230 days, and arrange homes first.
      health: >-
        Obesity leads to liver and heart disease, and females without a good nest site retain eggs. Provide a
        heated, drainable pool for full submersion and keep it clean, or skin and foot infections follow. The
        basking figure is a surface temperature; one narrow lamp burns the back while the body stays cold, so
        use several floods. See a vet for burns, swollen joints, wheezing, mouth wounds or a bloated, listless
        female.
  - id: varanus-similis
    scientificName: Varanus similis
    commonName: Spotted Tree Monitor
    aliases: [Banded Tree Monitor, Varanus scalaris similis]
    keepingRank: 354
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/similis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 55
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 125
    citesAppendix: II
    temperature:
      day: [26, 32]
      night: [22, 25]
      baskingMax: 50
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [120, 60, 120]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -13.75
      lon: 136.25
      label: Eastern Arnhem Land region, Australia
      source: gard_1_1
    notes:
      diet: Feed mainly insects.
      breeding: Lays 3 to 12 eggs. Pairs can fight seriously, so have a spare enclosure ready.
  - id: varanus-spinulosus
    scientificName: Varanus spinulosus
    commonName: Solomon Island Spiny Monitor
    aliases: [Spiny-necked Monitor, Isabel Monitor]
    keepingRank: 376
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/spinulosus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 90
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 177
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 26]
      baskingMax: 43
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [180, 90, 180]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -7.75
      lon: 158.75
      label: Santa Isabel, Solomon Islands
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: Almost never bred; clutches of about 9 or 10 eggs are recorded.
  - id: varanus-storri
    scientificName: Varanus storri
    commonName: Storr's Monitor
    aliases: [Storr's Dwarf Monitor]
    keepingRank: 531
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/storri
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 33
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: II
    temperature:
      day: [26, 34]
      night: [21, 24]
      baskingMax: 55
    humidity:
      percent: [30, 55]
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -20.25
      lon: 140.75
      label: North-western Queensland, Australia
      source: gard_1_1
    notes:
      diet: Feed small insects; it fattens easily.
      breeding: Lays 2 to 6 eggs. It is fiercely territorial for its size, so watch pairs closely.
  - id: varanus-timorensis
    scientificName: Varanus timorensis
    commonName: Timor Monitor
    aliases: [Timor Tree Monitor]
    keepingRank: 48
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/timorensis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 58
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 120
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [23, 25]
      baskingMax: 50
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 28 °C by day, 23 to 25 °C at night and a hot
        spot of up to 32 °C. Figures here that differ or are added are estimates of current practice,
        including the hotter basking surface.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      derived: >-
        For this species, Austria's 2004 regulation gives 70 to 90%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [120, 60, 120]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -9.75
      lon: 124.25
      label: West Timor, Indonesia
      source: gard_1_1
    text:
      diet: >-
        Feed gut-loaded crickets, roaches and locusts, daily for juveniles and every second day for adults.
        Add silkworms and snails for variety, with a pinky mouse or a little egg no more than fortnightly.
        Dust with calcium at most meals and a multivitamin weekly. This shy lizard may not eat while watched,
        so release insects or leave them in a raised cup. Mist each morning and keep fresh water among the
        branches.
      breeding: >-
        Give adults of at least two years six to eight weeks of drier conditions with nights near 21 °C, then
        increase misting and food. The female lays 4 to 10 eggs about a month after mating, in an enclosed box
        of damp soil at 29 to 30 °C. Remove the male if he harasses her. Incubate at 29 °C for about 110 to
        140 days, and rear hatchlings singly on small dusted insects.
      health: >-
        Most are wild-caught and need a faecal test for parasites. A frightened animal may hide so much that
        it never basks, then stops eating and develops weak bones: place cork tubes right beside the lamps and
        avoid handling. The basking figure is a surface temperature. Dry air leaves rings of skin that damage
        toes. See a vet for a thin tail base, tremors, snout wounds or a female that fails to lay.
  - id: varanus-tristis
    scientificName: Varanus tristis
    commonName: Black-headed Monitor
    aliases: [Freckled Monitor, Mournful Monitor]
    keepingRank: 441
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/tristis
    habitat: desert
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 70
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 115
    citesAppendix: II
    temperature:
      day: [26, 34]
      night: [20, 24]
      baskingMax: 55
    humidity:
      percent: [30, 55]
    enclosure:
      sizeCm: [150, 75, 150]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -22.75
      lon: 132.75
      label: Central Northern Territory, Australia
      source: gard_1_1
    notes:
      diet: Feed mainly insects, with an occasional small mouse.
      breeding: Lays 4 to 12 eggs after a cool winter rest.
  - id: varanus-varius
    scientificName: Varanus varius
    commonName: Lace Monitor
    aliases: [Lacie, Tree Goanna, Bell's Phase Lace Monitor]
    keepingRank: 693
    taxonUrl: https://reptile-database.reptarium.cz/Varanus/varius
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 175
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 215
    citesAppendix: II
    temperature:
      day: [23, 31]
      night: [17, 22]
      baskingMax: 52
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [360, 180, 240]
      type: terrarium
      derived: >-
        A rule of thumb with no published source: at least twice as long as the adult, tail included, and as
        wide as the adult is long.
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -30.25
      lon: 148.25
      label: Northern New South Wales, Australia
      source: gard_1_1
    cautions:
      - >-
        Bites, claws and tail strikes from an adult can need hospital treatment: wear gauntlets and keep
        children and pets away.
      - "Bites bleed heavily and its saliva may be mildly venomous: get medical care for any bite."
    notes:
      breeding: >-
        Needs a cool winter. It nests in termite mounds in the wild, so provide an enclosed box at 30 °C for
        the 6 to 12 eggs.
