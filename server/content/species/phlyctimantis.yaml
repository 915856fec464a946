genus: Phlyctimantis
family: Hyperoliidae
species:
  - id: phlyctimantis-maculatus
    scientificName: Phlyctimantis maculatus
    commonName: Red-legged Running Frog
    aliases: [Red-legged Kassina, Kassina maculata, Hylambates maculatus]
    keepingRank: 393
    taxonUrl: https://amphibiaweb.org/species/3690
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 6.3
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 45]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -16.75
      lon: 35.75
      label: Zambezia, Mozambique
      source: iucn_amphibians_2017
    cautions:
      - "Its skin secretion irritates eyes and can make pets ill: wash your hands after contact."
    notes:
      diet: Adults take full-grown crickets and earthworms.
      breeding: >-
        About 200 eggs are attached to submerged plants. The tadpoles reach 13 cm and can take ten months to
        transform.
