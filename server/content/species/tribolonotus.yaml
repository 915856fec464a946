genus: Tribolonotus
family: Scincidae
species:
  - id: tribolonotus-gracilis
    scientificName: Tribolonotus gracilis
    commonName: Red-eyed Crocodile Skink
    aliases: [Croc Skink, Orange-eyed Crocodile Skink]
    keepingRank: 117
    taxonUrl: https://reptile-database.reptarium.cz/Tribolonotus/gracilis
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 18
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [23, 27]
      night: [21, 23]
      baskingMax: 29
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.75
      lon: 141.25
      label: Sandaun, Papua New Guinea
      source: gard_1_1
    text:
      diet: >-
        Offer earthworms, small crickets, roach nymphs, woodlice and silkworms at dusk, placed near cover
        because these shy skinks seldom eat while watched. Feed juveniles daily and adults every two or three
        days, with prey no longer than the head is wide. Dust well-fed insects with calcium and use a
        multivitamin every two weeks. Provide a shallow pool with an easy exit, and change the water daily.
      breeding: >-
        Keep one pair, as animals of the same sex fight; males have raised pads on the hind toes. They mature
        at about three years and breed when misting increases. The female lays a single egg under damp moss or
        bark every two to three months and guards it. It hatches in about 65-80 days at 25-27 °C. The
        hatchling can stay for a few weeks, provided that the water is very shallow.
      health: >-
        Dry air and temperatures above 30 °C are the main dangers, so mist daily and provide moist soil, leaf
        litter and several hides, with some dry bark to rest on. Squeaking, freezing or playing dead shows
        fear, and handling should be rare. Most are wild-caught and need a faecal test. See a reptile vet for
        sunken eyes, pale skin sores, swollen toes, twitching or continuing weight loss.
  - id: tribolonotus-novaeguineae
    scientificName: Tribolonotus novaeguineae
    commonName: White-eyed Crocodile Skink
    aliases: [New Guinea Spiny Skink]
    keepingRank: 511
    taxonUrl: https://reptile-database.reptarium.cz/Tribolonotus/novaeguineae
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 18
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [23, 27]
      night: [21, 23]
      baskingMax: 29
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.25
      lon: 137.25
      label: Papua, Indonesia
      source: gard_1_1
    text:
      diet: >-
        Offer earthworms, small crickets, roach nymphs and woodlice at dusk near a hide, daily for juveniles
        and every two or three days for adults. Dust well-fed insects with calcium and use a multivitamin
        every two weeks. Provide a shallow pool that is easy to climb out of, and change its water daily.
      breeding: >-
        Keep a single pair; males have raised pads on the hind toes and enlarged belly scales. Heavier misting
        encourages breeding. The female lays one egg at a time under damp moss or bark, about every two to
        three months, and guards it. It hatches in about 65-80 days at 25-27 °C. Move the youngster before it
        matures.
      health: >-
        It dehydrates quickly in dry air and suffers above 30 °C, so give moist soil, deep leaf litter and
        many hides. Squeaking or playing dead signals fear: avoid handling. Most are imported and need a
        faecal test. See a reptile vet for sunken eyes, skin sores, swollen toes, tremors or weight loss.
