genus: Zonosaurus
family: Gerrhosauridae
species:
  - id: zonosaurus-madagascariensis
    scientificName: Zonosaurus madagascariensis
    commonName: Madagascan Plated Lizard
    aliases: [Madagascar Girdled Lizard]
    keepingRank: 625
    taxonUrl: https://reptile-database.reptarium.cz/Zonosaurus/madagascariensis
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 33
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    temperature:
      day: [24, 29]
      night: [19, 22]
      baskingMax: 36
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -18.9
      lon: 48.5
      label: Eastern Madagascar
    notes:
      breeding: Clutches hold about 4-6 eggs.
  - id: zonosaurus-maximus
    scientificName: Zonosaurus maximus
    commonName: Giant Madagascan Plated Lizard
    aliases: [Southeastern Girdled Lizard]
    keepingRank: 869
    taxonUrl: https://reptile-database.reptarium.cz/Zonosaurus/maximus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 65
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    temperature:
      day: [24, 29]
      night: [20, 23]
      baskingMax: 36
      water: [23, 26]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [200, 90, 90]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -22.75
      lon: 47.25
      label: South-east Madagascar
      source: gard_1_1
    notes:
      breeding: It is very rarely bred and its clutch size is poorly recorded; expect a few large eggs.
      health: >-
        It lives on riverbanks and dives when alarmed, so give it a filtered pool as well as dry basking
        places.
  - id: zonosaurus-ornatus
    scientificName: Zonosaurus ornatus
    commonName: Ornate Plated Lizard
    aliases: [Ornate Girdled Lizard]
    keepingRank: 757
    taxonUrl: https://reptile-database.reptarium.cz/Zonosaurus/ornatus
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 33
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    temperature:
      day: [22, 27]
      night: [15, 19]
      baskingMax: 35
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: -21.25
      lon: 47.25
      label: Central highlands, Madagascar
      source: gard_1_1
    notes:
      breeding: Breeding is little recorded; expect about 3-5 eggs, as in related species.
      health: This upland species needs cool nights and a retreat below 24 °C.
  - id: zonosaurus-quadrilineatus
    scientificName: Zonosaurus quadrilineatus
    commonName: Four-lined Plated Lizard
    aliases: [Four-lined Girdled Lizard]
    keepingRank: 865
    taxonUrl: https://reptile-database.reptarium.cz/Zonosaurus/quadrilineatus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 38
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    temperature:
      day: [26, 32]
      night: [20, 23]
      baskingMax: 42
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -23.25
      lon: 43.75
      label: Toliara area, Madagascar
      source: gard_1_1
    notes:
      breeding: Breeding is little recorded; expect about 2-5 eggs, as in related species.
