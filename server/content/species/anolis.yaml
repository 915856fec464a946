genus: Anolis
family: Anolidae
species:
  - id: anolis-barbatus
    scientificName: Anolis barbatus
    commonName: Cuban False Chameleon
    aliases: [Western Bearded Anole, Chamaeleolis barbatus]
    keepingRank: 392
    taxonUrl: https://reptile-database.reptarium.cz/Anolis/barbatus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 32
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 58
    citesAppendix: III
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 22.8
      lon: -83.05
      label: Sierra del Rosario, Artemisa, Cuba
    notes:
      breeding: It lays one egg every three to five weeks in summer; incubate at 24-26 °C.
      diet: >-
        It is a snail specialist: offer captive-bred snails at least weekly, with slow insects from tongs or a
        cup.
  - id: anolis-carolinensis
    scientificName: Anolis carolinensis
    commonName: Green Anole
    aliases: [Carolina Anole, American Chameleon]
    keepingRank: 66
    taxonUrl: https://reptile-database.reptarium.cz/Anolis/carolinensis
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 18
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 40
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: 33
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Placed in Ferguson zone 2 by a keepers' magazine; the index is chosen to suit that zone
      derivedFrom: animal_scene_2022
    range:
      lat: 32.25
      lon: -88.75
      label: Mississippi, United States
      source: gard_1_1
    text:
      diet: >-
        Feed two or three small insects every other day, and youngsters daily. Rotate crickets, flies, small
        locusts and roach nymphs, none longer than the width of the head, and gut-load them on greens first.
        Waxworms are a rare treat. Dust with calcium at most meals and a multivitamin once a fortnight. Anoles
        lap droplets rather than drink from bowls, so spray the foliage morning and evening.
      breeding: >-
        Give six to eight weeks of ten-hour days at about 18-22 °C with cooler nights, then lengthen the day
        to fourteen hours and spray more. The male bobs and spreads his pink dewlap; never house two males
        together. Females bury one egg every week or two through summer in damp soil. Eggs hatch in 35-45 days
        at 27-28 °C. Rear hatchlings separately on fruit flies.
      health: >-
        Changing between green and brown is normal, but staying dark with a black patch behind the eye signals
        stress, cold or illness. Most shop animals are wild-caught and may carry mites and worms. Sunken eyes
        mean dehydration, and a soft jaw or weak grip means too little UVB or calcium. Avoid handling, as the
        tail drops easily. See a vet for mouth swelling, weight loss or several days without food.
  - id: anolis-cristatellus
    scientificName: Anolis cristatellus
    commonName: Puerto Rican Crested Anole
    aliases: [Crested Anole]
    keepingRank: 478
    taxonUrl: https://reptile-database.reptarium.cz/Anolis/cristatellus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 19
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 38
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 34
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 18.25
      lon: -66.25
      label: Central Puerto Rico
      source: gard_1_1
    notes:
      breeding: Females lay one egg about every two weeks in the warm season.
  - id: anolis-cybotes
    scientificName: Anolis cybotes
    commonName: Large-headed Anole
    aliases: [Hispaniolan Stout Anole, Tiburon Stout Anole]
    keepingRank: 446
    taxonUrl: https://reptile-database.reptarium.cz/Anolis/cybotes
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 20
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 34
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 18.35
      lon: -73.3
      label: Tiburon Peninsula, Haiti
    notes:
      breeding: Females lay one egg every two or three weeks. Adults eat hatchlings and smaller lizards.
  - id: anolis-equestris
    scientificName: Anolis equestris
    commonName: Knight Anole
    aliases: [Cuban Knight Anole, Cuban Giant Anole]
    keepingRank: 143
    taxonUrl: https://reptile-database.reptarium.cz/Anolis/equestris
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 45
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: III
    temperature:
      day: [26, 30]
      night: [21, 24]
      baskingMax: 35
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [90, 60, 150]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 22.25
      lon: -78.75
      label: Ciego de Ávila, Cuba
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
    text:
      diet: >-
        Feed adults three times a week on locusts, roaches, crickets, silkworms and captive-bred snails, and
        youngsters daily on smaller prey. Offer a little papaya, fig or berry once a week, as wild animals eat
        much fruit. Rodents are unnecessary and fattening. Dust insects with calcium at most meals and a
        multivitamin fortnightly. Spray well twice a day or run a dripper, since they rarely use a bowl.
      breeding: >-
        Two months of shorter, drier days about 4 °C cooler, followed by warmth and heavy spraying, start
        courtship. Both sexes have a pink dewlap and can fight, so watch introductions. The female buries one
        large egg every two to four weeks in summer, often in a plant pot. Incubate at 26-28 °C for about
        55-75 days. Rear the white-banded hatchlings alone, as adults eat smaller lizards.
      health: >-
        Wild-caught animals often arrive dehydrated, with worms and a snout rubbed raw on glass. Give high,
        thick branches, dense cover and screened sides, and have droppings tested. Gaping at you is a threat
        display, but gaping at rest with mucus suggests a chest infection. See a vet for that, for cheesy
        matter in the mouth, sunken eyes, a soft jaw or a weakening grip.
  - id: anolis-porcus
    scientificName: Anolis porcus
    commonName: Oriente Bearded Anole
    aliases: [Eastern Cuban False Chameleon, Chamaeleolis porcus]
    keepingRank: 622
    taxonUrl: https://reptile-database.reptarium.cz/Anolis/porcus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 32
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 58
    citesAppendix: III
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 20.25
      lon: -75.75
      label: Eastern Cuba
      source: gard_1_1
    notes:
      breeding: Single eggs are laid about a month apart; incubate at 24-26 °C.
      diet: >-
        It is a snail specialist: offer captive-bred snails at least weekly, with slow insects from tongs or a
        cup.
  - id: anolis-roquet
    scientificName: Anolis roquet
    commonName: Martinique Anole
    aliases: [Savannah Anole]
    keepingRank: 535
    taxonUrl: https://reptile-database.reptarium.cz/Anolis/roquet
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 20
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 33
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 14.727
      lon: -61.09
      label: Martinique, Lesser Antilles
      source: gard_1_1
    notes:
      breeding: Females lay one egg about every two weeks.
      health: The mountain form, summus, needs conditions about 3 °C cooler.
  - id: anolis-sagrei
    scientificName: Anolis sagrei
    commonName: Brown Anole
    aliases: [Bahaman Anole, Cuban Brown Anole, Norops sagrei]
    keepingRank: 158
    taxonUrl: https://reptile-database.reptarium.cz/Anolis/sagrei
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 18
    lifespanYears: [4, 6]
    reproductiveMode: eggs
    incubationDays: 32
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 35
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 22.4
      lon: -80
      label: Villa Clara, Cuba
    cautions:
      - >-
        Highly invasive in warm climates; never release animals or discard soil that may hold eggs.
    text:
      diet: >-
        Brown anoles pounce on prey from low perches, so release small crickets, roach nymphs, woodlice and
        flies near the ground. Give adults three or four insects every other day and feed youngsters daily,
        with nothing longer than the head is wide. Gut-load the insects, dust with calcium at most meals and
        use a multivitamin fortnightly. Spray once or twice a day to provide droplets to drink.
      breeding: >-
        They breed readily once days reach thirteen or fourteen hours and spraying increases. Keep one male,
        which displays an orange dewlap, with two or three females in a larger, well-planted enclosure. Each
        female lays a single egg every one to two weeks in damp litter and stores sperm for months. Eggs hatch
        in 28-40 days at 27-28 °C. Remove hatchlings before the adults eat them.
      health: >-
        These hardy lizards are usually wild-caught, so quarantine them and have droppings checked for worms
        and coccidia. Constant laying drains females of calcium, causing tremors, a kinked tail or a soft jaw.
        Thin, dark animals that stay on the floor are often being bullied, and they should not share with
        green anoles. See a vet for a rubbed snout, swollen eyes, bite abscesses or continued weight loss.
  - id: anolis-smallwoodi
    scientificName: Anolis smallwoodi
    commonName: Smallwood's Giant Anole
    aliases: [Smallwood's Anole, Green-blotched Giant Anole]
    keepingRank: 826
    taxonUrl: https://reptile-database.reptarium.cz/Anolis/smallwoodi
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 45
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [26, 30]
      night: [21, 24]
      baskingMax: 35
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [90, 60, 150]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 20.25
      lon: -75.25
      label: Guantánamo, Cuba
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
    notes:
      breeding: Females bury one large egg every two to four weeks in summer.
      diet: Feed adults three times a week on large insects and snails, with soft fruit weekly.
