genus: Trichobatrachus
family: Arthroleptidae
species:
  - id: trichobatrachus-robustus
    scientificName: Trichobatrachus robustus
    commonName: Hairy Frog
    aliases: [Wolverine Frog, Horror Frog, Astylosternus robustus]
    keepingRank: 423
    taxonUrl: https://amphibiaweb.org/species/1506
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 11
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    temperature:
      day: [21, 25]
      night: [19, 22]
      baskingMax: null
      water: [20, 23]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [100, 50, 50]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 0.25
      lon: 10.25
      label: Estuaire, Gabon
      source: iucn_amphibians_2017
    cautions:
      - When held it pushes sharp bone claws through its toes and kicks, causing deep scratches.
    text:
      diet: >-
        Feed earthworms, roaches, crickets and captive-bred snails on the land area after dark. Adults take
        three or four large items two or three times a week, and juveniles smaller ones every other day. Dust
        with calcium at most meals and a multivitamin with vitamin A weekly. It will eat smaller frogs.
      breeding: >-
        There is no established method in captivity. Wild frogs enter fast streams in the rains and fix a few
        hundred eggs to submerged rocks. The male stays with them, breathing through hair-like skin growths on
        his flanks. Tadpoles have sucker mouths, eat animal matter as well as algae, and need cool, fast,
        well-oxygenated water.
      health: >-
        All are wild-caught and travel badly, so arrange tests for worms and chytrid fungus on arrival.
        Provide a filtered stream, dark hides and covered sides, and keep it below 27 °C. Move it in a tub, as
        using its claws wounds its toes. A raw snout, swollen toes, red skin or weight loss needs an exotics
        vet.
