genus: Hyalinobatrachium
family: Centrolenidae
species:
  - id: hyalinobatrachium-fleischmanni
    scientificName: Hyalinobatrachium fleischmanni
    commonName: Fleischmann's Glass Frog
    aliases: [Northern Glass Frog, Centrolenella fleischmanni]
    keepingRank: 845
    taxonUrl: https://amphibiaweb.org/species/1813
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 2.5
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 14
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 14.25
      lon: -86.25
      label: Olancho, Honduras
      source: iucn_amphibians_2017
    text:
      diet: >-
        Feed fruit flies and crickets up to 6 mm just after lights out, three or four times a week, releasing
        them onto the leaves where the frogs hunt. Froglets need small fruit flies daily. Dust each meal with
        calcium and vitamins including D3, and give preformed vitamin A about twice a month.
      breeding: >-
        Frequent evening misting over running water, after a drier spell, starts the males calling. Females
        lay 18–30 eggs beneath a broad leaf above the water, and the male keeps them moist. Tadpoles drop in
        after about two weeks and hide in leaf debris. Rear them in clean, aerated water at 22 °C on
        spirulina; they take four months or more.
      health: >-
        Its thin skin dries and tears easily, so never handle it. Mist with low-mineral water, keep air moving
        and stay below 27 °C. Provide broad, smooth leaves to sleep under. Test newcomers for chytrid fungus.
        See an exotics vet quickly for fluid under the skin, cloudy patches, twitching or a frog resting on
        the floor.
