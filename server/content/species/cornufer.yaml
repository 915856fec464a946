genus: Cornufer
family: Ceratobatrachidae
species:
  - id: cornufer-guentheri
    scientificName: Cornufer guentheri
    commonName: Solomon Island Leaf Frog
    aliases: [Solomon Island Eyelash Frog, Gunther's Triangle Frog, Ceratobatrachus guentheri]
    keepingRank: 333
    taxonUrl: https://amphibiaweb.org/species/4678
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 7.5
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 40
    temperature:
      day: [24, 27]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -8.25
      lon: 157.25
      label: New Georgia, Solomon Islands
      source: iucn_amphibians_2017
    text:
      diet: >-
        This ambush hunter takes crickets, roaches, woodlice and earthworms from the leaf litter at night.
        Feed adults four or five items two or three times a week. Hatchlings need springtails and fruit flies
        daily. Dust with calcium at most meals and a multivitamin with vitamin A weekly. Adults eat smaller
        frogs, including their young.
      breeding: >-
        Heavier misting starts the males' loud, barking call. The female buries 10–30 pea-sized eggs in a
        shallow hollow in damp soil. There is no tadpole stage: tiny froglets hatch after about six weeks.
        Move the eggs to a ventilated tub of moist soil or moss at 24–25 °C, and rear the young away from
        adults.
      health: >-
        It needs steady warmth and damp, drained soil under deep leaves, with only shallow water. Froglets dry
        out within hours and are prone to calcium deficiency. Have imports tested for worms. See an exotics
        vet for a damaged snout, cloudy eyes, red belly skin, twitching or weight loss.
