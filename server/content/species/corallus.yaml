genus: Corallus
family: Boidae
species:
  - id: corallus-caninus
    scientificName: Corallus caninus
    commonName: Emerald Tree Boa
    aliases: [ETB, Guiana Shield Emerald]
    keepingRank: 46
    taxonUrl: https://reptile-database.reptarium.cz/Corallus/caninus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 165
    lifespanYears: [15, 22]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 28]
      night: [22, 24]
      baskingMax: 31
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [165, 75, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 1.75
      lon: -57.25
      label: Northern Pará, Brazil
      source: gard_1_1
    cautions:
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    text:
      diet: >-
        This boa digests very slowly, and overfeeding can be fatal. Give young snakes a small thawed mouse
        every two weeks and adults one small rat every 3 to 4 weeks, warmed and offered on long tongs after
        dark. Meals should leave little or no bulge and need no supplement. Wait for faeces after every two or
        three meals. Mist in the evening and fix a water bowl at perch height.
      breeding: >-
        Females should be at least four to five years old. For two months lower nights to about 21 °C, keep
        days warm and mist more often, then introduce one male. After ovulation the female basks steadily and
        usually fasts through a pregnancy of six to seven months. She bears 5 to 12 red or orange young, which
        turn green at around a year old. Rest her for a full year afterwards.
      health: >-
        Chronic regurgitation is the main killer, especially in imports; causes include heat, large meals and
        infections such as Chlamydia or Cryptosporidium. Stop feeding and see a vet after the first episode.
        Dehydration leads to constipation and prolapse, which needs same-day care. Humid air must keep moving,
        or lung and skin infections follow. Provide several horizontal perches, and lift the perch out rather
        than pulling the snake off it.
  - id: corallus-hortulana
    scientificName: Corallus hortulana
    commonName: Amazon Tree Boa
    aliases: [Garden Tree Boa, ATB, Corallus hortulanus, Corallus enydris]
    keepingRank: 41
    taxonUrl: https://reptile-database.reptarium.cz/Corallus/hortulana
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 160
    lifespanYears: [15, 20]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [23, 25]
      baskingMax: 32
      derived: >-
        For this species, Austria's 2004 regulation gives 26 to 30 °C by day, 23 to 25 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [160, 60, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -6.75
      lon: -58.25
      label: South-eastern Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    text:
      diet: >-
        Offer thawed prey, well warmed, on long tongs after dark, because this boa hunts by heat. Newborns
        take a pinky or fuzzy mouse every 7 to 10 days. Adults eat a large mouse, small rat or chick every 2
        to 3 weeks, with no supplements. The body should stay very slender. Mist in the evening and provide a
        raised water bowl, as many will not descend to drink.
      breeding: >-
        Pair adults of three to four years after lowering nights to about 21 to 22 °C for six to eight weeks
        and increasing misting. Use one male at a time. Pregnancy lasts six to eight months, during which the
        female needs a warm, sheltered perch and often refuses food. Litters usually contain 5 to 15 young in
        mixed colours. House them singly and offer food after the first shed.
      health: >-
        Imports often carry worms and arrive dehydrated, so quarantine them and arrange a faecal test.
        Repeated strikes at glass break teeth and cause mouth rot: provide foliage, forked branches and a high
        hide. Dry air causes retained sheds, while constant wetness causes skin infection. See a vet for
        swollen gums, wheezing, regurgitation or prolapse, or if a snake that normally perches lies limp on
        the floor.
