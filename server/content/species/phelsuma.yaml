genus: Phelsuma
family: Gekkonidae
text:
  diet: >-
    Feed crickets, flies and small roaches in the morning two or three times a week, or daily for juveniles,
    none longer than the gap between the eyes. Dust with calcium, and use a multivitamin every two weeks. Once
    or twice a week offer a complete fruit-based gecko diet in place of honey or baby food. Mist daily, as day
    geckos drink from leaves.
  breeding: >-
    Keep a single pair with several bamboo tubes, and separate them if one is chased or bitten. Laying starts
    when days lengthen and misting increases after two months about 4 °C cooler. Females lay hard eggs every
    four to five weeks and need crushed cuttlebone. Incubate unturned at 26-28 °C, dry but in humid air;
    warmer eggs give more males.
  health: >-
    Day geckos need bright light and UVB; without them they develop a soft jaw, kinked tail and poor grip.
    Their skin tears when they are held, so move them in a tub. A gecko that stays dark is cold, bullied or
    ill. See a reptile vet for tremors, deep wounds, weight loss or eggs that are overdue.
species:
  - id: phelsuma-comorensis
    scientificName: Phelsuma comorensis
    commonName: Comoro Day Gecko
    keepingRank: 782
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/comorensis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 11
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 48
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [19, 22]
      baskingMax: 32
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -11.75
      lon: 43.25
      label: Grande Comore, Comoros
      source: gard_1_1
    notes:
      breeding: Lays two loose eggs, which hatch in about 45-55 days.
  - id: phelsuma-dubia
    scientificName: Phelsuma dubia
    commonName: Dull Day Gecko
    aliases: [Zanzibar Day Gecko, Olive Day Gecko]
    keepingRank: 181
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/dubia
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 14
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 48
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [21, 24]
      baskingMax: 34
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -16.25
      lon: 47.75
      label: North-western Madagascar
      source: gard_1_1
    notes:
      breeding: Glues two eggs to a surface; cover them where they lie, since moving breaks them.
  - id: phelsuma-grandis
    scientificName: Phelsuma grandis
    commonName: Giant Day Gecko
    aliases: [Madagascar Giant Day Gecko, Crimson Day Gecko, Phelsuma madagascariensis grandis]
    keepingRank: 131
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/grandis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 27
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 58
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [20, 23]
      baskingMax: 34
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -14.25
      lon: 49.75
      label: Sava Region, Madagascar
      source: gard_1_1
    text:
      diet: >-
        Feed adults four or five crickets, roaches or small locusts twice a week, in the morning, and a
        complete fruit-based gecko diet on one or two other days. Juveniles need small insects daily. Dust
        insects with calcium and add a multivitamin every two weeks. Sweet food and waxworms quickly cause
        obesity, and smaller lizards will be eaten. Mist daily and provide a raised water dish.
      breeding: >-
        Pair adults over 18 months old and watch closely, since a male can kill a female that he rejects.
        After two slightly cooler, drier months, she lays two joined, hard eggs in a bamboo tube or leaf base
        every four to six weeks. Incubate at 26-28 °C for 50-70 days, dry but in humid air. Give her crushed
        cuttlebone and a winter rest, and rear hatchlings singly.
      health: >-
        The skin tears when the gecko is gripped, so use a tub to move it. Weak UVB or too little calcium
        causes a soft jaw, wavy tail and falls. Swellings on the sides of the neck are normally calcium
        stores, not disease. Guard lamps against burns, and offer sloping perches to prevent a flopped tail.
        See a reptile vet for tremors, deep wounds, lasting dark colour or overdue eggs.
  - id: phelsuma-guimbeaui
    scientificName: Phelsuma guimbeaui
    commonName: Orange-spotted Day Gecko
    aliases: [Mauritius Lowland Forest Day Gecko]
    keepingRank: 844
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/guimbeaui
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 14
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [20, 23]
      baskingMax: 33
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 75]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -20.38
      lon: 57.4
      label: Black River, Mauritius
    notes:
      breeding: >-
        Glues two eggs, which must be left in place. The young are delicate and best reared singly.
  - id: phelsuma-klemmeri
    scientificName: Phelsuma klemmeri
    commonName: Neon Day Gecko
    aliases: [Yellow-headed Day Gecko, Klemmer's Day Gecko]
    keepingRank: 519
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/klemmeri
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 9
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 48
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [21, 23]
      baskingMax: 33
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -17.75
      lon: 44.25
      label: Melaky, Madagascar
      source: gard_1_1
    notes:
      diet: Needs fruit flies and very small crickets.
      breeding: Lays one or two loose eggs inside bamboo. Unusually, adults often tolerate their young.
  - id: phelsuma-kochi
    scientificName: Phelsuma kochi
    commonName: Koch's Giant Day Gecko
    aliases: [Phelsuma madagascariensis kochi]
    keepingRank: 651
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/kochi
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 26
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [21, 24]
      baskingMax: 35
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -17.25
      lon: 44.75
      label: Western Madagascar
      source: gard_1_1
    notes:
      breeding: Lays two loose eggs, which hatch in about two months.
  - id: phelsuma-laticauda
    scientificName: Phelsuma laticauda
    commonName: Gold Dust Day Gecko
    aliases: [Broad-tailed Day Gecko]
    keepingRank: 81
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/laticauda
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 13
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 45
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [20, 23]
      baskingMax: 33
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -13.75
      lon: 48.75
      label: North-western Madagascar
      source: gard_1_1
    text:
      diet: >-
        Offer small crickets, flies and roach nymphs in the morning three times a week, none longer than the
        gap between the eyes. Hatchlings need fruit flies daily. Dust insects with calcium, and add a
        multivitamin every two weeks. This gecko laps nectar in the wild, so give a little complete
        fruit-based gecko diet once or twice a week. Mist the leaves daily for drinking water.
      breeding: >-
        Keep only one pair, with dense planting so that the female can escape the male. They mature at about a
        year and breed when days lengthen after a slightly cooler winter. She hides two loose, hard eggs in
        bamboo about monthly, up to five or six times. Incubate at 26-28 °C for 40-55 days. The young are
        quarrelsome and adults eat them, so rear each separately.
      health: >-
        Gold dust day geckos are aggressive for their size, and a bullied animal turns dark, hides and loses
        weight: separate it at once. Lack of UVB or calcium causes a soft jaw and kinked tail, especially in
        laying females. Skin left on the toes spoils their grip, and handling tears the skin. See a reptile
        vet for tremors, infected bites, sunken eyes or retained eggs.
  - id: phelsuma-lineata
    scientificName: Phelsuma lineata
    commonName: Lined Day Gecko
    aliases: [Striped Day Gecko]
    keepingRank: 156
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/lineata
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 13
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 45
    citesAppendix: II
    temperature:
      day: [23, 28]
      night: [18, 21]
      baskingMax: 32
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -18.25
      lon: 48.25
      label: Eastern highlands, Madagascar
      source: gard_1_1
    text:
      diet: >-
        Give small crickets, flies, roach nymphs and bean weevils in the morning about three times a week, and
        feed hatchlings fruit flies daily. Prey should be no longer than the gap between the eyes. Dust it
        with calcium and use a multivitamin every two weeks. A small cup of complete fruit-based gecko diet
        once a week replaces wild nectar. Mist once or twice daily so that it can drink droplets.
      breeding: >-
        Keep one pair and give them two winter months with days near 22 °C and nights near 16 °C. Laying
        begins as warmth and misting return. The female hides two loose, hard eggs in a leaf base or bamboo
        tube every four to five weeks. Incubate at 25-28 °C for 40-55 days. Supply crushed cuttlebone
        throughout the season, and rear the young away from the adults.
      health: >-
        Many are imported, so quarantine new animals, look for red mites in the armpits and have droppings
        tested. Upland animals decline if nights stay hot. Without UVB and calcium, the jaw softens and the
        tail kinks. Never grip the gecko, because its skin tears. See a reptile vet for tremors, a prolapse,
        persistent dark colour with weight loss, or a female that stays swollen with eggs.
  - id: phelsuma-madagascariensis
    scientificName: Phelsuma madagascariensis
    commonName: Madagascar Day Gecko
    aliases: [Boehme's Giant Day Gecko]
    keepingRank: 105
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/madagascariensis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 22
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 55
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [20, 22]
      baskingMax: 34
      derived: >-
        For this species, Austria's 2004 regulation gives 27 to 32 °C by day, 20 to 22 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -17.25
      lon: 47.75
      label: Eastern Madagascar
      source: gard_1_1
    text:
      diet: >-
        Feed crickets, roaches, flies and small locusts in the morning, twice or three times a week for adults
        and daily for juveniles. Keep prey shorter than the gap between the eyes, dust it with calcium, and
        add a multivitamin every two weeks. Offer a complete fruit-based gecko diet once or twice a week, and
        reduce it if fat rolls appear. Mist daily and provide a raised water dish.
      breeding: >-
        Keep a single compatible pair over a year old, with a spare enclosure in case they fight. Two months
        about 4 °C cooler and drier, followed by more misting, starts the season. The female lays two loose,
        hard eggs in bamboo or a leaf base every four to six weeks. Incubate at 26-28 °C for 50-65 days.
        Provide crushed cuttlebone and remove the young before adults eat them.
      health: >-
        This east-coast species needs more humidity than the giant day gecko, and sheds badly around the toes
        when kept dry. Give it shaded, cooler perches below the lamp. Poor UVB or calcium causes a soft jaw
        and weak grip, and its skin tears if it is held. Test imports for parasites. See a reptile vet for
        tremors, burns, deep bites, weight loss or eggs that are overdue.
  - id: phelsuma-quadriocellata
    scientificName: Phelsuma quadriocellata
    commonName: Peacock Day Gecko
    aliases: [Four-spot Day Gecko]
    keepingRank: 170
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/quadriocellata
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 11
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 45
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [18, 21]
      baskingMax: 31
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -18.75
      lon: 48.25
      label: Eastern Madagascar
      source: gard_1_1
    notes:
      breeding: Lays two loose eggs, which hatch in about 40-50 days.
      health: An upland forest species that needs cooler nights and more moisture than most day geckos.
  - id: phelsuma-standingi
    scientificName: Phelsuma standingi
    commonName: Standing's Day Gecko
    keepingRank: 510
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/standingi
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 25
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 68
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [20, 23]
      baskingMax: 38
    humidity:
      percent: [45, 60]
    enclosure:
      sizeCm: [75, 60, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
      derived: Day geckos are placed in zone 2; raised one zone for this species of open, dry forest.
      derivedFrom: animal_scene_2022
    range:
      lat: -22.75
      lon: 44.75
      label: South-western Madagascar
      source: gard_1_1
    notes:
      breeding: >-
        Lays two loose eggs, which hatch in about 60-75 days. Pairs bond closely and may reject a new partner.
      health: It comes from dry forest and readily becomes obese, so limit sweet food.
  - id: phelsuma-sundbergi
    scientificName: Phelsuma sundbergi
    commonName: Seychelles Giant Day Gecko
    aliases: [Sundberg's Day Gecko]
    keepingRank: 866
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/sundbergi
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 19
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 34
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -4.673
      lon: 55.475
      label: Mahé, Seychelles
      source: gard_1_1
    notes:
      breeding: Lays two loose eggs, which hatch in about 55-70 days. Cool it by only 2 °C in winter.
  - id: phelsuma-v-nigra
    scientificName: Phelsuma v-nigra
    commonName: Comoro V-marked Day Gecko
    aliases: [Indian Day Gecko]
    keepingRank: 780
    taxonUrl: https://reptile-database.reptarium.cz/Phelsuma/v-nigra
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 10
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 48
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [21, 23]
      baskingMax: 32
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
      derived: Day geckos are placed in Ferguson zone 2; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -11.75
      lon: 43.25
      label: Grande Comore, Comoros
      source: iucn_reptiles_v6_3
    notes:
      breeding: Lays two loose eggs, which hatch in about 45-50 days.
