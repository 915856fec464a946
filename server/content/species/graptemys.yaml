genus: Graptemys
family: Emydidae
species:
  - id: graptemys-pseudogeographica
    scientificName: Graptemys pseudogeographica
    commonName: False Map Turtle
    aliases: [Mississippi Map Turtle, Graptemys kohnii, Sawback Turtle]
    keepingRank: 70
    taxonUrl: https://reptile-database.reptarium.cz/Graptemys/pseudogeographica
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: aquatic
    adultLengthCm: 23
    lifespanYears: [25, 35]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: III
    temperature:
      day: [24, 28]
      night: [18, 23]
      baskingMax: 35
      water: [22, 26]
      derived: >-
        Adapted from Austria's 2004 keeping rules for this species, with gaps filled and figures adjusted to
        current practice
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [150, 70, 70]
      type: aquaterrarium
      derived: At least five shell lengths long and three wide, a rule for aquatic turtles
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 37.75
      lon: -93.75
      label: Western Missouri, United States
      source: gard_1_1
    text:
      diet: >-
        Feed in the water, daily for hatchlings and every two or three days for adults. Use turtle pellets,
        insects, earthworms and freshwater shrimp, with snails for the larger-jawed females. Keep duckweed,
        pondweed or romaine available, as adults eat a good deal of greenery. Limit each meal to the size of
        the head, since too much protein deforms the shell, and float cuttlebone for calcium.
      breeding: >-
        Males reach only about 13 cm, half the length of females. Cool healthy adults for eight to twelve
        weeks at 6-10 °C and introduce them in spring. Females lay two or three clutches of 6-14 eggs and need
        25 cm of warm, damp sand even when kept alone. Eggs hatch in 55-75 days; 26 °C produces males and 30
        °C or more produces females.
      health: >-
        Map turtles come from flowing rivers and develop white fungal patches and shell pits quickly in stale
        water. Use a powerful filter with some current and change a third of the water weekly. They are
        nervous, so put the basking platform somewhere quiet or they will not dry off. Spreading shell marks,
        swollen eyes, tilted swimming, gaping or a soft shell should be seen by a reptile vet.
