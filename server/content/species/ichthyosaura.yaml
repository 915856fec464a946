genus: Ichthyosaura
family: Salamandridae
species:
  - id: ichthyosaura-alpestris
    scientificName: Ichthyosaura alpestris
    commonName: Alpine Newt
    aliases: [Mesotriton alpestris, Triturus alpestris]
    keepingRank: 493
    taxonUrl: https://amphibiaweb.org/species/4292
    habitat: mountain
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 10
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 18
    temperature:
      day: [14, 19]
      night: [10, 15]
      baskingMax: null
      water: [12, 17]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 35, 35]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 48.25
      lon: 12.25
      label: Bavaria, Germany
      source: iucn_amphibians_2017
    cautions:
      - >-
        Mildly toxic skin. It is invasive in Britain, can carry chytrid fungus and must never be released.
    notes:
      breeding: Winter at 3–6 °C. Females fold 70–200 eggs singly into leaves in spring.
      health: Keep it below 22 °C. Many move onto land after breeding and then need damp soil and bark.
