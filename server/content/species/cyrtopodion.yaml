genus: Cyrtopodion
family: Gekkonidae
species:
  - id: cyrtopodion-scabrum
    scientificName: Cyrtopodion scabrum
    commonName: Rough-tailed Gecko
    aliases: [Rough Bent-toed Gecko, Keeled Rock Gecko]
    keepingRank: 688
    taxonUrl: https://reptile-database.reptarium.cz/Cyrtopodion/scabrum
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 11
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [26, 31]
      night: [19, 23]
      baskingMax: 36
    humidity:
      percent: [25, 45]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 30.75
      lon: 57.75
      label: Kerman, Iran
      source: gard_1_1
    notes:
      breeding: >-
        Lays one or two eggs several times a summer after a winter at about 15 °C. Incubate at 28-30 °C.
