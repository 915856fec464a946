genus: Erpeton
family: Homalopsidae
species:
  - id: erpeton-tentaculatum
    scientificName: Erpeton tentaculatum
    commonName: Tentacled Snake
    aliases: [Tentacle Snake, Fishing Snake]
    keepingRank: 689
    taxonUrl: https://reptile-database.reptarium.cz/Erpeton/tentaculatum
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 65
    lifespanYears: [10, 15]
    reproductiveMode: live
    temperature:
      day: [26, 29]
      night: [24, 27]
      baskingMax: null
      water: [25, 28]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [90, 45, 45]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 8.75
      lon: 99.75
      label: Southern Thailand
      source: gard_1_1
    cautions:
      - Rear-fanged, with a venom that acts on fish and is not known to harm people.
    notes:
      diet: It strikes only at swimming fish, so a steady supply of live ones is essential.
      breeding: Bears 5 to 13 young.
      health: >-
        Needs no land, but must have submerged branches to anchor its tail. A coat of algae is normal.
