genus: Kaloula
family: Microhylidae
species:
  - id: kaloula-baleata
    scientificName: Kaloula baleata
    commonName: Flower Pot Toad
    aliases: [Brown Bullfrog, Javanese Bullfrog, Smooth-fingered Narrow-mouthed Frog]
    keepingRank: 744
    taxonUrl: https://amphibiaweb.org/species/2151
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 6
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 40, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -7.3
      lon: 110
      label: Central Java, Indonesia
    cautions:
      - "When alarmed it inflates and oozes a sticky irritant: wash your hands after contact."
    notes:
      breeding: Heavy rain triggers several hundred or more floating eggs.
      health: It climbs to tree holes as well as digging, so add upright cork tubes.
  - id: kaloula-pulchra
    scientificName: Kaloula pulchra
    commonName: Chubby Frog
    aliases: [Asian Painted Frog, Banded Bullfrog, Asian Painted Bullfrog]
    keepingRank: 53
    taxonUrl: https://amphibiaweb.org/species/2157
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 7
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 1
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 40, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 17.75
      lon: 102.25
      label: North-eastern Thailand
      source: iucn_amphibians_2017
    cautions:
      - "When alarmed it inflates and oozes a sticky irritant: wash your hands after contact."
    text:
      diet: >-
        Wild chubby frogs eat ants and termites, and the mouth is small, so choose crickets and roach nymphs
        of about 1 cm, woodlice and small earthworms. Feed adults eight to ten small items two or three
        evenings a week, and juveniles daily. Dust with calcium at most meals and a multivitamin with vitamin
        A weekly. A round shape is normal, but they become obese easily, so keep waxworms and mealworms rare.
      breeding: >-
        Give two drier months at about 22 °C, then feed well and move the group to a rain chamber with 5–10 cm
        of water at 27 °C. Dark-throated males float and give a very loud, cow-like call. Females lay a
        surface film of 1,000–4,000 eggs, which hatch in about a day. Tadpoles filter powdered fish food and
        spirulina and can transform in two to three weeks. Start the tiny froglets on springtails and fruit
        flies.
      health: >-
        Nearly all are wild-caught, so quarantine them and have droppings checked for worms. Provide 10 cm of
        damp soil without sharp bark or gravel, and a secure lid, as they climb surprisingly well. Long spells
        underground often mean that the tank is too cool or dry. Defensive puffing soon passes, whereas soft,
        lasting swelling suggests kidney disease or infection. See an exotics vet for that, or for sores, red
        belly skin or weight loss.
