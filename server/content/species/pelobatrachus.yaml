genus: Pelobatrachus
family: Megophryidae
species:
  - id: pelobatrachus-nasuta
    scientificName: Pelobatrachus nasuta
    commonName: Malayan Horned Frog
    aliases: [Long-nosed Horned Frog, Malaysian Leaf Frog, Megophrys nasuta, Pelobatrachus nasutus]
    keepingRank: 134
    taxonUrl: https://amphibiaweb.org/species/6081
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 11
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 7
    temperature:
      day: [21, 25]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [90, 45, 45]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -0.25
      lon: 101.75
      label: Riau, Indonesia
      source: iucn_amphibians_2017
    text:
      diet: >-
        This ambush hunter waits in the leaf litter and feeds after dark. Offer roaches, crickets, earthworms
        and captive-bred snails, three or four items twice a week for adults and smaller prey every other day
        for young. Dust with calcium at most meals and a multivitamin with vitamin A weekly. Shy imports may
        ignore tongs, so release food nearby and count what is left. Avoid rodents, and remember that large
        females can swallow males.
      breeding: >-
        Provide a shallow, filtered stream with a cork tunnel arching just over the water. Heavy spraying
        after a drier spell starts the male's loud honk. The female sticks 500–2,000 eggs to the underside of
        the bark, and they hatch in about a week. The tadpoles feed at the surface with funnel-shaped mouths,
        so give finely powdered floating food, in clean water at 22–24 °C. They take three to seven months to
        transform.
      health: >-
        It lives beside cool forest streams and declines if kept above 26 °C. Provide shade, deep leaf litter
        and moist but drained soil. Most are wild-caught, with worms and damaged snouts or horns, so
        quarantine them and have droppings tested. Because it sits still even when well, weigh it monthly to
        catch illness early. Young are prone to calcium deficiency. See an exotics vet for weight loss, cloudy
        eyes, sores or red belly skin.
