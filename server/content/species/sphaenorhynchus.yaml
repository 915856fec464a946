genus: Sphaenorhynchus
family: Hylidae
species:
  - id: sphaenorhynchus-lacteus
    scientificName: Sphaenorhynchus lacteus
    commonName: Greater Hatchet-faced Tree Frog
    aliases: [Orinoco Lime Tree Frog]
    keepingRank: 544
    taxonUrl: https://amphibiaweb.org/species/1174
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 4
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [24, 28]
      night: [22, 24]
      baskingMax: null
      water: [24, 27]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 45, 60]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -4.75
      lon: -62.75
      label: Amazonas, Brazil
      source: iucn_amphibians_2017
    notes:
      diet: >-
        An ant specialist that needs plenty of fruit flies and pinhead crickets, five times a week.
      breeding: Rarely bred; up to 550 eggs are laid among floating plants.
