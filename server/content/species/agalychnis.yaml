genus: Agalychnis
family: Hylidae
species:
  - id: agalychnis-callidryas
    scientificName: Agalychnis callidryas
    commonName: Red-eyed Tree Frog
    aliases: [Red-eyed Leaf Frog, RETF]
    keepingRank: 24
    taxonUrl: https://amphibiaweb.org/species/616
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 6.5
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 7
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [60, 85]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 15.25
      lon: -87.75
      label: North-western Honduras
      source: iucn_amphibians_2017
    text:
      diet: >-
        Feed after lights out, when the frogs wake. Crickets are the staple, varied with flies, moths, small
        locusts and roaches no longer than the space between the eyes. Give adults three to six insects every
        two or three days, and froglets fruit flies or tiny crickets daily. Gut-load the insects, dust with
        calcium at most meals and add a multivitamin with vitamin A weekly. Remove loose crickets, which chew
        sleeping frogs.
      breeding: >-
        After one or two cooler, drier months, move well-fed adults to a rain chamber with broad leaves over
        shallow water. Two or three males per female helps. She lays several clutches of 20–60 eggs on the
        leaves in one night, and tadpoles drop into the water about a week later. Rear them at 24–26 °C on
        spirulina and fish flake. Froglets climb out after six to ten weeks and need dusted fruit flies.
      health: >-
        Constantly wet, still air causes skin infection, seen as dark or pale patches on the green back.
        Ventilate well, let leaves dry by day and raise humidity at night. Imports often carry worms, so
        quarantine and have droppings tested. Weak grip or twitching suggests calcium deficiency. Avoid
        handling and daytime disturbance. A frog that sleeps on the floor, loses weight or has cloudy eyes or
        a prolapse needs an exotics vet promptly.
  - id: agalychnis-dacnicolor
    scientificName: Agalychnis dacnicolor
    commonName: Mexican Leaf Frog
    aliases: [Mexican Giant Tree Frog, Mexican Dumpy Frog, Pachymedusa dacnicolor]
    keepingRank: 837
    taxonUrl: https://amphibiaweb.org/species/626
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 9
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 5
    temperature:
      day: [25, 29]
      night: [19, 23]
      baskingMax: 32
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 20.25
      lon: -105.25
      label: Jalisco, Mexico
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        After a dry winter, females lay 200–500 eggs on leaves above the water, and the tadpoles drop in.
      health: A dry-forest frog that develops skin disease if kept as wet as a red-eyed tree frog.
  - id: agalychnis-lemur
    scientificName: Agalychnis lemur
    commonName: Lemur Leaf Frog
    aliases: [Hylomantis lemur, Phyllomedusa lemur]
    keepingRank: 783
    taxonUrl: https://amphibiaweb.org/species/655
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 4
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 9
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [18, 21]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 8.75
      lon: -81.75
      label: Western highlands, Panama
      source: iucn_amphibians_2017
    cautions:
      - "Critically endangered: buy only documented captive-bred frogs."
    notes:
      breeding: >-
        Clutches of 15–35 eggs are laid on leaves over water, often after extra misting alone. Tadpoles take
        three to five months.
      health: Naturally very slender. Keep it below 27 °C.
  - id: agalychnis-spurrelli
    scientificName: Agalychnis spurrelli
    commonName: Gliding Leaf Frog
    aliases: [Spurrell's Leaf Frog, Gliding Tree Frog]
    keepingRank: 838
    taxonUrl: https://amphibiaweb.org/species/621
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 7.5
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 6
    citesAppendix: II
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 7.25
      lon: -77.25
      label: Chocó, Colombia
      source: iucn_amphibians_2017
    notes:
      breeding: >-
        Groups spawn together after very heavy rain, leaving clutches of 15–70 eggs on leaves over water.
