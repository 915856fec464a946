genus: Pachydactylus
family: Gekkonidae
species:
  - id: pachydactylus-rangei
    scientificName: Pachydactylus rangei
    commonName: Namib Web-footed Gecko
    aliases: [Web-footed Gecko, Palmatogecko rangei]
    keepingRank: 635
    taxonUrl: https://reptile-database.reptarium.cz/Pachydactylus/rangei
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 12
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 63
    temperature:
      day: [23, 28]
      night: [16, 20]
      baskingMax: 33
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [60, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -22.75
      lon: 14.75
      label: Namib Desert, Erongo, Namibia
      source: gard_1_1
    notes:
      diet: It drinks fog in the wild, so mist lightly most nights.
      breeding: Buries two fragile eggs in sand. Incubate at 28 °C.
      health: Needs 15 cm of fine sand, damp at the base, to dig a cool burrow.
