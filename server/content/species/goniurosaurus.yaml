genus: Goniurosaurus
family: Eublepharidae
text:
  diet: >-
    Feed crickets, small roaches, woodlice and the occasional earthworm after dark, no longer than the gap
    between the eyes. Juveniles eat every day or two, and adults twice a week. Give the insects vegetables
    first, dust with calcium, and use a multivitamin with vitamin A every two weeks. Mist each evening and
    keep a shallow dish of clean water.
  breeding: >-
    Breed from about two years old, after two to three winter months at 15-18 °C with little food. Introduce
    the male as temperatures and misting rise in spring. Females bury soft-shelled eggs in damp soil about
    monthly. Incubate unturned at 23-26 °C, since leopard gecko incubation temperatures kill the embryos. Rear
    hatchlings singly on damp bedding.
  health: >-
    Cave geckos need cool, humid, dim conditions: more than 28 °C can kill, and dry air quickly causes
    dehydration and stuck skin. Choose captive-bred animals, as wild populations are threatened and imports
    carry parasites. Handle rarely. See a reptile vet for a thinning tail, sunken or closed eyes, skin sores
    or a female that cannot lay.
species:
  - id: goniurosaurus-araneus
    scientificName: Goniurosaurus araneus
    commonName: Vietnamese Cave Gecko
    aliases: [Vietnamese Leopard Gecko, Vietnamese Tiger Gecko]
    keepingRank: 848
    taxonUrl: https://reptile-database.reptarium.cz/Goniurosaurus/araneus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 21
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [18, 21]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 22.75
      lon: 106.25
      label: Cao Bang, Vietnam
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 65-90 days.
  - id: goniurosaurus-hainanensis
    scientificName: Goniurosaurus hainanensis
    commonName: Hainan Cave Gecko
    keepingRank: 731
    taxonUrl: https://reptile-database.reptarium.cz/Goniurosaurus/hainanensis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 16
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 18.75
      lon: 109.75
      label: Hainan, China
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 60-85 days. A winter at 18-20 °C is cool enough.
  - id: goniurosaurus-kuroiwae
    scientificName: Goniurosaurus kuroiwae
    commonName: Okinawan Cave Gecko
    aliases: [Kuroiwa's Ground Gecko, Japanese Cave Gecko]
    keepingRank: 702
    taxonUrl: https://reptile-database.reptarium.cz/Goniurosaurus/kuroiwae
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: III
    temperature:
      day: [21, 25]
      night: [18, 21]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 26.25
      lon: 127.75
      label: Okinawa, Japan
      source: gard_1_1
    cautions:
      - "Protected in Japan: buy only documented captive-bred animals."
    notes:
      breeding: Lays two eggs, two or three times a season.
  - id: goniurosaurus-lichtenfelderi
    scientificName: Goniurosaurus lichtenfelderi
    commonName: Lichtenfelder's Cave Gecko
    aliases: [Lichtenfelder's Gecko]
    keepingRank: 324
    taxonUrl: https://reptile-database.reptarium.cz/Goniurosaurus/lichtenfelderi
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 17
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [18, 22]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 21.1
      lon: 107.3
      label: Quang Ninh, Vietnam
    notes:
      breeding: Lays one or two eggs, which hatch in about 65-85 days.
  - id: goniurosaurus-luii
    scientificName: Goniurosaurus luii
    commonName: Chinese Cave Gecko
    aliases: [Chinese Leopard Gecko]
    keepingRank: 205
    taxonUrl: https://reptile-database.reptarium.cz/Goniurosaurus/luii
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 20
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [18, 21]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 22.75
      lon: 107.25
      label: Guangxi, China
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 65-90 days.
      health: It lives on limestone, so supply securely fixed rock walls to climb.
  - id: goniurosaurus-orientalis
    scientificName: Goniurosaurus orientalis
    commonName: Spotted Ground Gecko
    aliases: [Tokashiki Cave Gecko, Goniurosaurus kuroiwae orientalis]
    keepingRank: 833
    taxonUrl: https://reptile-database.reptarium.cz/Goniurosaurus/orientalis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: III
    temperature:
      day: [21, 25]
      night: [18, 21]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 26.37
      lon: 127.14
      label: Tonaki Island, Okinawa, Japan
    cautions:
      - "Protected in Japan: buy only documented captive-bred animals."
    notes:
      breeding: Lays two eggs, two or three times a season.
