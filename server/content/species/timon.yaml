genus: Timon
family: Lacertidae
species:
  - id: timon-lepidus
    scientificName: Timon lepidus
    commonName: Jewelled Lacerta
    aliases: [Ocellated Lizard, Jeweled Lacerta, Eyed Lizard, Jewelled Lizard, Lacerta lepida]
    keepingRank: 106
    taxonUrl: https://reptile-database.reptarium.cz/Timon/lepidus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 60
    lifespanYears: [12, 25]
    reproductiveMode: eggs
    incubationDays: 85
    temperature:
      day: [24, 29]
      night: [16, 21]
      baskingMax: 42
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [150, 75, 75]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 40.75
      lon: -3.25
      label: Guadalajara, central Spain
      source: gard_1_1
    cautions:
      - Bites hard when restrained; keep fingers away from the head.
      - Protected in the wild in Europe; keep proof of captive breeding.
    text:
      diet: >-
        Feed youngsters daily and adults three times a week on gut-loaded locusts, roaches, crickets and
        beetle larvae, with captive-bred snails to work the strong jaws. Offer a few berries or a piece of fig
        weekly. Egg and young mice are rare treats only, as adults fatten easily. Dust with calcium at most
        meals and a multivitamin fortnightly. Provide a water dish and spray one corner in the morning.
      breeding: >-
        Brumate healthy adults for two or three months at 8-12 °C after a two-week fast. Introduce the
        broad-headed male to the female after her first spring shed, and separate them if bites draw blood.
        She lays one or two clutches of 8-20 eggs in 20 cm of damp sand and soil. Eggs hatch in about 70-100
        days at 27-29 °C. Rear the young separately, because they bully each other.
      health: >-
        Fast-growing youngsters quickly develop a soft jaw and twitching limbs without strong UVB and calcium.
        Adults kept warm all year tend to become fat and shorter-lived. Provide a damp hide for shedding, and
        never hold the tail, which can be dropped. Bite wounds from cage mates often form abscesses. See a vet
        for lumps, warty growths, mouth swelling, wheezing or a female that digs without laying.
