genus: Mniarogekko
family: Diplodactylidae
species:
  - id: mniarogekko-chahoua
    scientificName: Mniarogekko chahoua
    commonName: Chahoua Gecko
    aliases: [Chewie, Mossy Prehensile-tailed Gecko, Rhacodactylus chahoua]
    keepingRank: 190
    taxonUrl: https://reptile-database.reptarium.cz/Mniarogekko/chahoua
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 26
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: 28
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -21.75
      lon: 165.75
      label: Central Grande Terre, New Caledonia
      source: gard_1_1
    text:
      diet: >-
        Serve a complete powdered fruit-and-insect gecko diet on a ledge three evenings a week. Chahouas need
        more live food than crested geckos: offer well-fed crickets or roaches twice a week, dusted with
        calcium, and more often to juveniles and laying females. Remove leftovers the next day, mist each
        evening and keep a water dish filled.
      breeding: >-
        Pair them at about three years old, with the female over 55 g, and separate pairs that fight. After a
        slightly cooler winter she lays two heavily calcified eggs, often stuck together under bark, three or
        four times a year, and may guard them. Leave joined eggs together and incubate at 23-25 °C for 70-100
        days.
      health: >-
        The thick eggshells drain a female's calcium quickly, causing tremors, weakness or collapse, which is
        an emergency. Provide low-level UVB and a yearly rest from breeding. Young animals fed poorly develop
        an underbite or kinked tail. Keep them below 29 °C. See a reptile vet for any of these signs, bite
        wounds or weight loss.
