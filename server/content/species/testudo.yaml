genus: Testudo
family: Testudinidae
species:
  - id: testudo-graeca
    scientificName: Testudo graeca
    commonName: Greek Tortoise
    aliases: [Spur-thighed Tortoise, Mediterranean Spur-thighed Tortoise, Golden Greek Tortoise, Testudo ibera]
    keepingRank: 22
    taxonUrl: https://reptile-database.reptarium.cz/Testudo/graeca
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 22
    lifespanYears: [50, 90]
    reproductiveMode: eggs
    incubationDays: 68
    citesAppendix: II
    temperature:
      day: [23, 30]
      night: [16, 21]
      baskingMax: 36
    humidity:
      percent: [40, 60]
      published: austria_annex_3
    enclosure:
      sizeCm: [200, 100, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 36.25
      lon: 45.25
      label: Kurdistan Region, Iraq
      source: gard_1_1
    cautions:
      - >-
        Sale in the EU and UK needs an Annex A certificate, and usually a microchip or photo record.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    text:
      diet: >-
        Feed a varied, fibrous mix of weeds daily, such as plantain, sow thistle, dandelion, mallow, sedum and
        hawkbit, with dried leaves in high summer. A pile the size of the shell is enough. Avoid fruit,
        legumes, bread and meat, and use shop salad only as a stopgap. Dust with calcium three times a week
        and a multivitamin once, and keep cuttlebone and a shallow water dish in the pen.
      breeding: >-
        Find out your tortoise's origin first. Turkish and Balkan forms hibernate for 10-14 weeks at 4-6 °C,
        whereas Tunisian, Libyan and lowland Middle Eastern forms need only a mild winter rest. Males ram
        females hard, so pair the same form briefly in spring. Females lay two or three clutches of 3-8 eggs
        in deep, warm soil. Incubate at 30-32 °C for 60-80 days; warmer eggs give more females.
      health: >-
        This species is prone to runny nose syndrome and may carry herpesvirus without signs, so never house
        it with other tortoises of unknown history. Cold, wet ground brings on pneumonia and shell rot, and
        hibernating a warm-climate form can kill it. Weigh monthly and check droppings for worms yearly. Nasal
        bubbles, mouth plaques, a soft shell, gritty urates or refusal to eat after winter all need a reptile
        vet.
    notes:
      health: >-
        The humidity figure is for adults. Youngsters need 60-80%, from a humid hide and daily spraying, with
        warmth and a dry place to bask.
  - id: testudo-hermanni
    scientificName: Testudo hermanni
    commonName: Hermann's Tortoise
    aliases: [Eastern Hermann's Tortoise, Western Hermann's Tortoise, Testudo boettgeri, Dalmatian Tortoise]
    keepingRank: 18
    taxonUrl: https://reptile-database.reptarium.cz/Testudo/hermanni
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 20
    lifespanYears: [50, 80]
    reproductiveMode: eggs
    incubationDays: 60
    citesAppendix: II
    temperature:
      day: [22, 28]
      night: [15, 20]
      baskingMax: 35
    humidity:
      percent: [40, 60]
      published: austria_annex_3
    enclosure:
      sizeCm: [200, 100, 50]
      type: terrarium
      derived: >-
        The floor meets the German rule for this species: at least eight shell lengths long and four wide. The
        height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 42.25
      lon: 21.75
      label: Kumanovo area, North Macedonia
      source: gard_1_1
    cautions:
      - >-
        Sale in the EU and UK needs an Annex A certificate, and usually a microchip or photo record.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    text:
      diet: >-
        Offer a shell-sized pile of mixed weeds each morning: plantain, dandelion, sow thistle, hawkbit,
        mallow, sedum and edible flowers. Endive and chicory fill gaps in winter. Leave out fruit, peas, beans
        and all animal protein, which upset the gut and force fast growth. Dust with calcium three times a
        week, add a multivitamin weekly and leave cuttlebone out. Provide shallow drinking water and soak
        youngsters three times a week.
      breeding: >-
        Healthy adults hibernate for 10-16 weeks at 4-6 °C, after three to four weeks of cooling and fasting,
        and mate on waking. Males bite and chase, so house them apart afterwards. Females dig one to three
        nests of 3-8 eggs in May and June and need 20 cm of warm, damp soil. Eggs hatch in 55-70 days at
        30-32.5 °C; the upper end gives mostly females.
      health: >-
        Dry rearing and rich food cause a pyramided shell, while weak UVB or too little calcium leaves it
        soft. Use an open-topped pen with damp soil under the hide, and a secure garden pen in summer. Never
        hibernate an ill or underweight tortoise, and wake one that loses over 1% of its weight a month. See a
        vet for a runny nose, yellow mouth plaques, straining or not eating a week after waking.
    notes:
      health: >-
        The humidity figure is for adults. Youngsters need 60-80%, from a humid hide and daily spraying, with
        warmth and a dry place to bask.
  - id: testudo-horsfieldii
    scientificName: Testudo horsfieldii
    commonName: Russian Tortoise
    aliases: [Horsfield's Tortoise, Steppe Tortoise, Afghan Tortoise, Agrionemys horsfieldii]
    keepingRank: 12
    taxonUrl: https://reptile-database.reptarium.cz/Testudo/horsfieldii
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 20
    lifespanYears: [40, 60]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [22, 29]
      night: [14, 20]
      baskingMax: 36
    humidity:
      percent: [40, 60]
      published: austria_annex_3
    enclosure:
      sizeCm: [200, 100, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 39.75
      lon: 68.25
      label: Jizzakh Region, Uzbekistan
      source: gard_1_1
    cautions:
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    text:
      diet: >-
        Wild animals feed for only a few months a year, so pets overeat easily. Give a shell-sized portion of
        broad-leaved weeds five or six days a week: plantain, dandelion, sow thistle, chicory, mallow and
        dried herbs. Offer no fruit, legumes or animal protein. Dust with calcium three times a week and a
        multivitamin weekly. Keep cuttlebone and shallow water available, and soak youngsters two or three
        times a week.
      breeding: >-
        Hibernate healthy adults in barely damp soil at 3-6 °C for three to four months, after a gradual fast.
        On waking, males circle, bob and bite, so introduce them only for short, watched visits. Females lay
        two or three clutches of 2-5 large eggs and need at least 20 cm of diggable soil. Incubate in slightly
        damp vermiculite at 29-32 °C for 60-75 days; warmer eggs give more females.
      health: >-
        Cold combined with damp is the main danger, causing shell rot and chest infections, so outdoor pens
        need drainage, a cold frame and buried walls. Imports often carry heavy pinworm loads or herpesvirus:
        quarantine them and have droppings tested. Overfeeding brings bulging legs, fatty liver and a lumpy
        shell. See a vet for nasal discharge, mouth plaques, an overgrown beak, straining or steady weight
        loss.
    notes:
      health: >-
        The humidity figure is for adults. Youngsters need 60-80%, from a humid hide and daily spraying, with
        warmth and a dry place to bask.
  - id: testudo-kleinmanni
    scientificName: Testudo kleinmanni
    commonName: Egyptian Tortoise
    aliases: [Kleinmann's Tortoise, Testudo werneri]
    keepingRank: 803
    taxonUrl: https://reptile-database.reptarium.cz/Testudo/kleinmanni
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 12
    lifespanYears: [30, 60]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: I
    temperature:
      day: [23, 30]
      night: [17, 22]
      baskingMax: 36
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 35 °C by day and a hot spot of up to 45 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 60]
      published: austria_annex_3
    enclosure:
      sizeCm: [120, 60, 40]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 32.25
      lon: 22.75
      label: Cyrenaica, Libya
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: >-
        It breeds from autumn to spring and rests in summer heat. Females lay 1-3 eggs a clutch, hatching in
        80-120 days at 30-32 °C.
      health: >-
        Never hibernate it. Keep the ground dry, with a light morning mist; cold, damp bedding causes
        pneumonia. The humidity figure is for adults. Youngsters need 60-80%, best given as a warm, humid
        hide.
  - id: testudo-marginata
    scientificName: Testudo marginata
    commonName: Marginated Tortoise
    aliases: [Sardinian Marginated Tortoise]
    keepingRank: 59
    taxonUrl: https://reptile-database.reptarium.cz/Testudo/marginata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 32
    lifespanYears: [50, 80]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [23, 30]
      night: [16, 21]
      baskingMax: 36
    humidity:
      percent: [40, 60]
      published: austria_annex_3
    enclosure:
      sizeCm: [270, 135, 60]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 39.25
      lon: 21.75
      label: Thessaly, Greece
      source: gard_1_1
    cautions:
      - >-
        Sale in the EU and UK needs an Annex A certificate, and usually a microchip or photo record.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    text:
      diet: >-
        Let this large grazer browse a planted pen whenever the weather allows. Otherwise give a daily
        shell-sized heap of plantain, sow thistle, dandelion, mallow, vine leaves and some grass, with meadow
        hay always available. Fruit, peas, beans and meat cause diarrhoea and overly fast growth. Dust with
        calcium three times a week, add a multivitamin weekly and provide cuttlebone and a water tray large
        enough to sit in.
      breeding: >-
        Adults mature at about 8-14 years and breed after 10-14 weeks of hibernation at 4-7 °C. Males ram and
        bite forcefully, so separate them after mating, and keep them from Greek tortoises, with which they
        hybridise. Females lay up to three clutches of 4-12 eggs in sunny soil at least 25 cm deep. Eggs hatch
        in 60-75 days at 30-32 °C, with more females at the warmer end.
      health: >-
        Marginated tortoises tolerate heat better than cold, wet ground, which leads to runny noses and shell
        rot. Give adults a large, drained garden pen with a heated shelter. Youngsters need a damp hide, UVB
        and calcium to grow a smooth, hard shell. Check the flared rear edge for cracks and the tail for
        wounds and maggots. See a vet for wheezing, mouth plaques, straining or not feeding after hibernation.
    notes:
      health: >-
        The humidity figure is for adults. Youngsters need 60-80%, from a humid hide and daily spraying, with
        warmth and a dry place to bask.
