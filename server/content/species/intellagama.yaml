genus: Intellagama
family: Agamidae
species:
  - id: intellagama-lesueurii
    scientificName: Intellagama lesueurii
    commonName: Australian Water Dragon
    aliases: [Eastern Water Dragon, Gippsland Water Dragon, Physignathus lesueurii]
    keepingRank: 186
    taxonUrl: https://reptile-database.reptarium.cz/Intellagama/lesueurii
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 80
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: III
    temperature:
      day: [23, 29]
      night: [17, 21]
      baskingMax: 38
      water: [21, 25]
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [200, 100, 150]
      type: paludarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -27.25
      lon: 150.25
      label: South-eastern Queensland, Australia
      source: gard_1_1
    text:
      diet: >-
        Feed juveniles daily on crickets, roaches and earthworms. Adults eat insects about three times a week,
        with chopped greens, squash, flowers and a little fruit making up as much as half the diet. Dust
        insects with calcium and use a multivitamin weekly. Keep rodents and fatty larvae rare. They drink and
        defecate in their pool, so filter it and change it often.
      breeding: >-
        A winter rest of two to three months at about 12-16 °C, begun with an empty gut, is usually needed.
        Keep only one male. In spring the female buries 6-18 eggs in damp sandy soil 25-30 cm deep, often
        twice a season. Incubate at 26-28 °C for about 65-90 days; middle temperatures give more males and the
        extremes more females.
      health: >-
        Snout injuries from running at glass are the commonest problem, so give space, cover and opaque sides.
        Provide water deep enough to submerge in and a fully dry basking branch, since constant dampness leads
        to fungal skin disease. See a reptile vet for crusty yellow-brown patches, swollen gums, tremors, a
        soft jaw or a female that cannot lay.
