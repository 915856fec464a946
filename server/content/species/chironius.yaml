genus: Chironius
family: Colubridae
text:
  diet: >-
    Sipos hunt frogs by day and often ignore rodents at first. Offer thawed farmed frog or frog-scented mice
    on long tongs, then reduce the scent gradually. They digest quickly and need small meals every 5 to 7
    days. Dust boneless pieces with calcium; whole prey needs no supplement. Mist daily for drinking.
species:
  - id: chironius-carinatus
    scientificName: Chironius carinatus
    commonName: Amazon Whipsnake
    aliases: [Sipo, Machete Savane, Amazon Coachwhip]
    keepingRank: 776
    taxonUrl: https://reptile-database.reptarium.cz/Chironius/carinatus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 180
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 32
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [200, 75, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -5.25
      lon: -59.75
      label: Central Amazonas, Brazil
      source: gard_1_1
    cautions:
      - "Mostly wild-caught and often short-lived in captivity: for experienced keepers only."
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Rarely bred. It lays about 5 to 12 eggs in the rainy season and needs no winter cooling.
      health: Imports usually have heavy parasite loads and injure their snouts in small enclosures.
