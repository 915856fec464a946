genus: Phrynomantis
family: Microhylidae
species:
  - id: phrynomantis-bifasciatus
    scientificName: Phrynomantis bifasciatus
    commonName: Red-banded Rubber Frog
    aliases: [Banded Rubber Frog, Fire Walking Frog, Phrynomerus bifasciatus]
    keepingRank: 55
    taxonUrl: https://amphibiaweb.org/species/2084
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 5.5
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 4
    temperature:
      day: [24, 28]
      night: [19, 23]
      baskingMax: null
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [60, 40, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -14.25
      lon: 28.75
      label: Central Province, Zambia
      source: iucn_amphibians_2017
    cautions:
      - >-
        Its skin toxin affects the heart, can make people ill through cuts and kills other frogs: wear gloves
        and never mix species.
    text:
      diet: >-
        This ant and termite specialist takes only small prey. Offer large fruit flies, crickets up to 6 mm,
        bean beetles and dwarf woodlice after dark, 15–25 items four times a week, and feed froglets daily.
        Dust with calcium at most meals and a multivitamin with vitamin A weekly. It walks up to its food
        rather than leaping, so a shallow feeding dish near the hide helps. Do not collect garden ants, which
        may carry pesticides.
      breeding: >-
        Seldom bred. Give two to three dry months at 18–22 °C with a damp retreat, then warm rain over planted
        water about 10 cm deep. Males give a long, musical trill. Females attach masses of 300–1,500 eggs to
        plants, and these hatch in about four days. The transparent tadpoles hang in mid-water and filter it,
        so they need suspended spirulina or green water. They transform in one to two months and then eat
        springtails.
      health: >-
        Starvation on oversized food is the commonest problem, so weigh new frogs weekly. It comes from
        savanna and gets skin infections in a constantly wet tank: keep the surface dry, with damp soil below
        and snug bark hides. Colours normally fade by day. Almost all are wild-caught and should be tested for
        worms. See an exotics vet for weight loss, sores or bloating, and seek medical advice if you feel
        unwell after touching one.
