genus: Neurergus
family: Salamandridae
species:
  - id: neurergus-crocatus
    scientificName: Neurergus crocatus
    commonName: Lake Urmia Newt
    aliases: [Yellow-spotted Newt, Azerbaijan Newt]
    keepingRank: 549
    taxonUrl: https://amphibiaweb.org/species/4258
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 16
    lifespanYears: [12, 17]
    reproductiveMode: eggs
    incubationDays: 28
    temperature:
      day: [14, 20]
      night: [11, 16]
      baskingMax: null
      water: [12, 18]
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [80, 40, 40]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 37.25
      lon: 44.25
      label: Hakkari, Turkey
      source: iucn_amphibians_2017
    cautions:
      - "Skin secretions irritate eyes and cuts: wash your hands after contact."
    notes:
      breeding: Winter at 5–8 °C. Females attach 100–200 eggs beneath stones in flowing water.
      health: >-
        A mountain-stream newt that needs well-oxygenated water below 21 °C and stacked rock above the surface.
  - id: neurergus-kaiseri
    scientificName: Neurergus kaiseri
    commonName: Kaiser's Spotted Newt
    aliases: [Luristan Newt, Lorestan Newt, Emperor Spotted Newt, Iranian Harlequin Newt]
    keepingRank: 449
    taxonUrl: https://amphibiaweb.org/species/4259
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 12
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 24
    citesAppendix: I
    temperature:
      day: [17, 23]
      night: [14, 19]
      baskingMax: null
      water: [15, 20]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [75, 40, 40]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 32.75
      lon: 48.75
      label: Zagros Mountains, Lorestan, Iran
      source: iucn_amphibians_2017
    cautions:
      - "Skin secretions irritate eyes and cuts: wash your hands after contact."
      - Sale requires proof of legal captive origin, and a certificate in the UK and EU.
    notes:
      breeding: Winter at 10–12 °C. Females lay 50–120 eggs singly on shaded stone.
      health: >-
        It likes hard, slightly alkaline water. Land hides must be airy and fairly dry, as sodden moss causes
        skin infection.
