genus: Pleurodeles
family: Salamandridae
species:
  - id: pleurodeles-waltl
    scientificName: Pleurodeles waltl
    commonName: Spanish Ribbed Newt
    aliases: [Iberian Ribbed Newt, Sharp-ribbed Newt, Gallipato, Spanish Newt]
    keepingRank: 289
    taxonUrl: https://amphibiaweb.org/species/4278
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 20
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 12
    temperature:
      day: [16, 23]
      night: [14, 20]
      baskingMax: null
      water: [15, 21]
    humidity:
      percent: [50, 80]
    enclosure:
      sizeCm: [80, 40, 40]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 38.25
      lon: -4.75
      label: Andalusia, Spain
      source: iucn_amphibians_2017
    cautions:
      - "When gripped it pushes sharp rib tips through its mildly toxic skin: move it in a net."
    notes:
      diet: A greedy feeder that swallows gravel and small tank mates.
      breeding: >-
        A cool water change is often trigger enough, with no cold winter. Females lay 150–1,000 eggs in small
        clumps, and the young can stay aquatic.
