genus: Ptyodactylus
family: Phyllodactylidae
species:
  - id: ptyodactylus-hasselquistii
    scientificName: Ptyodactylus hasselquistii
    commonName: Yellow Fan-footed Gecko
    aliases: [Fan-fingered Gecko, Hasselquist's Fan-footed Gecko]
    keepingRank: 420
    taxonUrl: https://reptile-database.reptarium.cz/Ptyodactylus/hasselquistii
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 16
    lifespanYears: [8, 14]
    reproductiveMode: eggs
    incubationDays: 95
    temperature:
      day: [26, 31]
      night: [19, 23]
      baskingMax: 37
    humidity:
      percent: [25, 45]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 20.75
      lon: 40.25
      label: Hejaz, Saudi Arabia
      source: gard_1_1
    notes:
      breeding: >-
        Glues two eggs to rock, often at a shared site. Protect them in place for about three months.
  - id: ptyodactylus-ragazzii
    scientificName: Ptyodactylus ragazzii
    commonName: Ragazzi's Fan-footed Gecko
    aliases: [Togo Fan-footed Gecko]
    keepingRank: 507
    taxonUrl: https://reptile-database.reptarium.cz/Ptyodactylus/ragazzii
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 17
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 95
    temperature:
      day: [26, 31]
      night: [21, 24]
      baskingMax: 37
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 19.75
      lon: 5.25
      label: Southern Algeria
      source: gard_1_1
    notes:
      breeding: Glues two eggs beneath an overhang. Protect them in place for about three months.
