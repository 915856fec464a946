genus: Mauremys
family: Geoemydidae
text:
  diet: >-
    Feed in the water, daily for hatchlings and three times a week for adults, with a portion about the size
    of the head. Rotate turtle pellets, earthworms, snails, insects and a little whole fish, and keep duckweed
    or dandelion available. Avoid mammal meat and a diet of dried shrimp. Provide cuttlebone for calcium.
  breeding: >-
    Courtship follows a winter rest suited to the species' origin. Males bite the neck, so separate pairs
    after mating, and never mix species, as they hybridise readily. Give females 15-20 cm of warm, damp soil.
    Eggs hatch in about 60-90 days, giving mostly males at 26 °C and mostly females at 30 °C.
  health: >-
    Provide filtered water with branches near the surface and a platform where the shell can dry under heat
    and UVB. White skin patches and shell pits follow dirty water or bites, and swollen eyelids suggest
    vitamin A shortage. See a reptile vet for these, for tilted floating, or for a female that digs without
    laying.
species:
  - id: mauremys-annamensis
    scientificName: Mauremys annamensis
    commonName: Vietnamese Pond Turtle
    aliases: [Annam Leaf Turtle, Annamemys annamensis]
    keepingRank: 676
    taxonUrl: https://reptile-database.reptarium.cz/Mauremys/annamensis
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 22
    lifespanYears: [30, 45]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: I
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 33
      water: [24, 27]
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [140, 70, 55]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 15.7
      lon: 108.25
      label: Quảng Nam, Vietnam
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: >-
        Two months at 18-21 °C is enough; never hibernate it. Females lay several clutches of 2-6 eggs.
  - id: mauremys-caspica
    scientificName: Mauremys caspica
    commonName: Caspian Pond Turtle
    aliases: [Caspian Turtle, Striped-neck Terrapin]
    keepingRank: 717
    taxonUrl: https://reptile-database.reptarium.cz/Mauremys/caspica
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 22
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [24, 29]
      night: [17, 22]
      baskingMax: 37
      water: [22, 26]
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [150, 70, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: 36.25
      lon: 45.25
      label: Kurdistan Region, Iraq
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay two or three clutches of 4-8 eggs after two or three months at 6-10 °C.
  - id: mauremys-japonica
    scientificName: Mauremys japonica
    commonName: Japanese Pond Turtle
    keepingRank: 457
    taxonUrl: https://reptile-database.reptarium.cz/Mauremys/japonica
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 18
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 68
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [15, 20]
      baskingMax: 32
      water: [19, 24]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [120, 60, 55]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 34.75
      lon: 135.25
      label: Kansai, Japan
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay up to three clutches of 4-10 eggs after three months at 5-8 °C.
      health: It is unusually prone to skin sores in warm or stale water, and needs a good land area.
  - id: mauremys-mutica
    scientificName: Mauremys mutica
    commonName: Yellow Pond Turtle
    aliases: [Asian Yellow Pond Turtle]
    keepingRank: 672
    taxonUrl: https://reptile-database.reptarium.cz/Mauremys/mutica
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 18
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: 33
      water: [22, 26]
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
      indexMax: 2.5
    range:
      lat: 25.75
      lon: 112.75
      label: Southern Hunan, China
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Clutches of 1-5 eggs follow two months at 10-15 °C, or about 18 °C for Vietnamese stock.
  - id: mauremys-nigricans
    scientificName: Mauremys nigricans
    commonName: Red-necked Pond Turtle
    aliases: [Kwangtung River Turtle, Chinemys nigricans]
    keepingRank: 789
    taxonUrl: https://reptile-database.reptarium.cz/Mauremys/nigricans
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 24
    lifespanYears: [25, 40]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [18, 22]
      baskingMax: 32
      water: [21, 25]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [140, 75, 55]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 23.75
      lon: 109.75
      label: Guangxi, China
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    notes:
      breeding: Females lay two or three clutches of 3-9 eggs after two or three months at 10-14 °C.
  - id: mauremys-reevesii
    scientificName: Mauremys reevesii
    commonName: Reeves' Turtle
    aliases: [Chinese Pond Turtle, Chinese Three-keeled Pond Turtle, Chinemys reevesii, Reeve's Turtle]
    keepingRank: 114
    taxonUrl: https://reptile-database.reptarium.cz/Mauremys/reevesii
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 20
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: III
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 34
      water: [22, 26]
      derived: >-
        For this species, Austria's 2004 regulation gives water at 22 to 28 °C and a hot spot of up to 40 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [120, 60, 55]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: 30.75
      lon: 113.25
      label: Hubei, China
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Feed hatchlings daily and adults every two or three days, in the water, with a portion about the size
        of the head. Use a good turtle pellet as the base and add pond snails, earthworms, insects and
        shrimps; large females enjoy crushing snails. Offer duckweed, pondweed or dandelion most days. It begs
        constantly and gains fat easily. Leave cuttlebone in the tank and avoid meat and dried shrimp diets.
      breeding: >-
        Cool healthy adults for eight to twelve weeks at 8-12 °C and pair them in spring. Males are much
        smaller and often turn wholly black with age. Females lay up to three clutches of 3-9 eggs in 15-20 cm
        of warm, damp soil. Eggs hatch in 55-80 days, giving males at 25-26 °C and females at 30-31 °C. Keep
        it apart from related turtles, with which it hybridises.
      health: >-
        It is only a moderate swimmer, so keep the water about 20-30 cm deep, with branches and an easy ramp;
        hatchlings need it shallower. Shell rot follows dirty water or a platform that never dries, and a soft
        shell means too little UVB or calcium. See a vet for swollen eyelids, ear lumps, white skin patches,
        tilted floating or fruitless digging, and wash your hands after contact.
  - id: mauremys-sinensis
    scientificName: Mauremys sinensis
    commonName: Chinese Stripe-necked Turtle
    aliases: [Golden Thread Turtle, Ocadia sinensis]
    keepingRank: 128
    taxonUrl: https://reptile-database.reptarium.cz/Mauremys/sinensis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 24
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: III
    temperature:
      day: [24, 29]
      night: [20, 24]
      baskingMax: 35
      water: [23, 27]
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [150, 75, 70]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 23.75
      lon: 112.75
      label: Guangdong, China
      source: gard_1_1
    cautions:
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Youngsters and males eat more animal food, while adult females are largely vegetarian. Feed hatchlings
        daily on small pellets, bloodworm and chopped earthworm. Give adults duckweed, pondweed, dandelion or
        romaine every day, and a head-sized portion of pellets, snails or insects two or three times a week.
        Always feed in the water, provide cuttlebone for calcium and avoid meat, fruit and a diet of dried
        shrimp.
      breeding: >-
        This subtropical turtle needs only a mild winter of six to eight weeks at 15-18 °C, and should not
        overwinter in a cold pond. Females lay two or three clutches of 5-15 eggs in spring and need 20-25 cm
        of warm, sandy soil, even without a male. Eggs hatch in 55-70 days at 27-30 °C, with more females at
        the warmer end. It hybridises readily, so keep related species apart.
      health: >-
        Farm-bred hatchlings are often sold chilled and stressed, and quickly develop white skin fungus or
        pneumonia in small, unheated tanks. Provide warm, well-filtered water and a dry platform with heat and
        UVB, as it basks for hours. The long tail is easily bitten by tank mates. See a vet for shell pits, a
        soft shell, swollen eyes, gaping, lopsided swimming or a female straining to lay.
