genus: Tarentola
family: Phyllodactylidae
species:
  - id: tarentola-annularis
    scientificName: Tarentola annularis
    commonName: White-spotted Wall Gecko
    aliases: [Ringed Wall Gecko]
    keepingRank: 204
    taxonUrl: https://reptile-database.reptarium.cz/Tarentola/annularis
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 19
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 90
    temperature:
      day: [26, 32]
      night: [20, 24]
      baskingMax: 38
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 16.25
      lon: 27.75
      label: Kordofan, Sudan
      source: gard_1_1
    notes:
      diet: It bites hard and eats smaller lizards, so never mix species.
      breeding: Buries one or two eggs in sand or hides them in a crevice; they take about three months.
  - id: tarentola-chazaliae
    scientificName: Tarentola chazaliae
    commonName: Helmeted Gecko
    aliases: [Helmethead Gecko, Geckonia chazaliae]
    keepingRank: 575
    taxonUrl: https://reptile-database.reptarium.cz/Tarentola/chazaliae
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 9
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 55
    citesAppendix: II
    temperature:
      day: [23, 28]
      night: [17, 20]
      baskingMax: 34
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [60, 35, 30]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 26.25
      lon: -13.75
      label: Atlantic coast, Western Sahara
      source: gard_1_1
    notes:
      breeding: Buries one or two eggs in sand, several times a season.
      health: "It lives in a coastal fog desert: mist lightly each night and keep the sand dry by day."
  - id: tarentola-mauritanica
    scientificName: Tarentola mauritanica
    commonName: Moorish Gecko
    aliases: [Crocodile Gecko, Common Wall Gecko]
    keepingRank: 86
    taxonUrl: https://reptile-database.reptarium.cz/Tarentola/mauritanica
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 15
    lifespanYears: [8, 14]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [24, 29]
      night: [17, 21]
      baskingMax: 36
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 36.25
      lon: 4.75
      label: Northern Algeria
      source: gard_1_1
    text:
      diet: >-
        Feed crickets, roaches, small locusts and moths at dusk, each no longer than the gap between the eyes.
        Juveniles eat daily, and adults take four or five insects two or three times a week. Give the insects
        vegetables first, dust with calcium, and use a multivitamin every two weeks. They do not need fruit.
        Spray the rockwork lightly a few evenings a week and keep a shallow water dish.
      breeding: >-
        Give adults of two years or more a winter rest of about eight weeks at 12-15 °C, after their guts have
        emptied. Males call and fight in spring, so keep only one. The female hides one or two hard eggs in
        sand or a crevice, two to four times a season. Incubate at 26-29 °C for about 55-100 days, and rear
        the young separately because adults eat them.
      health: >-
        Although it hunts at night, this gecko basks by day and develops a soft jaw and weak limbs without UVB
        and calcium. Turning dark while basking is normal. Wild-caught animals often have orange mites between
        the toes and worms in the gut, so quarantine and test them. Avoid constant damp and fix rocks
        securely. See a reptile vet for tremors, bite wounds, skin sores or weight loss.
