genus: Calumma
family: Chamaeleonidae
species:
  - id: calumma-brevicorne
    scientificName: Calumma brevicorne
    commonName: Short-horned Chameleon
    aliases: [Elephant-eared Chameleon, Calumma brevicornis]
    keepingRank: 591
    taxonUrl: https://reptile-database.reptarium.cz/Calumma/brevicorne
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 32
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [13, 18]
      baskingMax: 28
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [75, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -18.75
      lon: 48.25
      label: Andasibe area, Madagascar
      source: gard_1_1
    notes:
      breeding: Lays about 10-30 eggs, which need many months at about 19-22 °C.
      health: An upland species that declines without cool nights.
  - id: calumma-parsonii
    scientificName: Calumma parsonii
    commonName: Parson's Chameleon
    aliases: [Chamaeleo parsonii]
    keepingRank: 237
    taxonUrl: https://reptile-database.reptarium.cz/Calumma/parsonii
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 60
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 520
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [15, 20]
      baskingMax: 29
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [150, 90, 180]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -17.25
      lon: 48.75
      label: Eastern Madagascar
      source: gard_1_1
    cautions:
      - A very large, slow-growing chameleon for experienced keepers.
    notes:
      diet: >-
        Adults need only a few large insects two or three times a week, and drink slowly during long showers.
      breeding: >-
        Matures at about three years and lays 20-60 eggs, which take 14-24 months at about 20-23 °C with cool
        winter spells.
      health: It needs a cooler winter rest and easily becomes obese.
