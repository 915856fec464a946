genus: Caribicus
family: Diploglossidae
species:
  - id: caribicus-warreni
    scientificName: Caribicus warreni
    commonName: Haitian Giant Galliwasp
    aliases: [Hispaniolan Giant Galliwasp, Warren's Galliwasp, Celestus warreni, Diploglossus warreni]
    keepingRank: 628
    taxonUrl: https://reptile-database.reptarium.cz/Caribicus/warreni
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: burrowing
    adultLengthCm: 48
    lifespanYears: [12, 20]
    reproductiveMode: live
    citesAppendix: I
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 33
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 19.6
      lon: -72.4
      label: Northern Haiti
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
    notes:
      breeding: It bears live litters of 8-30 young in late summer.
