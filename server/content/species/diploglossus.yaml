genus: Diploglossus
family: Diploglossidae
species:
  - id: diploglossus-lessonae
    scientificName: Diploglossus lessonae
    commonName: Brazilian Galliwasp
    keepingRank: 615
    taxonUrl: https://reptile-database.reptarium.cz/Diploglossus/lessonae
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 30
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 34
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: -7.25
      lon: -38.25
      label: Paraíba, Brazil
      source: gard_1_1
    notes:
      breeding: It lays 1-7 eggs; the hatchlings are banded like millipedes.
