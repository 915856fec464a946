genus: Ameiva
family: Teiidae
species:
  - id: ameiva-ameiva
    scientificName: Ameiva ameiva
    commonName: Giant Ameiva
    aliases: [Green Ameiva, Jungle Runner, Amazon Racerunner]
    keepingRank: 121
    taxonUrl: https://reptile-database.reptarium.cz/Ameiva/ameiva
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 50
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    temperature:
      day: [26, 31]
      night: [22, 25]
      baskingMax: 45
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [150, 75, 75]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -8.25
      lon: -58.25
      label: Northern Mato Grosso, Brazil
      source: gard_1_1
    text:
      diet: >-
        Ameivas forage constantly and lose weight quickly if underfed. Offer crickets, roaches, locusts,
        beetle larvae and earthworms five days a week, and daily to youngsters, scattered through leaf litter
        in the late morning. Add a snail, a little boiled egg or some soft fruit weekly. Gut-load the insects,
        dust with calcium at most meals and give a multivitamin weekly. Provide a shallow dish and spray each
        morning.
      breeding: >-
        Keep a single pair in a large enclosure, since males fight. Heavier spraying after six to eight drier
        weeks prompts mating, and no cold period is needed. Females dig a burrow and lay 3-8 eggs, often
        several times a season, so provide 25 cm of damp sand and soil. Incubation at 28-30 °C is reported to
        take from about two and a half to five months, so do not discard slow eggs. Rear hatchlings away from
        adults.
      health: >-
        Most are imported and carry worms or protozoa, so have droppings tested and watch for hollow flanks
        and prominent hips. Without a really hot basking area they stay buried and starve. They bolt into
        glass when startled, so screen the sides and set rocks on the floor of the enclosure where they cannot
        be undermined. See a vet for snout wounds, tremors, stuck shed on toes or weight loss.
