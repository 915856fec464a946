genus: Cnemidophorus
family: Teiidae
species:
  - id: cnemidophorus-lemniscatus
    scientificName: Cnemidophorus lemniscatus
    commonName: Rainbow Whiptail
    aliases: [Rainbow Racerunner]
    keepingRank: 286
    taxonUrl: https://reptile-database.reptarium.cz/Cnemidophorus/lemniscatus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 28
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [28, 33]
      night: [23, 26]
      baskingMax: 46
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5.5
    range:
      lat: 3
      lon: -60.6
      label: Roraima savanna, Brazil
    notes:
      breeding: >-
        Clutches hold 1-4 eggs. Some populations are all female and lay fertile eggs without mating.
