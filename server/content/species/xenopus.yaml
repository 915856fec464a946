genus: Xenopus
family: Pipidae
species:
  - id: xenopus-laevis
    scientificName: Xenopus laevis
    commonName: African Clawed Frog
    aliases: [Common Platanna, Albino Clawed Frog, ACF]
    keepingRank: 51
    taxonUrl: https://amphibiaweb.org/species/5255
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 11
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [19, 24]
      night: [17, 22]
      baskingMax: null
      water: [18, 22]
    humidity:
      percent: [50, 80]
    enclosure:
      sizeCm: [90, 45, 40]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -29
      lon: 26.2
      label: Free State, South Africa
    cautions:
      - >-
        Invasive and a carrier of chytrid fungus: keeping is restricted in the EU and several US states. Never
        release it or its water.
    text:
      diet: >-
        Use a complete sinking pellet for clawed frogs as the staple, with earthworms and occasional thawed
        shrimp or bloodworm. Feed adults two or three times a week and young daily, as much as is eaten in ten
        minutes. Good pellets provide the calcium and vitamins, so no dusting is needed. They beg constantly
        and become obese easily. Avoid goldfish and plain meat, and expect any fish or smaller frog in the
        tank to be eaten.
      breeding: >-
        Males are smaller and develop dark pads on the forearms. A large, cooler water change followed by
        warming to 22 °C often starts spawning. Females scatter 500–2,000 or more eggs, which must be moved
        from the adults and hatch in two to three days. The tadpoles hang head-down and filter the water, so
        give a little suspended spirulina or nettle powder daily. They transform in about two months. Check
        first that breeding is legal where you live.
      health: >-
        Keep ammonia and nitrite at zero with a cycled, low-flow filter, and change a third of the water
        weekly, always dechlorinated. Avoid gravel and water above 26 °C, and fit a tight lid over an air gap.
        It can carry chytrid fungus without signs, so share no equipment with other amphibians. Rough, flaking
        grey skin with weight loss suggests skin worms. See an exotics vet for that, fluid swelling, ulcers or
        red legs.
