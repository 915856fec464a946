genus: Hymenochirus
family: Pipidae
text:
  diet: >-
    These slow feeders find food by smell. Offer thawed bloodworm, mysis and brine shrimp, live blackworms and
    small sinking frog pellets every other day, placed in the same spot with a pipette. Complete pellets
    supply the vitamins and calcium, so no powder is needed. Avoid flakes and freeze-dried food, and check
    that fish do not take everything first.
  breeding: >-
    Rich feeding and a cool water change, followed by a rise to 27 °C, start males buzzing. The pair loops to
    the surface to lay floating eggs, which should be moved at once and hatch in about two days. The tiny
    tadpoles are predators, needing infusoria and then live brine shrimp. They transform in about six weeks.
  health: >-
    Use a heated, cycled aquarium no deeper than 30 cm, with gentle flow, a guarded filter intake and no
    ammonia or nitrite. Change a quarter of the water weekly. Shop stock often carries chytrid fungus, so
    quarantine it. See an exotics vet for ragged shedding, ballooning with fluid, cottony patches or red skin,
    and avoid copper-based fish medicines.
species:
  - id: hymenochirus-boettgeri
    scientificName: Hymenochirus boettgeri
    commonName: African Dwarf Frog
    aliases: [Zaire Dwarf Clawed Frog, Congo Dwarf Clawed Frog, ADF]
    keepingRank: 207
    taxonUrl: https://amphibiaweb.org/species/5238
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 3.3
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [23, 27]
      night: [22, 25]
      baskingMax: null
      water: [24, 26]
    humidity:
      percent: [60, 90]
    enclosure:
      sizeCm: [45, 30, 30]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: -0.25
      lon: 22.25
      label: Tshuapa, Democratic Republic of the Congo
      source: iucn_amphibians_2017
    cautions:
      - >-
        Fully aquatic, but it must reach air to breathe and will dry out if it escapes: fit a tight lid.
    notes:
      breeding: >-
        A spawning gives about 100–500 eggs. Webbed front feet tell this frog from a young African clawed
        frog, which would eat it.
  - id: hymenochirus-boulengeri
    scientificName: Hymenochirus boulengeri
    commonName: Eastern Dwarf Clawed Frog
    aliases: [Boulenger's Dwarf Clawed Frog]
    keepingRank: 726
    taxonUrl: https://amphibiaweb.org/species/5239
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 2.8
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [23, 27]
      night: [22, 25]
      baskingMax: null
      water: [24, 26]
    humidity:
      percent: [60, 90]
    enclosure:
      sizeCm: [45, 30, 30]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 2.75
      lon: 24.25
      label: Bas-Uélé, Democratic Republic of the Congo
      source: iucn_amphibians_2017
    cautions:
      - >-
        Fully aquatic, but it must reach air to breathe and will dry out if it escapes: fit a tight lid.
    notes:
      breeding: >-
        Its own breeding is barely recorded; expect 100 or more eggs, as in the African dwarf frog, which most
        animals sold under this name really are.
  - id: hymenochirus-curtipes
    scientificName: Hymenochirus curtipes
    commonName: Western Dwarf Clawed Frog
    aliases: [Short-legged Dwarf Frog]
    keepingRank: 140
    taxonUrl: https://amphibiaweb.org/species/5240
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: aquatic
    adultLengthCm: 3
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 2
    temperature:
      day: [23, 27]
      night: [22, 25]
      baskingMax: null
      water: [24, 26]
    humidity:
      percent: [60, 90]
    enclosure:
      sizeCm: [45, 30, 30]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 0.25
      lon: 20.25
      label: Équateur, Democratic Republic of the Congo
      source: iucn_amphibians_2017
    cautions:
      - >-
        Fully aquatic, but it must reach air to breathe and will dry out if it escapes: fit a tight lid.
    text:
      diet: >-
        Feed small sinking foods every other day: thawed bloodworm, mysis and brine shrimp, live daphnia or
        blackworms, and a complete aquatic frog pellet, which supplies calcium and vitamins. Give what is
        eaten in 15 minutes and remove the rest. The frogs see poorly and feed slowly, so use a pipette or a
        small dish in a fixed place. They often starve beside fast fish. Flakes and freeze-dried foods are
        unsuitable.
      breeding: >-
        Males have a small pale gland behind each armpit and buzz at night. Feed well, lower the water for a
        few weeks, then top it up and warm it to 27 °C. The clasped pair turns somersaults at the surface,
        leaving 100 or more floating eggs. Move these before they are eaten; they hatch in about two days. The
        minute tadpoles hunt infusoria, then live brine shrimp, and transform in six to eight weeks.
      health: >-
        It needs a heated, cycled tank with zero ammonia and nitrite, never an unfiltered bowl. Keep the water
        under 30 cm deep, guard filter intakes and change a quarter weekly. Chytrid fungus is common in shop
        stock and shows as ragged shedding, lethargy and attempts to leave the water, so quarantine for two
        months. See an exotics vet for those signs, fluid swelling, red skin or cottony patches. Many fish
        medicines are unsafe.
