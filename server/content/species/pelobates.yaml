genus: Pelobates
family: Pelobatidae
species:
  - id: pelobates-fuscus
    scientificName: Pelobates fuscus
    commonName: Common Spadefoot
    aliases: [Garlic Toad]
    keepingRank: 596
    taxonUrl: https://amphibiaweb.org/species/5270
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 6
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 8
    temperature:
      day: [18, 23]
      night: [13, 18]
      baskingMax: null
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [60, 40, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 51.75
      lon: 34.25
      label: Sumy region, Ukraine
      source: iucn_amphibians_2017
    cautions:
      - >-
        Strictly protected in the EU: keep proof of captive breeding. Its garlic-scented secretion irritates
        the eyes.
    text:
      diet: >-
        It comes up to feed only after dark. Offer crickets, small beetles, woodlice and earthworms two or
        three nights a week, after a light misting. Dust with calcium at most meals and a multivitamin with
        vitamin A weekly. Use a sunken dish so that you can see what has been eaten.
      breeding: >-
        Winter adults in deep soil at 4–6 °C for three to four months, then move them to planted water about
        30 cm deep, where males call from below the surface. Females wind a thick cord of 1,000–3,000 eggs
        around stems. The tadpoles eat greens and fish flake, exceed 10 cm and transform in three to four
        months.
      health: >-
        Provide at least 20 cm of loose, sandy soil, damp below and dry on top; wet, compacted ground causes
        skin infection. Keep it below 26 °C. Weigh it monthly, since illness is hidden underground. See an
        exotics vet for weight loss, sores on the digging feet, swelling or staying on the surface by day.
