genus: Thamnophis
family: Colubridae
text:
  diet: >-
    Feed small thawed mice with some earthworms and pieces of trout or salmon. Young snakes eat every 3 to 4
    days and adults weekly. Dust boneless fish and worms with calcium. Avoid goldfish, minnows, smelt and
    other fish rich in thiaminase, which destroys vitamin B1, and never use striped compost worms, which are
    toxic to them. Feed cage mates separately.
  breeding: >-
    Fast healthy adults for two weeks in the warm, then cool them for two to three months with water
    available: about 5 to 10 °C for northern snakes and 12 to 15 °C for southern ones. They mate soon after
    warming. Live young arrive three to four months later; start them on chopped pinky, worm or fish, and
    protect them from drying out.
  health: >-
    Provide a bowl to swim in but dry bedding, since constant damp causes blister disease. Tremors, loss of
    balance or fits on a fish diet suggest vitamin B1 deficiency and need a vet the same day. Wild-caught
    snakes and live fish bring worms, sometimes visible as lumps under the skin. Wheezing or crusted scales
    also need treatment.
species:
  - id: thamnophis-cyrtopsis
    scientificName: Thamnophis cyrtopsis
    commonName: Black-necked Garter Snake
    aliases: [Eastern Blackneck Garter Snake]
    keepingRank: 397
    taxonUrl: https://reptile-database.reptarium.cz/Thamnophis/cyrtopsis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 70
    lifespanYears: [8, 15]
    reproductiveMode: live
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 32
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
      derived: Garter snakes are listed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 27.25
      lon: -105.75
      label: Southern Chihuahua, Mexico
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      diet: A frog eater that may need fish-scented mice at first.
      breeding: Bears 7 to 20 young.
  - id: thamnophis-marcianus
    scientificName: Thamnophis marcianus
    commonName: Chequered Garter Snake
    aliases: [Checkered Garter Snake]
    keepingRank: 309
    taxonUrl: https://reptile-database.reptarium.cz/Thamnophis/marcianus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 75
    lifespanYears: [8, 12]
    reproductiveMode: live
    temperature:
      day: [24, 29]
      night: [19, 23]
      baskingMax: 32
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
      derived: Garter snakes are listed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 30.75
      lon: -103.25
      label: West Texas, United States
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      breeding: Bears 6 to 25 young and needs only a short, mild winter.
  - id: thamnophis-proximus
    scientificName: Thamnophis proximus
    commonName: Western Ribbon Snake
    keepingRank: 561
    taxonUrl: https://reptile-database.reptarium.cz/Thamnophis/proximus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 80
    lifespanYears: [6, 10]
    reproductiveMode: live
    temperature:
      day: [23, 28]
      night: [19, 22]
      baskingMax: 32
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [100, 50, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
      derived: Garter snakes are listed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 34.25
      lon: -96.25
      label: Southern Oklahoma, United States
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      diet: Prefers small whole fish such as guppies, twice a week, and usually ignores worms.
      breeding: Bears 8 to 20 young.
  - id: thamnophis-radix
    scientificName: Thamnophis radix
    commonName: Plains Garter Snake
    keepingRank: 774
    taxonUrl: https://reptile-database.reptarium.cz/Thamnophis/radix
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 70
    lifespanYears: [8, 12]
    reproductiveMode: live
    temperature:
      day: [22, 28]
      night: [17, 21]
      baskingMax: 32
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
      derived: Garter snakes are listed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 45.25
      lon: -101.25
      label: Northern South Dakota, United States
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      breeding: Bears 10 to 30 young after a cold winter.
  - id: thamnophis-saurita
    scientificName: Thamnophis saurita
    commonName: Eastern Ribbon Snake
    aliases: [Ribbon Snake, Peninsula Ribbon Snake, Thamnophis sauritus]
    keepingRank: 414
    taxonUrl: https://reptile-database.reptarium.cz/Thamnophis/saurita
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 70
    lifespanYears: [6, 10]
    reproductiveMode: live
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 31
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
      derived: Garter snakes are listed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 39.25
      lon: -82.25
      label: Southern Ohio, United States
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    notes:
      diet: Takes small whole fish twice a week, but seldom worms or unscented mice.
      breeding: Bears 5 to 15 young.
  - id: thamnophis-sirtalis
    scientificName: Thamnophis sirtalis
    commonName: Common Garter Snake
    aliases: [Garter Snake, Red-sided Garter Snake, Eastern Garter Snake, San Francisco Garter Snake]
    keepingRank: 115
    taxonUrl: https://reptile-database.reptarium.cz/Thamnophis/sirtalis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 80
    lifespanYears: [8, 15]
    reproductiveMode: live
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 32
      derived: >-
        For the subspecies sirtalis, Austria's 2004 regulation gives 24 to 30 °C by day, 18 to 24 °C at night
        and a hot spot of up to 38 °C. Figures here that differ or are added are estimates of current
        practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [100, 50, 50]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
      derived: Garter snakes are listed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 44.25
      lon: -95.75
      label: South-western Minnesota, United States
      source: gard_1_1
    cautions:
      - >-
        Its saliva is mildly venomous: a prolonged bite can cause swelling, so feed with tongs and get medical
        advice if you react.
    text:
      diet: >-
        Give adults small thawed mice every 5 to 7 days, varied with earthworms and strips of trout or salmon
        dusted with calcium. Newborns need chopped pinky or worm every 2 to 3 days. Avoid goldfish, minnows
        and smelt, whose thiaminase destroys vitamin B1, and avoid striped compost worms, which are toxic to
        garters. Separate cage mates at mealtimes, because two snakes seizing one item can end with one
        swallowing the other.
      breeding: >-
        Females breed from two to three years old. After a two-week fast in the warm, cool healthy adults at 5
        to 10 °C for ten to twelve weeks, with water; Florida animals need only about 13 °C. Mating follows
        within days of warming. The female bears 10 to 30 live young three to four months later and can store
        sperm for another year. Newborns need damp moss and a completely gap-free enclosure.
      health: >-
        Although garters swim, they must be able to dry off completely, or blisters and scale rot develop.
        Change the water whenever it is fouled. Twitching, rolling or fits point to vitamin B1 deficiency from
        unsuitable fish and need a vet the same day. An unsupplemented diet of worms or fillet weakens the
        bones. Have wild-caught snakes tested for parasites, and see a vet for skin lumps, facial crusts or
        wheezing.
