genus: Leptobrachium
family: Megophryidae
species:
  - id: leptobrachium-hasseltii
    scientificName: Leptobrachium hasseltii
    commonName: Hasselt's Litter Frog
    aliases: [Java Spadefoot Toad, Hasselt's Toad]
    keepingRank: 658
    taxonUrl: https://amphibiaweb.org/species/2467
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 6
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [21, 25]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 45, 35]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -6.75
      lon: 106.95
      label: West Java, Indonesia
    text:
      diet: >-
        This slow walker takes crickets, small roaches, woodlice and earthworms from the leaf litter after
        dark. Feed adults three or four items two or three times a week and juveniles every other day. Dust
        with calcium at most meals and a multivitamin with vitamin A weekly, and remove uneaten crickets.
      breeding: >-
        Rarely bred. Try a drier month followed by heavy spraying beside a shallow pool with a slow current.
        Females lay several hundred eggs among stones in quiet water. The large tadpoles graze on the bottom,
        taking algae wafers and soaked leaves, and need many months in clean water at about 22 °C.
      health: >-
        Keep it below 27 °C, dimly lit and on damp, drained leaf litter. It swims weakly, so water needs
        sloping sides. Nearly all are wild-caught and should be tested for worms and chytrid fungus. See an
        exotics vet for weight loss, cloudy or injured eyes, sores or red belly skin.
