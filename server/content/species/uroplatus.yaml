genus: Uroplatus
family: Gekkonidae
text:
  diet: >-
    Release crickets, roaches and moths onto the branches after dark, no longer than the head is wide. Feed
    juveniles daily and adults two or three times a week. Dust well-fed insects lightly with calcium, and use
    a multivitamin once or twice a month. Laying females benefit from small captive-bred snails. Mist
    thoroughly at dusk and dawn, as they drink only droplets.
  breeding: >-
    Keep one well-settled pair. Heavier misting after two or three cooler, drier months triggers mating. The
    female hides round, hard-shelled eggs under leaf litter every four to eight weeks; eggs stuck to glass are
    usually infertile. Incubate at 21-24 °C on a dry surface in humid air, since greater warmth produces weak
    young. Rear hatchlings separately.
  health: >-
    Heat and dehydration kill leaf-tailed geckos quickly: keep the air below 28 °C, or 26 °C for the small
    leaf-mimicking species, humid at night and well ventilated. Sunken eyes and curled tail edges are warning
    signs. Imports need a faecal test, and all should be handled as little as possible. See a reptile vet
    promptly for those signs, resting on the floor, tremors or skin sores.
species:
  - id: uroplatus-ebenaui
    scientificName: Uroplatus ebenaui
    commonName: Spearpoint Leaf-tailed Gecko
    aliases: [Nosy Be Flat-tailed Gecko]
    keepingRank: 409
    taxonUrl: https://reptile-database.reptarium.cz/Uroplatus/ebenaui
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 8
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: II
    temperature:
      day: [22, 25]
      night: [18, 21]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -16.25
      lon: 48.25
      label: Northern Madagascar
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 60-90 days.
  - id: uroplatus-fimbriatus
    scientificName: Uroplatus fimbriatus
    commonName: Giant Leaf-tailed Gecko
    aliases: [Common Flat-tailed Gecko]
    keepingRank: 276
    taxonUrl: https://reptile-database.reptarium.cz/Uroplatus/fimbriatus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 30
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: 28
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -19.25
      lon: 48.25
      label: Eastern Madagascar
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 90-120 days.
      health: Needs broad upright trunks and room to leap without striking glass.
  - id: uroplatus-giganteus
    scientificName: Uroplatus giganteus
    commonName: Northern Giant Leaf-tailed Gecko
    aliases: [White-eyed Leaf-tailed Gecko]
    keepingRank: 646
    taxonUrl: https://reptile-database.reptarium.cz/Uroplatus/giganteus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 32
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 105
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [17, 20]
      baskingMax: 27
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -14.25
      lon: 49.75
      label: Marojejy area, north-eastern Madagascar
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which take three to four months.
      health: It comes from mid-altitude forest and needs cool nights and broad upright trunks.
  - id: uroplatus-henkeli
    scientificName: Uroplatus henkeli
    commonName: Henkel's Leaf-tailed Gecko
    aliases: [Frilled Leaf-tailed Gecko]
    keepingRank: 431
    taxonUrl: https://reptile-database.reptarium.cz/Uroplatus/henkeli
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 27
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 95
    citesAppendix: II
    temperature:
      day: [23, 26]
      night: [19, 22]
      baskingMax: 28
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [75, 60, 100]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -16.25
      lon: 47.25
      label: North-western Madagascar
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 85-110 days.
  - id: uroplatus-lineatus
    scientificName: Uroplatus lineatus
    commonName: Lined Leaf-tailed Gecko
    aliases: [Lined Flat-tailed Gecko]
    keepingRank: 371
    taxonUrl: https://reptile-database.reptarium.cz/Uroplatus/lineatus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 26
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 90
    citesAppendix: II
    temperature:
      day: [23, 26]
      night: [19, 22]
      baskingMax: 28
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [75, 60, 100]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -16.25
      lon: 49.25
      label: North-eastern Madagascar
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about three months.
      health: Provide upright bamboo and smooth poles for resting.
  - id: uroplatus-phantasticus
    scientificName: Uroplatus phantasticus
    commonName: Satanic Leaf-tailed Gecko
    aliases: [Fantastic Leaf-tailed Gecko]
    keepingRank: 159
    taxonUrl: https://reptile-database.reptarium.cz/Uroplatus/phantasticus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 10
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 95
    citesAppendix: II
    temperature:
      day: [19, 23]
      night: [16, 19]
      baskingMax: null
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -19.25
      lon: 48.25
      label: Eastern Madagascar
      source: gard_1_1
    cautions: [Can die if kept above 26 °C.]
    notes:
      breeding: Lays two eggs under dead leaves. Incubate at 20-22 °C for three to four months.
  - id: uroplatus-pietschmanni
    scientificName: Uroplatus pietschmanni
    commonName: Cork-bark Leaf-tailed Gecko
    aliases: [Spiny Leaf-tailed Gecko]
    keepingRank: 824
    taxonUrl: https://reptile-database.reptarium.cz/Uroplatus/pietschmanni
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 14
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 95
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [17, 20]
      baskingMax: 27
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -18.75
      lon: 48.25
      label: Alaotra-Mangoro, Madagascar
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about three months.
      health: Let its bark perches dry fully each day.
  - id: uroplatus-sikorae
    scientificName: Uroplatus sikorae
    commonName: Mossy Leaf-tailed Gecko
    aliases: [Southern Flat-tailed Gecko]
    keepingRank: 139
    taxonUrl: https://reptile-database.reptarium.cz/Uroplatus/sikorae
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 17
    lifespanYears: [7, 12]
    reproductiveMode: eggs
    incubationDays: 90
    citesAppendix: II
    temperature:
      day: [20, 24]
      night: [16, 20]
      baskingMax: 26
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -17.25
      lon: 48.75
      label: Eastern Madagascar
      source: gard_1_1
    cautions: [Can die if kept above 27 °C.]
    text:
      diet: >-
        Offer crickets, climbing roaches and moths after dark, released on the branches because this gecko
        dives on moving prey and ignores bowls. Adults need three or four insects three times a week, and
        juveniles smaller prey daily. Dust lightly with calcium and use a multivitamin once or twice a month.
        Give laying females small captive-bred snails. Mist thoroughly at dusk and dawn, as it drinks only
        from wet surfaces.
      breeding: >-
        Pair settled adults over 18 months old. Give two or three months about 3 °C cooler with less misting,
        then imitate the rains. The female hides two round, hard eggs beneath leaf litter every one to two
        months. Incubate at 21-23 °C for about 80-110 days, resting the eggs on a dry surface in humid air.
        Rear the young separately on thin branches, misting twice a day.
      health: >-
        Overheating and dehydration cause most deaths, so this gecko needs a cool room and humid nights, with
        enough ventilation to dry the bark by day. Curled tail edges and sunken eyes show that it is short of
        water. Imports often carry parasites and need a faecal test. Never peel it from its perch. See a
        reptile vet promptly if it lies on the floor, trembles, loses weight or develops skin sores.
