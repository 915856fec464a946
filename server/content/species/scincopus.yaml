genus: Scincopus
family: Scincidae
species:
  - id: scincopus-fasciatus
    scientificName: Scincopus fasciatus
    commonName: Peters's Banded Skink
    aliases: [Peter's Banded Skink]
    keepingRank: 812
    taxonUrl: https://reptile-database.reptarium.cz/Scincopus/fasciatus
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 24
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    temperature:
      day: [26, 31]
      night: [21, 24]
      baskingMax: 37
    humidity:
      percent: [25, 45]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 16.25
      lon: 15.25
      label: Kanem, Chad
      source: gard_1_1
    notes:
      diet: Feed after dark, and limit fatty larvae, as it easily becomes obese.
      breeding: >-
        It has very rarely been bred, and reliable details are scarce; clutches of four or five eggs are
        recorded.
      health: Needs 15 cm of sand, slightly damp at the bottom of one end.
