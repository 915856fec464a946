genus: Bradypodion
family: Chamaeleonidae
species:
  - id: bradypodion-pumilum
    scientificName: Bradypodion pumilum
    commonName: Cape Dwarf Chameleon
    keepingRank: 750
    taxonUrl: https://reptile-database.reptarium.cz/Bradypodion/pumilum
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 15
    lifespanYears: [3, 5]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [20, 26]
      night: [12, 17]
      baskingMax: 30
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: -33.97
      lon: 18.45
      label: Cape Town, South Africa
    text:
      breeding: >-
        Introduce a female of about a year old to the male for a few hours, removing her if she gapes or
        rocks. Mating is most likely as days lengthen after a cool winter. About three to five months later
        she bears 5-15 live young, and may have further litters from stored sperm. Move the babies to small
        planted cages, mist often and feed fruit flies daily.
      health: >-
        It needs cool nights, bright light and moving air, and declines in a warm, closed tank. Sunken eyes
        and orange urates indicate dehydration, while bent limbs or a weak grip point to metabolic bone
        disease, especially in pregnant females. Keep each alone and handle rarely. See a reptile vet within a
        day for daytime sleeping, gaping with mucus, falls or straining without giving birth.
    notes:
      diet: Flies are a favourite; this active species takes small prey daily.
