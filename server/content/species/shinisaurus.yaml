genus: Shinisaurus
family: Shinisauridae
species:
  - id: shinisaurus-crocodilurus
    scientificName: Shinisaurus crocodilurus
    commonName: Chinese Crocodile Lizard
    aliases: [Crocodile Lizard]
    keepingRank: 377
    taxonUrl: https://reptile-database.reptarium.cz/Shinisaurus/crocodilurus
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 40
    lifespanYears: [12, 20]
    reproductiveMode: live
    citesAppendix: I
    temperature:
      day: [21, 26]
      night: [17, 21]
      baskingMax: 30
      water: [19, 23]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [120, 60, 90]
      type: paludarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 23.75
      lon: 110.25
      label: Dayao Mountains, Guangxi, China
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
    notes:
      breeding: A litter holds 2-12 young.
