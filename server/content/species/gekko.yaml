genus: Gekko
family: Gekkonidae
text:
  diet: >-
    Feed crickets, roaches and locusts after dark, no longer than the gap between the eyes. Juveniles eat
    daily and adults two or three times a week. Give the insects vegetables first, dust them with calcium, and
    use a multivitamin every two weeks. Mist each evening, since these geckos drink droplets, and provide a
    raised water dish.
  breeding: >-
    Keep one pair with several upright cork tubes, and separate them if they fight. Longer days and heavier
    misting after a slightly cooler, drier winter start laying. Females glue hard-shelled eggs to a sheltered
    surface and need a dish of calcium. The eggs break if moved, so cover them with a ventilated cup and leave
    them at 25-28 °C.
  health: >-
    Most are imported, often dehydrated and carrying mites and worms, so quarantine them and have droppings
    tested. Dry air leaves skin stuck to the toe pads, and too little calcium causes a soft jaw and poor grip.
    Never pull one off a surface. See a reptile vet for sunken eyes, a swollen mouth, wounds or weight loss.
species:
  - id: gekko-badenii
    scientificName: Gekko badenii
    commonName: Golden Gecko
    aliases: [Gekko ulikovskii]
    keepingRank: 255
    taxonUrl: https://reptile-database.reptarium.cz/Gekko/badenii
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 22
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [24, 28]
      night: [20, 24]
      baskingMax: 32
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 11.38
      lon: 106.17
      label: Tay Ninh, Vietnam
    notes:
      diet: Also takes a fruit-based gecko diet once a week.
      breeding: >-
        Glues two eggs, which hatch in about 65-95 days. It is endangered in the wild, so seek captive-bred
        stock.
  - id: gekko-gecko
    scientificName: Gekko gecko
    commonName: Tokay Gecko
    aliases: [Tokay]
    keepingRank: 23
    taxonUrl: https://reptile-database.reptarium.cz/Gekko/gecko
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 32
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 105
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [21, 25]
      baskingMax: 35
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [90, 60, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 19.75
      lon: 100.75
      label: Northern Laos
      source: gard_1_1
    cautions:
      - Bites hard and holds on; males call loudly at night.
    text:
      diet: >-
        Tokays are powerful hunters of large crickets, roaches, locusts and silkworms. Feed juveniles daily
        and give adults four to six insects two or three evenings a week, using long tongs or a raised dish.
        Feed the insects vegetables first, dust with calcium, and add a multivitamin every two weeks. Rodents
        are unnecessary and fattening. Mist heavily each evening, because most drink droplets in preference to
        standing water.
      breeding: >-
        Introduce a pair over 18 months old in a large enclosure and watch closely, as incompatible animals
        maim each other. Males call as days lengthen and misting increases. The female glues two hard eggs
        inside a cork tube about monthly, and both parents guard them. Leave them in place at 26-29 °C for
        90-120 days or longer. Parents usually tolerate their own young, but remove these before they mature.
      health: >-
        Wild-caught tokays often carry worms, lung parasites and mites, so choose captive-bred stock or
        arrange a faecal test in quarantine. Watch for snout injuries, stuck skin on the toes and a soft jaw
        in laying females. If bitten, set the gecko down and wait, since pulling damages its jaw. See a
        reptile vet for a swollen mouth, laboured breathing, a bulging eye or visible hip bones.
  - id: gekko-grossmanni
    scientificName: Gekko grossmanni
    commonName: Marbled Gecko
    aliases: [Grossmann's Gecko, Vietnamese Marbled Gecko]
    keepingRank: 401
    taxonUrl: https://reptile-database.reptarium.cz/Gekko/grossmanni
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 21
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 12.75
      lon: 108.75
      label: Khanh Hoa, Vietnam
      source: gard_1_1
    notes:
      breeding: Glues two eggs to rock or bark; hatching takes three months or considerably longer.
  - id: gekko-kuhli
    scientificName: Gekko kuhli
    commonName: Kuhl's Flying Gecko
    aliases: [Flying Gecko, Parachute Gecko, Ptychozoon kuhli]
    keepingRank: 100
    taxonUrl: https://reptile-database.reptarium.cz/Gekko/kuhli
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 18
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 0.25
      lon: 114.25
      label: Kalimantan, Borneo, Indonesia
      source: gard_1_1
    text:
      diet: >-
        Release small crickets, roach nymphs, flies and moths onto the bark after dark, since flying geckos
        rarely hunt on the ground. Prey should be no longer than the gap between the eyes. Feed juveniles
        daily and adults three times a week. Dust well-fed insects with calcium and use a multivitamin every
        two weeks. Mist generously each evening, as they seldom find a water dish and depend on droplets.
      breeding: >-
        Keep one male with one or two females on broad upright bark. Heavier misting after several slightly
        drier weeks triggers mating. Each female glues two hard eggs to bark or glass about once a month, and
        needs a dish of calcium. Never prise the eggs off: cover them with a ventilated cup and keep them at
        26-28 °C for 60-90 days. Rear the hatchlings separately on tiny crickets.
      health: >-
        Nearly all are imported, and dehydration in the first weeks is the main danger: look for sunken eyes
        and curled skin flaps. Red mites hide under the flaps, and gut parasites are common, so arrange a
        faecal test. The skin tears easily and a regrown tail lacks its scalloped edge, so avoid handling. See
        a reptile vet for wounds, weight loss, a poor grip or a soft jaw.
  - id: gekko-smithii
    scientificName: Gekko smithii
    commonName: Smith's Green-eyed Gecko
    aliases: [Large Forest Gecko]
    keepingRank: 365
    taxonUrl: https://reptile-database.reptarium.cz/Gekko/smithii
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 33
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 120
    temperature:
      day: [25, 28]
      night: [22, 25]
      baskingMax: 31
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [90, 60, 120]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 0.25
      lon: 114.25
      label: Kalimantan, Borneo, Indonesia
      source: gard_1_1
    cautions: [Bites hard and calls loudly at night.]
    notes:
      breeding: Glues two eggs inside a hollow; they take about three to five months.
  - id: gekko-vittatus
    scientificName: Gekko vittatus
    commonName: White-lined Gecko
    aliases: [Skunk Gecko, Lined Gecko]
    keepingRank: 101
    taxonUrl: https://reptile-database.reptarium.cz/Gekko/vittatus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 24
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 90
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 32
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -5.25
      lon: 140.25
      label: Papua, Indonesia
      source: gard_1_1
    text:
      diet: >-
        Feed crickets, roaches, small locusts and moths after dark, no longer than the gap between the eyes.
        Juveniles eat daily and adults take about five insects three times a week. Give the insects vegetables
        first, dust with calcium, and use a multivitamin every two weeks. Many also lick a fruit-based gecko
        diet, which can be offered weekly. Mist each evening and keep a raised dish of water.
      breeding: >-
        Keep a single pair, since males fight. They breed from about a year old, most readily when misting and
        feeding increase after a drier spell. The female glues two hard eggs inside bamboo or cork every four
        to six weeks. Leave them in place under a ventilated cup at 26-28 °C for about 75-110 days. Supply a
        dish of calcium, and remove hatchlings to rear separately.
      health: >-
        Imports commonly arrive dehydrated and carrying mites or worms, so quarantine for three months and
        have droppings tested. Dry air leaves old skin on the toe pads, and the gecko then slips on glass.
        Continuous laying causes calcium deficiency, with tremors and a soft jaw. They are quick, and drop the
        tail if grabbed. See a reptile vet for tremors, sunken eyes, bite wounds or weight loss.
