genus: Iguana
family: Iguanidae
species:
  - id: iguana-delicatissima
    scientificName: Iguana delicatissima
    commonName: Lesser Antillean Iguana
    aliases: [West Indian Iguana]
    keepingRank: 721
    taxonUrl: https://reptile-database.reptarium.cz/Iguana/delicatissima
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 120
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 90
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [22, 25]
      baskingMax: 39
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [300, 150, 220]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 16.25
      lon: -61.75
      label: Guadeloupe, Lesser Antilles
      source: gard_1_1
    cautions:
      - >-
        Critically endangered and protected throughout its range; legal animals are almost all in conservation
        programmes.
    notes:
      breeding: >-
        It is rarely bred. Clutches hold 8-18 eggs; never keep it with green iguanas, with which it hybridises.
  - id: iguana-iguana
    scientificName: Iguana iguana
    commonName: Green Iguana
    aliases: [Common Iguana, Red Iguana, Blue Axanthic Iguana]
    keepingRank: 43
    taxonUrl: https://reptile-database.reptarium.cz/Iguana/iguana
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 160
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: II
    temperature:
      day: [27, 30]
      night: [22, 24]
      baskingMax: 38
      published: austria_annex_3
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [360, 180, 240]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
      derived: Placed in Ferguson zone 3 by a keepers' magazine; the index is chosen to suit that zone
      derivedFrom: animal_scene_2022
    range:
      lat: -6.75
      lon: -59.75
      label: Southern Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        Grows to 1.5-2 m and needs a room-sized enclosure; adults can inflict serious bites, scratches and
        tail lashes.
      - Keeping is banned or restricted in some places, including Florida and Hawaii.
    text:
      diet: >-
        Green iguanas are plant eaters at every age. Each morning give a large salad that is three quarters
        calcium-rich leaves, such as spring greens, dandelion, mustard greens, rocket and mulberry, with
        grated squash, green beans and flowers. Keep fruit below a tenth and never feed meat, insects or dog
        food. Dust with calcium three or four times a week and a multivitamin weekly. Spray daily and provide
        a bathing tub.
      breeding: >-
        Adults mature at two to three years and breed as days shorten and the air dries. Males turn orange and
        can attack people in this season. Females lay 20-60 eggs yearly, even without a mate, and eat little
        for a month beforehand. Provide a warm, enclosed nest box with 50 cm of damp sand and soil. Eggs hatch
        in about 75-100 days at 29-31 °C.
      health: >-
        Metabolic bone disease is common in youngsters without strong UVB and shows as a swollen jaw, thick
        thighs or twitching toes. Older iguanas suffer kidney failure after years of dryness or animal
        protein, with weight loss, thirst and constipation. Guard lamps against burns and never grab the tail.
        A female that is weak or digs without laying needs a vet at once, as do abscesses and a blackening
        tail tip.
