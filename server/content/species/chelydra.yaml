genus: Chelydra
family: Chelydridae
species:
  - id: chelydra-serpentina
    scientificName: Chelydra serpentina
    commonName: Common Snapping Turtle
    aliases: [Snapper, Florida Snapping Turtle]
    keepingRank: 76
    taxonUrl: https://reptile-database.reptarium.cz/Chelydra/serpentina
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 38
    lifespanYears: [30, 50]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [22, 27]
      night: [17, 22]
      baskingMax: 32
      water: [20, 25]
      derived: >-
        For the subspecies serpentina, Austria's 2004 regulation gives water at 22 to 28 °C and a hot spot of
        up to 45 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [250, 130, 90]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 40.25
      lon: -90.75
      label: Western Illinois, United States
      source: gard_1_1
    cautions:
      - Strikes very fast and can reach far back over its shell; a bite can cause severe injury.
      - >-
        Can exceed 15 kg. Private keeping is banned or licensed in Germany and several other countries.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
    text:
      diet: >-
        Feed hatchlings every day or two and adults once or twice a week, always with long tongs. Rotate whole
        freshwater fish, crayfish, earthworms, snails and large turtle pellets, and keep duckweed or leafy
        greens available, since plants form up to a third of the wild diet. Rodents and chicks should be rare
        treats. Avoid goldfish and boneless meat, and cut back if fat bulges round the legs.
      breeding: >-
        Check the law before breeding, as the young are hard to home. Adults mate in water after about three
        months at 4-8 °C and must be separated afterwards. Females lay one clutch of 20-50 round eggs and need
        30 cm or more of sandy soil, even without a male. Eggs hatch in 65-90 days; about 25-26 °C gives
        mostly males and 30 °C gives females.
      health: >-
        Overfeeding and dirty water lead to fatty liver, skin fungus and shell sores. Use pond-grade
        filtration and a guarded heater, provide ledges from which it can breathe while resting, and keep it
        alone. Never lift it by the tail, which damages the spine; support the rear of the shell from below.
        See a vet for ulcers, swollen eyes, wheezing, floating, a prolapse or swallowed stones.
