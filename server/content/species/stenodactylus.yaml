genus: Stenodactylus
family: Gekkonidae
text:
  diet: >-
    Feed small crickets, roach nymphs and bean weevils after dark, no longer than the gap between the eyes.
    Juveniles eat daily and adults three times a week. Dust well-fed insects with calcium and use a
    multivitamin every two weeks. Spray a stone or one wall lightly two or three evenings a week, and provide
    a very shallow dish.
  breeding: >-
    A male and one or two females can share a roomy enclosure with several hides. Cool them to about 17-20 °C
    for six to eight weeks in winter. Females then bury fragile, hard-shelled eggs in sand every three to four
    weeks and need a dish of calcium. Lift the eggs with a spoon and incubate on dry sand at 28-29 °C.
  health: >-
    Provide at least 8 cm of fine sand, slightly damp at the bottom of one end, and rest rocks on the
    enclosure floor so that burrows cannot collapse. Persistent wetness causes skin infections. Imports are
    often thin and carry parasites, and laying females lose calcium quickly. See a reptile vet for tremors,
    swollen eyes, weight loss or retained eggs.
species:
  - id: stenodactylus-doriae
    scientificName: Stenodactylus doriae
    commonName: Arabian Dune Gecko
    aliases: [Dune Sand Gecko, Middle Eastern Short-fingered Gecko]
    keepingRank: 815
    taxonUrl: https://reptile-database.reptarium.cz/Stenodactylus/doriae
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 12
    lifespanYears: [6, 9]
    reproductiveMode: eggs
    incubationDays: 63
    temperature:
      day: [26, 31]
      night: [19, 23]
      baskingMax: 35
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [60, 35, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 23.75
      lon: 46.25
      label: Central Saudi Arabia
      source: gard_1_1
    notes:
      breeding: Lays one or two eggs, which hatch in about two months.
  - id: stenodactylus-petrii
    scientificName: Stenodactylus petrii
    commonName: Dune Gecko
    aliases: [Petrie's Gecko, Anderson's Short-fingered Gecko, Egyptian Sand Gecko]
    keepingRank: 358
    taxonUrl: https://reptile-database.reptarium.cz/Stenodactylus/petrii
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 10
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [26, 31]
      night: [19, 23]
      baskingMax: 35
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [60, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 23.25
      lon: 16.75
      label: Southern Libya
      source: gard_1_1
    notes:
      breeding: Lays one or two eggs, which hatch in about 55-75 days.
  - id: stenodactylus-sthenodactylus
    scientificName: Stenodactylus sthenodactylus
    commonName: Elegant Sand Gecko
    aliases: [Elegant Gecko, Lichtenstein's Short-fingered Gecko]
    keepingRank: 818
    taxonUrl: https://reptile-database.reptarium.cz/Stenodactylus/sthenodactylus
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 9
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [26, 30]
      night: [19, 23]
      baskingMax: 34
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [45, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 21.25
      lon: 14.75
      label: North-eastern Niger
      source: gard_1_1
    notes:
      breeding: Lays one or two eggs, which hatch in about 60-80 days.
