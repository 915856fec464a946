genus: Brachylophus
family: Iguanidae
species:
  - id: brachylophus-vitiensis
    scientificName: Brachylophus vitiensis
    commonName: Fiji Crested Iguana
    aliases: [Fijian Crested Iguana]
    keepingRank: 798
    taxonUrl: https://reptile-database.reptarium.cz/Brachylophus/vitiensis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 75
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 210
    citesAppendix: I
    temperature:
      day: [26, 30]
      night: [22, 24]
      baskingMax: 37
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [150, 90, 180]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4.5
    range:
      lat: -16.83
      lon: 178.28
      label: Yadua Taba, Fiji
    cautions:
      - >-
        Critically endangered; Fiji does not permit commercial export, so lawful private ownership is very
        rare.
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
    notes:
      breeding: Clutches hold 2-6 eggs, which take six to nine months at about 28 °C.
