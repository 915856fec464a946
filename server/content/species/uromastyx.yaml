genus: Uromastyx
family: Agamidae
text:
  diet: >-
    Feed a daily salad of endive, dandelion, rocket, spring greens, plantain and edible flowers, with a pinch
    of millet or split lentils once or twice a week. Insects are unnecessary, and animal protein damages the
    kidneys. Dust with calcium three times a week and a multivitamin every two weeks. Avoid fruit and spinach.
    Most water comes from food, but offer a shallow dish regularly.
  breeding: >-
    Breed from three or four years old. Give healthy adults about two months of shorter, cooler days with
    little food, then restore full heat and pair them under supervision. Four to six weeks after mating the
    female lays in an enclosed box of warm, slightly damp sand. Incubate at 31-33 °C in barely moist
    vermiculite, since wet eggs die.
  health: >-
    Too little heat or light stops them feeding, weak UVB softens the bones, and damp surfaces cause tail rot.
    White salt around the nostrils is normal. House singly and fix rocks so that they cannot be undermined.
    See a reptile vet for crusted lips or skin, which may be a contagious bacterial infection, or for swollen
    joints, wheezing or a shrunken tail.
species:
  - id: uromastyx-acanthinura
    scientificName: Uromastyx acanthinura
    commonName: North African Uromastyx
    aliases: [North African Spiny-tailed Lizard, Bell's Dabb Lizard, North African Mastigure, Moroccan Uromastyx]
    keepingRank: 141
    taxonUrl: https://reptile-database.reptarium.cz/Uromastyx/acanthinura
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 40
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 88
    citesAppendix: II
    temperature:
      day: [27, 35]
      night: [18, 22]
      baskingMax: 50
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 35 °C by day, 18 to 22 °C at night and a hot
        spot of up to 45 °C. Figures here that differ or are added are estimates of current practice,
        including the hotter basking surface.
      derivedFrom: austria_annex_3
    humidity:
      percent: [20, 35]
    enclosure:
      sizeCm: [150, 75, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
      derived: Uromastyx are placed in Ferguson zone 4; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 30.25
      lon: 10.75
      label: North-western Libya
      source: gard_1_1
    text:
      diet: >-
        Offer a fresh mix of dandelion, endive, rocket, plantain, clover and edible flowers each morning, with
        one fasting day a week for adults. Add dried meadow herbs, and a small pinch of millet or split
        lentils twice weekly. Do not feed insects, meat or sweet fruit. Dust with calcium three times a week
        and a multivitamin every two weeks. Give juveniles and egg-carrying females regular access to shallow
        water.
      breeding: >-
        This northern species needs a true winter rest: two to three months at about 15-18 °C, begun with an
        empty gut. Pair adults of at least four years in spring, and separate them after mating, as both sexes
        fight. A month later the female lays 8-20 eggs in an enclosed box of warm, slightly damp sand.
        Incubate at 31-33 °C in barely moist vermiculite for 80-100 days.
      health: >-
        Thick crusts around the lips or in skin folds suggest Devriesea, a contagious bacterial infection to
        which this species is prone; white salt at the nostrils is normal. Damp bedding causes tail rot,
        excess protein causes gout, and weak UVB softens the bones. Never cool an underweight animal. See a
        reptile vet for crusts, swollen joints, a darkening tail, wheezing or loss of appetite outside winter.
  - id: uromastyx-aegyptia
    scientificName: Uromastyx aegyptia
    commonName: Egyptian Uromastyx
    aliases: [Egyptian Spiny-tailed Lizard, Egyptian Mastigure, Dhub, Leptien's Mastigure]
    keepingRank: 95
    taxonUrl: https://reptile-database.reptarium.cz/Uromastyx/aegyptia
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 70
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 87
    citesAppendix: II
    temperature:
      day: [28, 36]
      night: [19, 24]
      baskingMax: 52
    humidity:
      percent: [20, 35]
    enclosure:
      sizeCm: [240, 120, 75]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 7
      derived: Uromastyx are placed in Ferguson zone 4; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 24.75
      lon: 45.25
      label: Riyadh Province, Saudi Arabia
      source: gard_1_1
    cautions:
      - Reaches 75 cm, and its spiny tail can cut skin.
    text:
      diet: >-
        The largest uromastyx needs a generous daily bowl of spring greens, endive, dandelion, plantain,
        clover and flowers, mixed with chopped hay or dried herbs for fibre. Give split lentils or millet
        sparingly, once or twice a week. Insects and meat are unnecessary and damage the kidneys. Dust with
        calcium three times a week and a multivitamin every two weeks. Offer shallow water regularly, though
        well-fed adults seldom drink.
      breeding: >-
        Adults mature slowly, at four to six years. Rest them for two to three months at about 16-20 °C, with
        empty guts, and introduce the pair in spring with room to escape. The female lays 10-40 eggs in one
        clutch and needs a nest chamber in at least 50 cm of slightly damp sandy soil. Incubate at 30-32 °C in
        barely moist vermiculite for 80-100 days. She may not lay every year.
      health: >-
        Use a bank of lamps that heats the whole body, because one narrow beam can burn the back while leaving
        the animal cold. Provide a cooler burrow with slightly moister air. Cramped housing causes obesity and
        overgrown claws, and fast-growing young develop soft bones without strong UVB. See a reptile vet for
        burns, crusted lips, swollen joints, a blackened tail, constipation or continuing weight loss.
  - id: uromastyx-benti
    scientificName: Uromastyx benti
    commonName: Yemeni Uromastyx
    aliases: [Bent's Mastigure, Yemeni Spiny-tailed Lizard]
    keepingRank: 282
    taxonUrl: https://reptile-database.reptarium.cz/Uromastyx/benti
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 34
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 90
    citesAppendix: II
    temperature:
      day: [27, 34]
      night: [20, 24]
      baskingMax: 48
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
      derived: Uromastyx are placed in Ferguson zone 4; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 15.75
      lon: 48.25
      label: Hadhramaut, Yemen
      source: gard_1_1
    notes:
      breeding: Lays 6-11 eggs, which hatch in about 80-100 days. Keep winter nights at 18 °C or above.
  - id: uromastyx-dispar
    scientificName: Uromastyx dispar
    commonName: Mali Uromastyx
    aliases: [Sudan Mastigure, Sudanese Uromastyx, Banded Uromastyx, Uromastyx maliensis]
    keepingRank: 120
    taxonUrl: https://reptile-database.reptarium.cz/Uromastyx/dispar
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 38
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: II
    temperature:
      day: [28, 36]
      night: [20, 24]
      baskingMax: 50
    humidity:
      percent: [20, 35]
    enclosure:
      sizeCm: [150, 75, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
      derived: Uromastyx are placed in Ferguson zone 4; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 20.75
      lon: 9.75
      label: Northern Niger
      source: gard_1_1
    text:
      diet: >-
        Give a mixed salad each morning after the lamps have warmed the lizard: endive, spring greens,
        dandelion, rocket, grated squash and hibiscus flowers. Add a pinch of split lentils or millet once or
        twice a week. Avoid insects, spinach and fruit. Dust with calcium three times a week and a
        multivitamin every two weeks. Yellow flowers often tempt new imports, which should also have a shallow
        dish of water.
      breeding: >-
        Use established adults at least four years old. Shorten the days and lower temperatures by about 8 °C
        for two months, feeding little, then restore full heat. Pair them under supervision, as females become
        aggressive after mating. Four to six weeks later she lays 10-20 eggs in an enclosed box of slightly
        damp sand. Incubate at 31-33 °C in barely moist vermiculite for about 75-95 days.
      health: >-
        Many are wild-caught and arrive dehydrated and heavily infested with worms, so quarantine them, weigh
        weekly and have droppings tested. An animal that stays dark and hides is often too cold. Humid air and
        wet bedding cause respiratory infection and tail rot, and animal protein leads to gout. See a reptile
        vet for crusted lips, swollen joints, wheezing, tremors or a tail that is losing its fullness.
  - id: uromastyx-geyri
    scientificName: Uromastyx geyri
    commonName: Saharan Uromastyx
    aliases: [Geyr's Spiny-tailed Lizard, Red Niger Uromastyx, Yellow Niger Uromastyx]
    keepingRank: 83
    taxonUrl: https://reptile-database.reptarium.cz/Uromastyx/geyri
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 34
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [28, 35]
      night: [20, 24]
      baskingMax: 50
    humidity:
      percent: [20, 35]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
      derived: Uromastyx are placed in Ferguson zone 4; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 20.75
      lon: 4.25
      label: Southern Algeria
      source: gard_1_1
    text:
      diet: >-
        Feed chopped endive, dandelion, rocket, spring greens and edible flowers daily, served in a dish away
        from the basking lamp so that they stay fresh. A pinch of millet or split lentils twice a week is
        enough seed. It needs no insects or fruit. Dust with calcium three times a week and a multivitamin
        every two weeks. Leave greens wet after rinsing, and offer shallow water to young or newly imported
        animals.
      breeding: >-
        Breed from three or four years old, after eight to ten weeks of short days with nights near 16-18 °C
        and little food. Introduce the male once both are feeding well in spring, and part them if they fight.
        The female lays 8-20 eggs about a month after mating, in a dark box of warm, slightly damp sand.
        Incubate at 31-33 °C in barely moist vermiculite for 70-90 days.
      health: >-
        Most Saharan uromastyx are imported and shy, and may starve without tight rock crevices, bright light
        and a properly hot basking slab. Weigh new animals weekly and have droppings tested for parasites.
        Shed skin trapped between damp tail spines can start tail rot. White salt around the nostrils is
        normal. See a reptile vet for a dark, soft tail, crusted lips, sunken eyes, swollen joints or two
        weeks without food in summer.
  - id: uromastyx-ocellata
    scientificName: Uromastyx ocellata
    commonName: Ocellated Uromastyx
    aliases: [Ocellated Spinytail, Eyed Dabb Lizard]
    keepingRank: 438
    taxonUrl: https://reptile-database.reptarium.cz/Uromastyx/ocellata
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 28
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [28, 35]
      night: [21, 24]
      baskingMax: 48
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
      derived: Uromastyx are placed in Ferguson zone 4; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 15.25
      lon: 37.25
      label: Western Eritrea
      source: gard_1_1
    notes:
      breeding: Lays about 7-15 eggs, which hatch in 70-90 days. It needs only mild winter cooling.
  - id: uromastyx-ornata
    scientificName: Uromastyx ornata
    commonName: Ornate Uromastyx
    aliases: [Ornate Mastigure, Ornate Spiny-tailed Lizard, Uromastyx philbyi, Uromastyx ocellata ornata]
    keepingRank: 97
    taxonUrl: https://reptile-database.reptarium.cz/Uromastyx/ornata
    habitat: desert
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 33
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 72
    citesAppendix: II
    temperature:
      day: [27, 35]
      night: [20, 24]
      baskingMax: 49
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
      derived: Uromastyx are placed in Ferguson zone 4; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 23.25
      lon: 40.25
      label: Hejaz, Saudi Arabia
      source: gard_1_1
    text:
      diet: >-
        Ornate uromastyx favour flowers and tender leaves: offer dandelion, hibiscus, nasturtium, endive,
        rocket and spring greens every morning. Add a little grated squash, and a pinch of millet or split
        lentils once or twice a week. Do not feed insects or meat. Dust with calcium three times a week and a
        multivitamin every two weeks. Hatchlings dehydrate more easily than adults and need shallow water
        offered several times a week.
      breeding: >-
        Adults breed from about three years old after a mild winter: eight weeks of ten-hour days, with nights
        around 18 °C and a basking lamp still available. Pair them in spring, and remove the male if the
        female keeps flipping onto her back. She lays 6-17 eggs in an enclosed box of slightly damp sand about
        a month later. Incubate at 31-33 °C in barely moist vermiculite for 65-80 days.
      health: >-
        This agile climber needs securely fixed rock ledges, as shifting stones cause crush injuries. Keep the
        surface dry but provide one slightly humid retreat, so that skin does not constrict the toes or tail.
        Weak UVB causes tremors and a soft jaw, and females can dehydrate after laying. See a reptile vet for
        those signs, crusted lips, swollen joints, a darkening tail or a female that digs without laying.
  - id: uromastyx-thomasi
    scientificName: Uromastyx thomasi
    commonName: Omani Uromastyx
    aliases: [Thomas's Mastigure, Omani Spiny-tailed Lizard]
    keepingRank: 480
    taxonUrl: https://reptile-database.reptarium.cz/Uromastyx/thomasi
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 24
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 88
    citesAppendix: II
    temperature:
      day: [28, 35]
      night: [21, 25]
      baskingMax: 50
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
      derived: Uromastyx are placed in Ferguson zone 4; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 18.75
      lon: 56.25
      label: Southern Oman
      source: gard_1_1
    notes:
      breeding: Lays 8-16 eggs, which hatch in about 80-100 days. Keep winter nights at about 18-20 °C.
