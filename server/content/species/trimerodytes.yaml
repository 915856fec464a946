genus: Trimerodytes
family: Colubridae
text:
  diet: >-
    Feed small whole fish such as loaches, mollies and young trout, in the water, twice a week for youngsters
    and weekly for adults. Most learn to take thawed fish from tongs but refuse mice. Avoid goldfish and
    minnows, which destroy vitamin B1, and dust any boneless fillet with calcium.
  breeding: >-
    Seldom bred. After a two-week fast, cool healthy adults at 10 to 13 °C for about three months, with
    shallow water and a damp hide, then pair in spring. The female bears live young in late summer or autumn.
    Rear them in shallow water with easy exits and tiny fish.
species:
  - id: trimerodytes-annularis
    scientificName: Trimerodytes annularis
    commonName: Ringed Water Snake
    aliases: [Red-bellied Annulate Keelback, Sinonatrix annularis]
    keepingRank: 819
    taxonUrl: https://reptile-database.reptarium.cz/Trimerodytes/annularis
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 70
    lifespanYears: [6, 12]
    reproductiveMode: live
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 30
      water: [21, 25]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [90, 45, 45]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 27.75
      lon: 114.25
      label: Western Jiangxi, China
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
    notes:
      breeding: Litters number about 5 to 15.
      health: Skin infections are common in imports; provide filtered water and a dry platform.
