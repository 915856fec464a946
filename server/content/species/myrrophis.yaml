genus: Myrrophis
family: Homalopsidae
species:
  - id: myrrophis-chinensis
    scientificName: Myrrophis chinensis
    commonName: Chinese Mud Snake
    aliases: [Chinese Water Snake, Enhydris chinensis]
    keepingRank: 704
    taxonUrl: https://reptile-database.reptarium.cz/Myrrophis/chinensis
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 60
    lifespanYears: [5, 10]
    reproductiveMode: live
    temperature:
      day: [23, 28]
      night: [20, 24]
      baskingMax: 30
      water: [22, 26]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [90, 45, 45]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 26.25
      lon: 116.75
      label: Western Fujian, China
      source: gard_1_1
    cautions:
      - >-
        Rear-fanged and venomous: a bite can cause pain and swelling, so use a hook and gloves, never let it
        chew, and get medical advice if bitten.
    notes:
      breeding: Give a winter rest at about 15 °C. Bears about 5 to 15 young.
      health: Keep the water shallow, with an easy ramp to a small land area.
