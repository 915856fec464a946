genus: Cyclura
family: Iguanidae
species:
  - id: cyclura-cornuta
    scientificName: Cyclura cornuta
    commonName: Rhinoceros Iguana
    aliases: [Rhino Iguana]
    keepingRank: 236
    taxonUrl: https://reptile-database.reptarium.cz/Cyclura/cornuta
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 115
    lifespanYears: [25, 50]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: I
    temperature:
      day: [25, 35]
      night: [22, 24]
      baskingMax: 45
      published: austria_annex_3
    humidity:
      percent: [45, 60]
      published: austria_annex_3
    enclosure:
      sizeCm: [360, 180, 180]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
      derived: Placed in Ferguson zone 4 by a keepers' magazine; the index is chosen to suit that zone
      derivedFrom: animal_scene_2022
    range:
      lat: 18.75
      lon: -72.25
      label: Cul-de-Sac region, Haiti
      source: gard_1_1
    cautions:
      - Reaches up to 10 kg and has a bite that can cause serious injury.
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
    notes:
      breeding: Females lay 5-20 eggs in a tunnel and guard it; provide at least 60 cm of damp sand.
  - id: cyclura-nubila
    scientificName: Cyclura nubila
    commonName: Cuban Rock Iguana
    aliases: [Cuban Iguana, Cayman Rock Iguana]
    keepingRank: 633
    taxonUrl: https://reptile-database.reptarium.cz/Cyclura/nubila
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 125
    lifespanYears: [25, 50]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: I
    temperature:
      day: [25, 35]
      night: [22, 24]
      baskingMax: 45
      published: austria_annex_3
    humidity:
      percent: [45, 60]
      published: austria_annex_3
    enclosure:
      sizeCm: [360, 180, 180]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 19.95
      lon: -75.1
      label: Guantánamo Bay coast, Cuba
    cautions:
      - Reaches about 8 kg and has a bite that can cause serious injury.
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
    notes:
      breeding: Females lay about 5-20 eggs in a tunnel and guard it; provide at least 60 cm of damp sand.
