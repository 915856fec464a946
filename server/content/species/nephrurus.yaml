genus: Nephrurus
family: Carphodactylidae
text:
  diet: >-
    Offer crickets and small roaches after dark, no longer than the gap between the eyes; knob-tails respond
    to running prey and often ignore larvae. Feed juveniles every day or two and adults two or three times a
    week. Dust well-fed insects with calcium, and use a multivitamin every two weeks. Remove uneaten crickets,
    and spray the inside of a hide twice weekly for drinking.
  breeding: >-
    Breed from about two years old, after eight weeks at 17-20 °C with an empty gut. Introduce the male for a
    few nights in spring, then separate them. Females bury two soft-shelled eggs every four to six weeks and
    need 10-15 cm of damp sand. Incubate unturned at 27-28 °C in barely moist perlite, and rest females after
    four or five clutches.
  health: >-
    Knob-tails lose water quickly through the skin, so one end of the sand must stay damp below the surface.
    Wrinkled skin and stuck shed mean it is too dry. They dislike handling and need a cool retreat from the
    heat. Heavy laying drains calcium. See a reptile vet for tremors, prominent hip bones, swollen eyes or a
    female that digs repeatedly without laying.
species:
  - id: nephrurus-amyae
    scientificName: Nephrurus amyae
    commonName: Centralian Rough Knob-tailed Gecko
    aliases: [Amyae]
    keepingRank: 673
    taxonUrl: https://reptile-database.reptarium.cz/Nephrurus/amyae
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 14
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: III
    temperature:
      day: [25, 29]
      night: [19, 23]
      baskingMax: 33
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [75, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -23.75
      lon: 133.25
      label: Northern Territory, Australia
      source: gard_1_1
    notes:
      breeding: Lays two large eggs, which take about 75-100 days to hatch.
      health: >-
        This species cannot drop its tiny tail and stores little fat there, so judge condition by weighing.
  - id: nephrurus-asper
    scientificName: Nephrurus asper
    commonName: Prickly Knob-tailed Gecko
    aliases: [Rough Knob-tailed Gecko]
    keepingRank: 843
    taxonUrl: https://reptile-database.reptarium.cz/Nephrurus/asper
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 12
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: III
    temperature:
      day: [25, 29]
      night: [20, 23]
      baskingMax: 32
    humidity:
      percent: [40, 55]
    enclosure:
      sizeCm: [60, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -21.25
      lon: 145.25
      label: Central Queensland, Australia
      source: gard_1_1
    notes:
      breeding: Lays one or two eggs, which hatch in about three months.
      health: >-
        It shelters under rocks and bark instead of digging deeply, so provide a firm, slightly humid hide.
  - id: nephrurus-levis
    scientificName: Nephrurus levis
    commonName: Smooth Knob-tailed Gecko
    aliases: [Three-lined Knob-tail, Pilbara Knob-tailed Gecko]
    keepingRank: 357
    taxonUrl: https://reptile-database.reptarium.cz/Nephrurus/levis
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 12
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 63
    citesAppendix: III
    temperature:
      day: [25, 29]
      night: [19, 23]
      baskingMax: 32
    humidity:
      percent: [35, 50]
    enclosure:
      sizeCm: [60, 45, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -25.25
      lon: 130.75
      label: South-western Northern Territory, Australia
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 60-70 days.
      health: >-
        It seals itself in a burrow by day and needs at least 10 cm of sand moist enough to hold a tunnel.
  - id: nephrurus-wheeleri
    scientificName: Nephrurus wheeleri
    commonName: Banded Knob-tailed Gecko
    aliases: [Southern Banded Knob-tailed Gecko, Wheeler's Knob-tail]
    keepingRank: 400
    taxonUrl: https://reptile-database.reptarium.cz/Nephrurus/wheeleri
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 12
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 60
    citesAppendix: III
    temperature:
      day: [25, 30]
      night: [20, 23]
      baskingMax: 33
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [60, 45, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -25.25
      lon: 118.75
      label: Mid West, Western Australia
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 55-70 days; females are prolific and easily overbred.
