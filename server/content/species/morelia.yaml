genus: Morelia
family: Pythonidae
species:
  - id: morelia-bredli
    scientificName: Morelia bredli
    commonName: Bredl's Python
    aliases: [Centralian Carpet Python, Bredli, Morelia spilota bredli]
    keepingRank: 283
    taxonUrl: https://reptile-database.reptarium.cz/Morelia/bredli
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 210
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 56
    citesAppendix: II
    temperature:
      day: [24, 30]
      night: [19, 23]
      baskingMax: 35
    humidity:
      percent: [35, 55]
    enclosure:
      sizeCm: [210, 90, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -23.25
      lon: 132.25
      label: Central Northern Territory, Australia
      source: gard_1_1
    cautions:
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    notes:
      breeding: >-
        Needs a colder winter than most pythons, with nights near 14 to 16 °C and daytime basking. It mates in
        spring and lays 15 to 35 eggs.
  - id: morelia-carinata
    scientificName: Morelia carinata
    commonName: Rough-scaled Python
    aliases: [Roughie]
    keepingRank: 665
    taxonUrl: https://reptile-database.reptarium.cz/Morelia/carinata
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 170
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 56
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [22, 25]
      baskingMax: 34
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [180, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -14.75
      lon: 126.25
      label: Kimberley, Western Australia
      source: gard_1_1
    cautions:
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    notes:
      diet: Hatchlings may want chick-scented mice at first.
      breeding: Lays 10 to 14 eggs after a mild, dry winter.
  - id: morelia-spilota
    scientificName: Morelia spilota
    commonName: Carpet Python
    aliases:
      [
        Diamond Python,
        Jungle Carpet Python,
        Coastal Carpet Python,
        Irian Jaya Carpet Python,
        Darwin Carpet Python,
        Inland Carpet Python
      ]
    keepingRank: 5
    taxonUrl: https://reptile-database.reptarium.cz/Morelia/spilota
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 200
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 56
    citesAppendix: II
    temperature:
      day: [24, 30]
      night: [20, 24]
      baskingMax: 34
      derived: >-
        For this species, Austria's 2004 regulation gives 26 to 32 °C by day, 20 to 24 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [200, 75, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -27.2
      lon: 152.6
      label: South-east Queensland, Australia
    cautions:
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    text:
      diet: >-
        Give hatchlings a thawed fuzzy mouse weekly and introduce rats early, because some become fixed on
        mice. Juveniles eat every 10 to 14 days and adults take a medium or large rat, or a quail, every 2 to
        4 weeks. Whole prey needs no supplement. Offer food on long tongs in the evening, as the feeding
        response is strong. An adult should be lean and muscular, with a head that does not look small.
      breeding: >-
        Pair adults of at least three years after eight to ten weeks of winter nights at 18 to 20 °C, with
        daytime basking and no food. Papuan animals need less cooling, diamond pythons considerably more. Keep
        males apart because they fight. Females lay 10 to 30 eggs about 25 days after the pre-lay shed; these
        hatch in 50 to 60 days at 31 °C. Never pair two jaguar morphs, as the white offspring die.
      health: >-
        Wheezing, mucus or a puffed throat may be nidovirus or bacterial pneumonia and needs a vet promptly.
        Jaguar morphs inherit a head wobble; loss of balance in any other animal calls for isolation and virus
        testing. Obesity and retained shed are common. Diamond pythons need cooler care, with days of 21 to 26
        °C, a few hours of basking under stronger UVB and a cold winter; constant warmth leaves them with weak
        muscles and brittle bones.
  - id: morelia-viridis
    scientificName: Morelia viridis
    commonName: Green Tree Python
    aliases: [Chondro, GTP, Chondropython viridis, Biak Green Tree Python]
    keepingRank: 6
    taxonUrl: https://reptile-database.reptarium.cz/Morelia/viridis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 150
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 50
    citesAppendix: II
    temperature:
      day: [26, 29]
      night: [23, 25]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: Listed in Ferguson zone 1; the index is chosen within that zone
      derivedFrom: animal_scene_2022
    range:
      lat: -5.75
      lon: 140.75
      label: South Papua, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    text:
      diet: >-
        Offer warmed, thawed prey on long tongs after dark, while the snake is perched. Hatchlings take a
        pinky mouse every 5 to 7 days and may need patient teasing; juveniles eat every 10 to 14 days. Adults
        need only a large mouse or small rat every 2 to 3 weeks, with no supplements. A wriggling tail is a
        lure, not proof of hunger. Place fresh water beside the perch and mist in the evening.
      breeding: >-
        Females should be four to five years old and about 1 kg. Lower nights to 21 to 22 °C for two months,
        keep days warm, and introduce the male. Provide a dry, moss-lined nest box, or eggs may be dropped
        from the perch. She lays 10 to 25 eggs two to three weeks after her pre-lay shed, and they hatch in
        about 50 days at 31 °C. Never probe or pop hatchlings, whose spines are easily damaged.
      health: >-
        Nidovirus is widespread, so test new animals and see a vet promptly for mucus or wheezing. Overfeeding
        and dehydration cause constipation and prolapse: keep protruding tissue moist and get same-day
        treatment. Let the enclosure dry between mistings, since constant wetness infects the skin. Never pull
        the snake off a branch; use removable perches. Many animals sold as farmed are wild-caught and need a
        faecal test for parasites.
