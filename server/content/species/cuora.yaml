genus: Cuora
family: Geoemydidae
species:
  - id: cuora-amboinensis
    scientificName: Cuora amboinensis
    commonName: Southeast Asian Box Turtle
    aliases: [Amboina Box Turtle, Malayan Box Turtle, Asian Box Turtle, Cuora couro]
    keepingRank: 79
    taxonUrl: https://reptile-database.reptarium.cz/Cuora/amboinensis
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 20
    lifespanYears: [30, 40]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 26]
      baskingMax: 34
      water: [25, 28]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [140, 70, 55]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -4
      lon: 120.1
      label: Sulawesi, Indonesia
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Feed youngsters daily and adults three times a week, mostly in the water. Give about half plant food,
        such as duckweed, water lettuce, dandelion, edible mushrooms and a little papaya, and half earthworms,
        snails, insects and turtle pellets. Keep the animal portion to the size of the head, because this
        species fattens easily. Leave cuttlebone available and avoid cat food, mince and a diet of dried
        shrimp.
      breeding: >-
        This tropical turtle must never be hibernated. Heavier spraying and a rise in water level encourage
        mating, which takes place in shallow water; males bite the neck, so separate the pair afterwards.
        Females lay two to four clutches of 1-3 large eggs a year in 15-20 cm of damp soil. Incubate at 28-30
        °C with high humidity for about 70-90 days, and rear hatchlings in very shallow water.
      health: >-
        Unlike American box turtles it needs plenty of warm water, about 15-25 cm deep, with an easy ramp onto
        land. Kept dry or cool, it develops sore eyes, kidney damage and pneumonia. Imports often have shell
        ulcers, flukes and worms, so arrange a faecal test. See a vet for reddened or pitted shell, ear lumps,
        bubbles at the nose, neck wounds or a week without food.
    notes:
      breeding: >-
        The name now covers several species, and most imports belong to Cuora couro, so pair animals of the
        same origin.
  - id: cuora-flavomarginata
    scientificName: Cuora flavomarginata
    commonName: Chinese Box Turtle
    aliases: [Yellow-margined Box Turtle, Snake-eating Turtle, Cistoclemmys flavomarginata]
    keepingRank: 147
    taxonUrl: https://reptile-database.reptarium.cz/Cuora/flavomarginata
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 17
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 33
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 30 °C in summer and a hot spot of up to 35 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [180, 90, 50]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 29.75
      lon: 115.75
      label: Northern Jiangxi, China
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Feed adults every two or three days and youngsters daily. Earthworms, slugs, snails, woodlice, roaches
        and soaked turtle pellets should make up about two thirds of the diet, and dandelion, squash, edible
        mushrooms and berries the rest. Dust with calcium twice a week and weekly with a multivitamin that
        contains vitamin A. It begs readily and fattens easily, so keep portions small and provide a shallow
        pool.
      breeding: >-
        Mainland animals breed after about three months at 5-10 °C in damp leaves, while Taiwanese stock needs
        a milder rest at 12-15 °C. Males push and bite the front of the female's shell, so pair them only
        briefly. Females lay up to three clutches of 1-4 eggs in 15 cm of damp soil. Eggs hatch in 70-90 days
        at 27-30 °C, with more females at the warmer end.
      health: >-
        It lives on land and swims poorly, so provide deep, damp litter and water no deeper than its shell.
        Dry rearing causes a deformed shell, sore eyes and ear abscesses. A turtle too fat to close its shell
        needs less food. It climbs well and fights with others, so use a secure pen and house it singly. See a
        vet for swellings, nasal discharge, shell pits or straining.
  - id: cuora-galbinifrons
    scientificName: Cuora galbinifrons
    commonName: Indochinese Box Turtle
    aliases: [Flowerback Box Turtle]
    keepingRank: 411
    taxonUrl: https://reptile-database.reptarium.cz/Cuora/galbinifrons
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 18
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: I
    temperature:
      day: [22, 26]
      night: [18, 22]
      baskingMax: 29
      derived: >-
        For this species, Austria's 2004 regulation gives 20 to 30 °C in summer and a hot spot of up to 35 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [160, 90, 50]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 20.75
      lon: 105.25
      label: Hòa Bình highlands, Vietnam
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        After two or three months at 12-16 °C, females lay 1-3 eggs. Incubate at only 25-27 °C, as heat kills
        the embryos.
      diet: Worms, slugs and insects should be most of the diet, fed on land.
      health: >-
        Very shy and sensitive to heat above 29 °C; keep it alone in dim, deep litter with a shallow dish.
  - id: cuora-mouhotii
    scientificName: Cuora mouhotii
    commonName: Keeled Box Turtle
    aliases: [Pyxidea mouhotii, Jagged-shelled Turtle]
    keepingRank: 612
    taxonUrl: https://reptile-database.reptarium.cz/Cuora/mouhotii
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 17
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 100
    citesAppendix: II
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 30
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [160, 80, 50]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 21.75
      lon: 100.75
      label: Xishuangbanna, Yunnan, China
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Clutches of 1-5 eggs follow two months at 13-17 °C. Males are very aggressive.
      diet: Give about two thirds snails and worms, and one third fruit and leaves, on land.
      health: It is a poor swimmer and needs only a shallow dish, with rock crevices to hide in.
  - id: cuora-pani
    scientificName: Cuora pani
    commonName: Pan's Box Turtle
    keepingRank: 828
    taxonUrl: https://reptile-database.reptarium.cz/Cuora/pani
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 16
    lifespanYears: [30, 40]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [22, 27]
      night: [16, 21]
      baskingMax: 33
      water: [20, 24]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 50]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 31.75
      lon: 107.25
      label: Southern Shaanxi, China
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: After three months at 5-10 °C, females lay one or two clutches of 2-6 eggs.
      diet: It is almost wholly carnivorous and feeds in water.
      health: This hill-stream turtle needs cool, clean water and is best kept alone.
  - id: cuora-trifasciata
    scientificName: Cuora trifasciata
    commonName: Golden Coin Turtle
    aliases: [Chinese Three-striped Box Turtle]
    keepingRank: 456
    taxonUrl: https://reptile-database.reptarium.cz/Cuora/trifasciata
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 21
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: 33
      water: [22, 26]
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 32 °C in summer and a hot spot of up to 40 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [150, 70, 55]
      type: paludarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 23.25
      lon: 109.25
      label: Guangxi, China
      source: gard_1_1
    cautions:
      - Critically endangered and a target for theft; insist on proof of legal captive breeding.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay 2-6 eggs after two or three months at 12-15 °C. Males can badly injure them.
      diet: Give mainly worms, snails, shrimps and fish, with a little fruit.
