genus: Hyla
family: Hylidae
text:
  breeding: >-
    Fast healthy adults for two weeks, winter them for two to three months, then lengthen the day to 14 hours
    and provide evening rain over planted water. Males call very loudly. Eggs hatch within about a week. Rear
    tadpoles uncrowded at 22–25 °C on spirulina and fish flake; they transform in six to ten weeks, and
    froglets start on fruit flies.
species:
  - id: hyla-arborea
    scientificName: Hyla arborea
    commonName: European Tree Frog
    keepingRank: 421
    taxonUrl: https://amphibiaweb.org/species/718
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 4.5
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [20, 26]
      night: [14, 19]
      baskingMax: 30
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 46.25
      lon: 18.75
      label: Southern Hungary
      source: iucn_amphibians_2017
    cautions:
      - "Strictly protected in the EU: keep proof of captive breeding."
    notes:
      breeding: Winter at 4–6 °C. Females lay 200–1,400 eggs in walnut-sized clumps.
      health: It sunbathes by day and needs bright light and an airy enclosure.
  - id: hyla-cinerea
    scientificName: Hyla cinerea
    commonName: American Green Tree Frog
    aliases: [Green Treefrog, Dryophytes cinereus]
    keepingRank: 135
    taxonUrl: https://amphibiaweb.org/species/769
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 5
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 29
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 32.75
      lon: -88.75
      label: Mississippi, United States
      source: iucn_amphibians_2017
    text:
      diet: >-
        Offer crickets, flies, moths and small roaches in the evening, none longer than the space between the
        eyes. Adults take three to five insects every two or three days, and froglets eat daily. Gut-load the
        insects, dust with calcium at most meals and add a multivitamin with vitamin A weekly. Flying prey
        gives useful exercise. Keep waxworms as treats, since these frogs eat whenever food is offered, and
        remove uneaten crickets.
      breeding: >-
        Cool healthy, fasted adults to 12–15 °C for six to eight weeks with short days. Then raise them to 26
        °C and 14 hours of light, feed well and run a rain chamber each evening. Males honk loudly. Females
        lay about 400–2,000 eggs among floating plants, hatching in three to five days. Rear tadpoles at 24–26
        °C on spirulina and fish flake. They transform in five to eight weeks and need a ramp and fruit flies.
      health: >-
        Most are wild-caught and carry worms, so quarantine for two months and have droppings tested. Provide
        good ventilation and a clean water dish, and let the leaves dry between mistings to prevent bacterial
        skin disease. Changing from green to brown is normal, but staying dark and low in the tank is not.
        Weak grip suggests calcium deficiency. Avoid handling, and see an exotics vet for sores, red thighs,
        cloudy eyes, bloating or weight loss.
  - id: hyla-gratiosa
    scientificName: Hyla gratiosa
    commonName: Barking Tree Frog
    aliases: [Dryophytes gratiosus]
    keepingRank: 268
    taxonUrl: https://amphibiaweb.org/species/808
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 6.5
    lifespanYears: [7, 12]
    reproductiveMode: eggs
    incubationDays: 3
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 30
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 32.25
      lon: -84.25
      label: Georgia, United States
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        Winter at 12–15 °C. Males call while floating, and females lay 500–4,000 eggs on the pond floor.
      health: It burrows when cool or dry, so provide 8 cm of soil. It is prone to obesity.
  - id: hyla-squirella
    scientificName: Hyla squirella
    commonName: Squirrel Tree Frog
    aliases: [Dryophytes squirellus]
    keepingRank: 322
    taxonUrl: https://amphibiaweb.org/species/965
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 3.5
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [23, 28]
      night: [18, 22]
      baskingMax: 30
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 31.75
      lon: -86.75
      label: Alabama, United States
      source: iucn_amphibians_2017
    notes:
      diet: Use fruit flies and crickets under 1 cm.
      breeding: Winter at 12–15 °C. Summer rain triggers about 1,000 eggs.
  - id: hyla-versicolor
    scientificName: Hyla versicolor
    commonName: Grey Tree Frog
    aliases: [Gray Treefrog, Eastern Gray Tree Frog, Dryophytes versicolor]
    keepingRank: 176
    taxonUrl: https://amphibiaweb.org/species/989
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 5
    lifespanYears: [7, 10]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [20, 26]
      night: [16, 20]
      baskingMax: 28
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 41.25
      lon: -87.25
      label: Indiana, United States
      source: iucn_amphibians_2017
    cautions:
      - "Its skin secretion stings the eyes and nose: wash your hands after contact."
    notes:
      breeding: Winter at 3–6 °C. Females lay 1,000–2,600 eggs in small floating packets.
