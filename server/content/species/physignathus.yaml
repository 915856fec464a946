genus: Physignathus
family: Agamidae
species:
  - id: physignathus-cocincinus
    scientificName: Physignathus cocincinus
    commonName: Chinese Water Dragon
    aliases: [Green Water Dragon, Asian Water Dragon, Thai Water Dragon]
    keepingRank: 38
    taxonUrl: https://reptile-database.reptarium.cz/Physignathus/cocincinus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 80
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [21, 24]
      baskingMax: 35
      water: [24, 26]
      derived: >-
        For this species, Austria's 2004 regulation gives 27 to 30 °C by day, 20 to 22 °C at night, water at
        25 °C and a hot spot of up to 35 °C. Figures here that differ or are added are estimates of current
        practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [180, 90, 180]
      type: paludarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 21.75
      lon: 106.25
      label: North-eastern Vietnam
      source: gard_1_1
    text:
      diet: >-
        Rotate crickets, roaches, locusts, earthworms and silkworms, feeding juveniles daily and adults every
        two or three days. Offer chopped greens, squash and a little fruit as about a tenth of the diet. Keep
        fish and baby mice as rare extras, since they cause obesity. Dust well-fed insects with calcium and
        use a multivitamin weekly. Mist twice daily, and filter and change the pool water, which they both
        drink and foul.
      breeding: >-
        Breed from two to three years old, after two months with ten-hour days and temperatures about 4 °C
        lower. Courtship begins as warmth and misting return. The female buries 6-15 eggs in damp soil at
        least 25 cm deep, several times a year. Incubate at 28-30 °C for 60-75 days. Lone females lay too, and
        occasionally produce fertile eggs, so always provide a digging site. Never keep two males together.
      health: >-
        Water dragons do not understand glass and rub their snouts until the jaw becomes infected; prevent
        this with space, dense plants and covered lower panes. Provide a pool deep enough to submerge in. Weak
        UVB or too little calcium causes twitching and swollen limbs, and imports often carry parasites. See a
        reptile vet for a raw snout, pus in the mouth, tremors, wheezing or a female straining without laying.
