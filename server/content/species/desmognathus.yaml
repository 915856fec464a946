genus: Desmognathus
family: Plethodontidae
species:
  - id: desmognathus-auriculatus
    scientificName: Desmognathus auriculatus
    commonName: Southern Dusky Salamander
    aliases: [Holbrook's Southern Dusky Salamander]
    keepingRank: 621
    taxonUrl: https://amphibiaweb.org/species/3919
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 11
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [17, 22]
      night: [14, 19]
      baskingMax: null
      water: [16, 20]
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [60, 35, 30]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 30.75
      lon: -86.25
      label: Florida Panhandle, United States
      source: iucn_amphibians_2017
    notes:
      breeding: The female guards 6–26 eggs under moss beside the water in late summer or autumn.
      health: It lives in swamp margins and needs saturated leaf litter with water only 2–3 cm deep.
  - id: desmognathus-fuscus
    scientificName: Desmognathus fuscus
    commonName: Northern Dusky Salamander
    aliases: [Dusky Salamander]
    keepingRank: 655
    taxonUrl: https://amphibiaweb.org/species/3921
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 10
    lifespanYears: [5, 12]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [14, 19]
      night: [11, 16]
      baskingMax: null
      water: [13, 18]
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [60, 35, 30]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 38.25
      lon: -81.25
      label: West Virginia, United States
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        The female guards 10–40 eggs under a streamside stone in summer. Larvae transform the following spring
        or summer.
      health: Give it flat stones in a shallow trickle, and do not house it with smaller salamanders.
