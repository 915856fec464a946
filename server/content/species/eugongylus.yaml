genus: Eugongylus
family: Scincidae
species:
  - id: eugongylus-albofasciolatus
    scientificName: Eugongylus albofasciolatus
    commonName: White-banded Giant Skink
    aliases: [Reclusive Litter Skink, Barred Recluse Skink]
    keepingRank: 557
    taxonUrl: https://reptile-database.reptarium.cz/Eugongylus/albofasciolatus
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 38
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    temperature:
      day: [25, 28]
      night: [22, 24]
      baskingMax: 31
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [120, 60, 50]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -5.75
      lon: 150.75
      label: New Britain, Papua New Guinea
      source: gard_1_1
    notes:
      diet: Add earthworms and captive-bred snails; it will eat smaller lizards.
      breeding: Lays two to five eggs in rotting wood or damp soil. Incubate at 26-27 °C.
