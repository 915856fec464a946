genus: Elasmodactylus
family: Gekkonidae
species:
  - id: elasmodactylus-tetensis
    scientificName: Elasmodactylus tetensis
    commonName: Zambezi Thick-toed Gecko
    aliases: [Tete Thick-toed Gecko, Pachydactylus tetensis]
    keepingRank: 760
    taxonUrl: https://reptile-database.reptarium.cz/Elasmodactylus/tetensis
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 17
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    temperature:
      day: [25, 30]
      night: [20, 23]
      baskingMax: 34
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -16.25
      lon: 31.25
      label: Zambezi Valley, Zimbabwe
      source: gard_1_1
    notes:
      breeding: Lays two eggs in tree hollows or crevices. Incubate at 27-29 °C.
      health: Its skin tears very easily, so never restrain it by hand.
