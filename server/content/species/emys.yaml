genus: Emys
family: Emydidae
species:
  - id: emys-orbicularis
    scientificName: Emys orbicularis
    commonName: European Pond Turtle
    aliases: [European Pond Terrapin]
    keepingRank: 82
    taxonUrl: https://reptile-database.reptarium.cz/Emys/orbicularis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 18
    lifespanYears: [40, 70]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [22, 27]
      night: [15, 20]
      baskingMax: 38
      water: [20, 25]
      derived: >-
        For this species, Austria's 2004 regulation gives water at 20 to 28 °C and a hot spot of up to 45 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [150, 60, 60]
      type: aquaterrarium
      derived: >-
        The floor meets a vet's general rule for aquatic turtles: at least five shell lengths long and three
        wide. The height is an estimate, and lower than that rule asks.
      derivedFrom: west_toowoomba_vet
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 47.25
      lon: 30.25
      label: Odesa Oblast, Ukraine
      source: gard_1_1
    cautions:
      - Protected in parts of its native range; check local law and buy only captive-bred animals.
      - >-
        Turtles often carry Salmonella: wash your hands after contact, and keep the animal and its water away
        from kitchens and children under five.
      - Only the population of Ukraine is listed by CITES, in Appendix III.
    text:
      diet: >-
        This turtle is mainly carnivorous and swallows only under water. Feed adults two or three times a week
        and hatchlings five times, using earthworms, pond snails, freshwater shrimp, insects, small whole fish
        and some good turtle pellets. Older animals nibble duckweed and pondweed. Keep portions to about the
        size of the head, avoid mammal meat, and provide cuttlebone and shelled prey for calcium.
      breeding: >-
        Pair only animals of the same regional form, after three to four months of hibernation in shallow
        water at 4-6 °C, or less for southern stock. Males can drown females, so keep them apart outside short
        spring visits. Females lay one or two clutches of 5-12 eggs in a sunny, sandy bank. Eggs hatch in
        60-85 days; below 27.5 °C they give males and above 29.5 °C females.
      health: >-
        It does best in an escape-proof, sunny pond with sloping banks and plenty of roots, since a cold
        turtle can drown in steep-sided water. Hatchlings need shallow, planted tanks. Poor drying and dirty
        water cause shell necrosis, seen as pale, loose or pitted plates. See a vet for this, for swollen
        eyes, bitten tails, tilted floating or lethargy after winter, and keep it away from sliders and their
        parasites.
