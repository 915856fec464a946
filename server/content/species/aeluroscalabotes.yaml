genus: Aeluroscalabotes
family: Eublepharidae
species:
  - id: aeluroscalabotes-felinus
    scientificName: Aeluroscalabotes felinus
    commonName: Cat Gecko
    aliases: [Malaysian Cat Gecko]
    keepingRank: 168
    taxonUrl: https://reptile-database.reptarium.cz/Aeluroscalabotes/felinus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 17
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [22, 26]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 2.25
      lon: 115.75
      label: Kalimantan, Borneo, Indonesia
      source: gard_1_1
    cautions: [Becomes heat-stressed above 28 °C.]
    notes:
      diet: Small crickets and woodlice are preferred; many drink only from misted leaves.
      breeding: >-
        Lays one or two eggs. Trigger breeding with heavier misting and only slight cooling, and incubate at
        24-25 °C.
      health: >-
        Imports dehydrate quickly and tolerate handling badly, so choose captive-bred animals and house them
        singly.
