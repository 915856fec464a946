genus: Theloderma
family: Rhacophoridae
text:
  breeding: >-
    Mossy frogs breed in flooded holes, so provide cork and rock overhanging still, leaf-stained water. A
    cooler winter followed by warmth and a water change starts their hooting. Eggs are stuck just above the
    waterline, and tadpoles drop in after about two weeks. Rear them at 20–22 °C on sinking fish food and
    almond leaves; they take three to six months.
  health: >-
    Heat is the main danger, so keep the enclosure shaded and plan for summer. They spend much of the day in
    water, which should be 5–10 cm deep, gently filtered and part-changed weekly. Curling into a ball is a
    defence, not an illness. See an exotics vet for pale or raw skin patches, cloudy eyes, bloating or weight
    loss.
species:
  - id: theloderma-asperum
    scientificName: Theloderma asperum
    commonName: Pied Warty Frog
    aliases: [Bird Poop Frog, Hill Garden Bug-eyed Frog]
    keepingRank: 597
    taxonUrl: https://amphibiaweb.org/species/4547
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 3
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 12
    temperature:
      day: [21, 25]
      night: [18, 22]
      baskingMax: null
      water: [20, 24]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 45]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 17.25
      lon: 101.25
      label: Loei, Thailand
      source: iucn_amphibians_2017
    notes:
      diet: Use large fruit flies and crickets up to 8 mm.
      breeding: Lays 2–8 eggs at a time, often every few weeks.
      health: Keep it below 27 °C.
  - id: theloderma-bicolor
    scientificName: Theloderma bicolor
    commonName: Chapa Mossy Frog
    aliases: [Chapa Bug-eyed Frog, Bicolor Mossy Frog]
    keepingRank: 436
    taxonUrl: https://amphibiaweb.org/species/4548
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 5
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 16
    temperature:
      day: [17, 22]
      night: [14, 18]
      baskingMax: null
      water: [16, 20]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [45, 45, 60]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 22.25
      lon: 103.75
      label: Sa Pa, Lao Cai, Vietnam
      source: iucn_amphibians_2017
    notes:
      breeding: Lays about 5–20 eggs after a winter at 10–14 °C.
      health: "A high-mountain frog: keep it below 24 °C."
  - id: theloderma-corticale
    scientificName: Theloderma corticale
    commonName: Vietnamese Mossy Frog
    aliases: [Mossy Frog, Tonkin Bug-eyed Frog]
    keepingRank: 215
    taxonUrl: https://amphibiaweb.org/species/4549
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 7
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 14
    temperature:
      day: [20, 24]
      night: [17, 20]
      baskingMax: null
      water: [19, 22]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 60]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 22.25
      lon: 106.25
      label: Lang Son, Vietnam
      source: iucn_amphibians_2017
    notes:
      breeding: Lays about 8–30 eggs at a time after a winter at 15–18 °C.
      health: Keep it below 26 °C.
