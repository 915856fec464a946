genus: Polypedates
family: Rhacophoridae
species:
  - id: polypedates-leucomystax
    scientificName: Polypedates leucomystax
    commonName: Golden Tree Frog
    aliases: [Four-lined Tree Frog, Asian Common Tree Frog, Asian Foam-nest Frog, Rhacophorus leucomystax]
    keepingRank: 63
    taxonUrl: https://amphibiaweb.org/species/4479
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 6.5
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [24, 28]
      night: [20, 24]
      baskingMax: 30
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 1.5
    range:
      lat: 18.75
      lon: 98.75
      label: Chiang Mai, Thailand
      source: iucn_amphibians_2017
    text:
      diet: >-
        Feed crickets, small locusts, roaches and flies in the evening, none longer than the space between the
        eyes. Adults take four to six insects three times a week, with the much smaller males needing smaller
        prey, and froglets eat daily. Gut-load the insects, dust with calcium at most meals and add a
        multivitamin with vitamin A weekly. These frogs dive at food, so cover loose soil with leaves or use a
        raised bowl.
      breeding: >-
        It is one of the easier tree frogs to breed. After a drier month, feed well and spray heavily each
        evening over 5–10 cm of water. Males quack, and the pair whips up a foam nest of 100–400 eggs on a
        leaf or the glass above the water. Leave it in place: tadpoles drop out after three to five days. Rear
        them at 24–26 °C on fish flake, and they transform in six to ten weeks.
      health: >-
        It is hardy once settled, but most are wild-caught and need quarantine and a worm check. Startled
        frogs hit the glass, so provide dense foliage and cover the sides. Let the enclosure dry a little by
        day and change the water daily to prevent bacterial skin disease. Shifts from cream to dark brown are
        normal. See an exotics vet for a raw snout, cloudy eyes, red thighs, weak grip or weight loss.
  - id: polypedates-otilophus
    scientificName: Polypedates otilophus
    commonName: Borneo Eared Frog
    aliases: [File-eared Tree Frog]
    keepingRank: 369
    taxonUrl: https://amphibiaweb.org/species/4486
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 9
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 7
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 2.75
      lon: 114.25
      label: Sarawak, Malaysia
      source: iucn_amphibians_2017
    notes:
      breeding: Foam nests hold about 40–120 eggs, and the large tadpoles take three to four months.
      health: It gives off a musty smell when stressed. Keep it below 29 °C.
