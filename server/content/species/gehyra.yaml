genus: Gehyra
family: Gekkonidae
text:
  diet: >-
    Offer crickets, roaches and moths at dusk two or three times a week, or daily for juveniles, each no
    longer than the gap between the eyes. Dust with calcium and add a multivitamin every two weeks. These
    geckos also lap sap and fruit, so give a complete fruit-based gecko diet once or twice a week. Mist every
    evening.
  health: >-
    The skin tears away in sheets when the gecko is grasped, so always move it in a tub. Keep a torn animal on
    clean damp paper while it heals. Check imports for red mites and have their droppings tested, and give
    laying females extra calcium. See a reptile vet for large or discoloured wounds, tremors, a soft jaw or
    weight loss.
species:
  - id: gehyra-baliola
    scientificName: Gehyra baliola
    commonName: Short-tailed Dtella
    keepingRank: 765
    taxonUrl: https://reptile-database.reptarium.cz/Gehyra/baliola
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 18
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    temperature:
      day: [25, 29]
      night: [22, 25]
      baskingMax: 31
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [45, 45, 75]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -6.75
      lon: 141.25
      label: Western Province, Papua New Guinea
      source: gard_1_1
    notes:
      breeding: Lays two eggs under bark. Incubate at 26-28 °C.
  - id: gehyra-mutilata
    scientificName: Gehyra mutilata
    commonName: Stump-toed Gecko
    aliases: [Four-clawed Gecko, Sugar Lizard]
    keepingRank: 479
    taxonUrl: https://reptile-database.reptarium.cz/Gehyra/mutilata
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 11
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 57
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 31
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 17.75
      lon: 101.25
      label: Thailand and Laos border region
      source: gard_1_1
    notes:
      breeding: Lays two eggs, often stuck together, through much of the year. Incubate at 26-28 °C.
  - id: gehyra-oceanica
    scientificName: Gehyra oceanica
    commonName: Oceanic Gecko
    aliases: [Pacific Dtella]
    keepingRank: 599
    taxonUrl: https://reptile-database.reptarium.cz/Gehyra/oceanica
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 17
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 110
    temperature:
      day: [25, 29]
      night: [22, 25]
      baskingMax: 31
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 75]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -5.75
      lon: 150.75
      label: New Britain, Papua New Guinea
      source: gard_1_1
    notes:
      diet: It will eat smaller geckos.
      breeding: Lays two eggs, often at shared sites; they take over three months at 26-28 °C.
  - id: gehyra-vorax
    scientificName: Gehyra vorax
    commonName: Voracious Gecko
    aliases: [Giant Dtella, Vorax Gecko, Halmahera Giant Gecko]
    keepingRank: 323
    taxonUrl: https://reptile-database.reptarium.cz/Gehyra/vorax
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 28
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: 31
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -16.75
      lon: 168.25
      label: Central Vanuatu
      source: gard_1_1
    notes:
      diet: Fruit-based diet can make up half its food.
      breeding: >-
        Lays two eggs in a hollow, which take several months at 26-28 °C. Many sold under this name are the
        related Gehyra marginata.
