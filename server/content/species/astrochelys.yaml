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
        For this species, Austria's 2004 regulation gives 28 to 35 °C by day and a hot spot of up to 40 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [300, 200, 60]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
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
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: >-
        Females lay several clutches of 3-8 eggs. These often need four to six weeks at 18-20 °C before they
        develop, and hatch after five to eight months in all.
      health: >-
        It must not hibernate. Ask for tests for mycoplasma and intranuclear coccidia before buying.
