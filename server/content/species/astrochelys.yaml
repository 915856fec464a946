genus: Astrochelys
family: Testudinidae
species:
  - id: astrochelys-radiata
    scientificName: Astrochelys radiata
    commonName: Radiated Tortoise
    aliases: [Geochelone radiata, Sokake]
    keepingRank: 247
    taxonUrl: https://reptile-database.reptarium.cz/Astrochelys/radiata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 36
    lifespanYears: [60, 100]
    reproductiveMode: eggs
    incubationDays: 150
    citesAppendix: I
    temperature:
      day: [26, 32]
      night: [20, 24]
      baskingMax: 38
      derived: >-
        Adapted from Austria's 2004 keeping rules for this species, with gaps filled and figures adjusted to
        current practice
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [300, 200, 60]
      type: terrarium
      derived: At least eight shell lengths long and four wide, the German rule for Hermann's tortoise
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -24.25
      lon: 44.25
      label: Atsimo-Andrefana, Madagascar
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
    notes:
      breeding: >-
        Females lay several clutches of 3-8 eggs. These often need four to six weeks at 18-20 °C before they
        develop, and hatch after five to eight months in all.
      health: >-
        It must not hibernate. Ask for tests for mycoplasma and intranuclear coccidia before buying.
