genus: Agama
family: Agamidae
species:
  - id: agama-aculeata
    scientificName: Agama aculeata
    commonName: Ground Agama
    keepingRank: 381
    taxonUrl: https://reptile-database.reptarium.cz/Agama/aculeata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 22
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 50
    temperature:
      day: [26, 32]
      night: [17, 21]
      baskingMax: 43
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [100, 50, 50]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -20.75
      lon: 21.75
      label: Ghanzi, Botswana
      source: gard_1_1
    notes:
      diet: It eats mainly ants and termites in the wild and needs many small insects daily.
      breeding: Lays about 8-18 eggs. Incubate at 28-30 °C.
  - id: agama-africana
    scientificName: Agama africana
    commonName: West African Rainbow Lizard
    aliases: [African Agama]
    keepingRank: 830
    taxonUrl: https://reptile-database.reptarium.cz/Agama/africana
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 28
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 56
    temperature:
      day: [26, 31]
      night: [22, 24]
      baskingMax: 40
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [120, 60, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 8.75
      lon: -9.75
      label: Forest region, Guinea
      source: gard_1_1
    notes:
      diet: Offer chopped greens and flowers twice a week too.
      breeding: Lays about five to eight eggs. Incubate at 28-29 °C.
  - id: agama-agama
    scientificName: Agama agama
    commonName: Red-headed Agama
    aliases: [Rainbow Agama, Common Agama, Red-headed Rock Agama]
    keepingRank: 91
    taxonUrl: https://reptile-database.reptarium.cz/Agama/agama
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 32
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [26, 32]
      night: [20, 24]
      baskingMax: 43
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [120, 60, 90]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 6.75
      lon: 16.75
      label: Ouham-Pendé, Central African Republic
      source: gard_1_1
    text:
      diet: >-
        Feed crickets, locusts and roaches in the morning, once the lizard has basked, with mealworms as an
        occasional extra. Juveniles eat daily, and adults take six to ten insects three or four times a week.
        Offer chopped dandelion, rocket and edible flowers twice weekly. Give the insects vegetables first,
        dust with calcium, and use a multivitamin weekly. Provide a water dish and spray the rocks lightly
        each morning.
      breeding: >-
        Keep one male with one to three females, each with a basking spot; males fight fiercely. Breeding
        begins when misting and food increase after two drier months. A female buries about five to eight eggs
        in damp sandy soil at least 15 cm deep, and may lay several clutches. Incubate at 28-30 °C for 50-70
        days, the warmer end giving more males. Rear hatchlings away from adults.
      health: >-
        Most are wild-caught and carry worms and mites, so quarantine them and arrange a faecal test. They
        dash into glass when startled: screen the sides and provide fixed rock crevices. A male that stays
        brown all day is cold, stressed or ill. Weak UVB causes tremors and a soft jaw. See a reptile vet for
        these signs, a raw snout, swollen toes, weight loss or fruitless digging.
  - id: agama-atra
    scientificName: Agama atra
    commonName: Southern Rock Agama
    aliases: [Southern African Rock Agama]
    keepingRank: 857
    taxonUrl: https://reptile-database.reptarium.cz/Agama/atra
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 24
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 74
    temperature:
      day: [23, 29]
      night: [14, 19]
      baskingMax: 42
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: -29.25
      lon: 24.25
      label: Northern Cape, South Africa
      source: gard_1_1
    notes:
      diet: Prefers many small insects to a few large ones.
      breeding: Lays 7-18 eggs after a winter at about 12-16 °C. Incubate at 27-29 °C.
  - id: agama-mwanzae
    scientificName: Agama mwanzae
    commonName: Spider-Man Agama
    aliases: [Mwanza Flat-headed Rock Agama]
    keepingRank: 329
    taxonUrl: https://reptile-database.reptarium.cz/Agama/mwanzae
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: rock_dwelling
    adultLengthCm: 30
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [25, 31]
      night: [18, 22]
      baskingMax: 43
    humidity:
      percent: [40, 55]
    enclosure:
      sizeCm: [120, 60, 75]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: -3.75
      lon: 32.75
      label: Shinyanga, Tanzania
      source: gard_1_1
    notes:
      diet: Offer chopped greens and flowers twice a week too.
      breeding: Lays about five to ten eggs. Incubate at 28-30 °C.
      health: Males show red and blue only when warm and settled; brown at night is normal.
