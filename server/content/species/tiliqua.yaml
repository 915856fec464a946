genus: Tiliqua
family: Scincidae
text:
  diet: >-
    Give adults about half chopped greens, squash, beans and flowers, and half captive-bred snails, insects or
    a little good wet dog food. Keep fruit below a tenth. Feed juveniles most days and adults once or twice a
    week, in portions about the size of the head. Add calcium to fresh food and a multivitamin every week or
    two. Provide fresh water.
  breeding: >-
    Healthy adults need a winter rest of two to three months, begun with an empty gut. Introduce the pair in
    spring under supervision, since the male grips hard with his jaws. The female gives birth to large live
    young three to five months later and needs steady basking and extra calcium meanwhile. Rear the young
    separately.
  health: >-
    Obesity, overgrown claws and skin retained on the toes are the usual problems. Weak UVB or too little
    calcium deforms the spine and jaw, and cold, damp conditions cause respiratory infection and belly sores.
    Check under the scales for mites. See a reptile vet for nasal bubbles, wheezing, sticky eyes, red gums or
    weight loss.
species:
  - id: tiliqua-gigas
    scientificName: Tiliqua gigas
    commonName: Indonesian Blue-tongued Skink
    aliases:
      [
        Merauke Blue-tongued Skink,
        Halmahera Blue-tongued Skink,
        Kei Island Blue-tongued Skink,
        Irian Jaya Blue-tongued Skink
      ]
    keepingRank: 103
    taxonUrl: https://reptile-database.reptarium.cz/Tiliqua/gigas
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 55
    lifespanYears: [15, 20]
    reproductiveMode: live
    temperature:
      day: [25, 29]
      night: [22, 25]
      baskingMax: 38
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -7.25
      lon: 144.25
      label: Gulf Province, Papua New Guinea
      source: gard_1_1
    text:
      diet: >-
        Give adults roughly equal amounts of vegetables, such as spring greens, squash and green beans, and
        animal food, such as captive-bred snails, roaches, earthworms or good wet dog food. Keep fruit to a
        tenth. Feed juveniles most days with extra protein, and adults once or twice a week in head-sized
        portions. Add calcium to fresh food and a multivitamin weekly. Avoid avocado, onion and rhubarb, and
        provide a large water bowl.
      breeding: >-
        This tropical skink must not be hibernated. Instead give about two months some 3-4 °C cooler and a
        little drier, then increase warmth and misting. Introduce well-established adults of the same
        subspecies under supervision, and separate them after mating, as bites can be severe. About four
        months later the female bears 5-12 live young. House them singly on damp bedding and offer food within
        a few days.
      health: >-
        Indonesian blue-tongues need much higher humidity than Australian ones: in dry air the belly turns
        rough, sheds stick and toes are lost. Use deep, moist bedding with a dry basking area. Most are
        wild-caught, so quarantine them, check for mites and have droppings tested. Weak UVB causes a kinked
        spine. See a reptile vet for wheezing, nasal bubbles, belly sores, swollen toes, red gums or weight
        loss.
  - id: tiliqua-multifasciata
    scientificName: Tiliqua multifasciata
    commonName: Centralian Blue-tongued Skink
    aliases: [Centralian Bluetongue]
    keepingRank: 642
    taxonUrl: https://reptile-database.reptarium.cz/Tiliqua/multifasciata
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 40
    lifespanYears: [15, 20]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [27, 33]
      night: [19, 23]
      baskingMax: 43
    humidity:
      percent: [20, 40]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -22.25
      lon: 130.25
      label: Tanami Desert, Northern Territory, Australia
      source: gard_1_1
    notes:
      breeding: Bears about two to seven young after a winter at 16-20 °C.
      health: It needs dry air and quickly falls ill in a humid enclosure.
  - id: tiliqua-nigrolutea
    scientificName: Tiliqua nigrolutea
    commonName: Blotched Blue-tongued Skink
    aliases: [Blotched Bluetongue, Southern Bluetongue, Alpine Blotched Bluetongue]
    keepingRank: 553
    taxonUrl: https://reptile-database.reptarium.cz/Tiliqua/nigrolutea
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 48
    lifespanYears: [20, 25]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [20, 26]
      night: [12, 18]
      baskingMax: 35
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -36.25
      lon: 146.25
      label: North-eastern Victoria, Australia
      source: gard_1_1
    notes:
      breeding: Bears about 3-10 young, often only every second year, after three months at 8-12 °C.
      health: A cool-climate skink that needs a retreat below 23 °C.
  - id: tiliqua-occipitalis
    scientificName: Tiliqua occipitalis
    commonName: Western Blue-tongued Skink
    aliases: [Western Bluetongue]
    keepingRank: 627
    taxonUrl: https://reptile-database.reptarium.cz/Tiliqua/occipitalis
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 45
    lifespanYears: [15, 20]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [25, 31]
      night: [17, 21]
      baskingMax: 40
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -30.25
      lon: 130.75
      label: Western South Australia, Australia
      source: gard_1_1
    notes:
      breeding: Bears about three to seven young after a winter at 13-17 °C.
      health: Keep it dry and well ventilated, as humid air causes respiratory disease.
  - id: tiliqua-rugosa
    scientificName: Tiliqua rugosa
    commonName: Shingleback Skink
    aliases: [Bobtail, Sleepy Lizard, Pinecone Lizard, Stumpy-tailed Lizard, Trachydosaurus rugosus]
    keepingRank: 275
    taxonUrl: https://reptile-database.reptarium.cz/Tiliqua/rugosa
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 38
    lifespanYears: [20, 40]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [24, 31]
      night: [16, 21]
      baskingMax: 40
    humidity:
      percent: [20, 40]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -30.75
      lon: 139.25
      label: Flinders Ranges, South Australia
      source: gard_1_1
    notes:
      diet: >-
        This species needs more plants: make leaves and flowers about four-fifths of its food, offered three
        times a week.
      breeding: >-
        Pairs reunite year after year, and have one to three very large young after a winter at 12-16 °C.
      health: >-
        Humid air causes respiratory disease, and a contagious virus causes similar signs, so quarantine
        newcomers.
  - id: tiliqua-scincoides
    scientificName: Tiliqua scincoides
    commonName: Eastern Blue-tongued Skink
    aliases: [Bluey, BTS, Blue Tongue Skink, Northern Blue-tongued Skink, Common Bluetongue]
    keepingRank: 34
    taxonUrl: https://reptile-database.reptarium.cz/Tiliqua/scincoides
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 52
    lifespanYears: [15, 25]
    reproductiveMode: live
    temperature:
      day: [24, 30]
      night: [18, 22]
      baskingMax: 40
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -22.75
      lon: 144.75
      label: Central Queensland, Australia
      source: gard_1_1
    cautions:
      - >-
        Australia has listed the eastern and northern subspecies in CITES Appendix III, so moving one across a
        border needs documents.
    text:
      diet: >-
        Give adults about half vegetables, such as spring greens, dandelion, squash and green beans, and half
        animal food: captive-bred snails, roaches, locusts, a little egg or good wet dog food. Keep fruit
        below a tenth. Feed juveniles most days, with more protein, and adults once or twice a week, in
        portions about the size of the head. Add calcium to fresh food and a multivitamin weekly. Never offer
        avocado, onion or rhubarb.
      breeding: >-
        Adults over two years old usually need eight to twelve weeks of winter cooling at 15-20 °C, begun with
        an empty gut; keep northern animals at the warmer end. Introduce the pair in spring under supervision,
        as males bite hard, then separate them. After three to five months the female bears 5-20 live young.
        They eat their birth membranes and should be housed singly within days.
      health: >-
        Obesity and overgrown claws are common in underexercised skinks, so weigh monthly and provide deep
        substrate and rough stone. Retained skin can cost toes. Poor UVB or calcium causes a humped spine and
        soft jaw, while cold, wet bedding leads to belly sores and respiratory infection. Check under the
        scales for mites. See a reptile vet for wheezing, nasal bubbles, red gums, swellings or weight loss.
