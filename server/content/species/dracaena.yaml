genus: Dracaena
family: Teiidae
text:
  diet: >-
    Caiman lizards crush snails and spit out the shell. Feed youngsters most days and adults three times a
    week on captive-bred or thawed snails, varied with mussels, crayfish, shell-on prawns and a little
    freshwater fish. Some accept papaya. Dust shelled meat with calcium, add a multivitamin weekly and use
    tongs. Avoid wild snails, which carry flukes.
  breeding: >-
    Breeding is rare and needs a very large enclosure. Lower the water and spray less for two or three months,
    then imitate the floods, watching the pair for fights. Wild females lay in termite nests, so offer a dark,
    warm box of damp soil and rotten wood. Eggs take about five to six months at 29-30 °C.
  health: >-
    Provide a filtered pool deep enough to swim in and broad branches where the body can dry fully. Dirty
    water causes eye and skin infections, and cool air leads to pneumonia. Imports may refuse all food but
    live snails and need a parasite check. See a vet for sores, wheezing, a soft jaw or weight loss.
species:
  - id: dracaena-guianensis
    scientificName: Dracaena guianensis
    commonName: Northern Caiman Lizard
    aliases: [Caiman Lizard, Guyana Caiman Lizard]
    keepingRank: 228
    taxonUrl: https://reptile-database.reptarium.cz/Dracaena/guianensis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 110
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 165
    citesAppendix: II
    temperature:
      day: [27, 31]
      night: [24, 26]
      baskingMax: 42
      water: [26, 28]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [270, 120, 180]
      type: paludarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -4.25
      lon: -64.25
      label: Amazonas, Brazil
      source: gard_1_1
    cautions:
      - Exceeds 1 m and has crushing jaws that can cause serious injury.
    notes:
      breeding: A clutch usually holds 4-10 eggs.
