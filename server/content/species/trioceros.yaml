genus: Trioceros
family: Chamaeleonidae
species:
  - id: trioceros-jacksonii
    scientificName: Trioceros jacksonii
    commonName: Jackson's Chameleon
    aliases: [Three-horned Chameleon, Chamaeleo jacksonii]
    keepingRank: 16
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/jacksonii
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 28
    lifespanYears: [5, 9]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [12, 17]
      baskingMax: 29
    humidity:
      percent: [60, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -0.4
      lon: 37.5
      label: Mount Kenya foothills, Kenya
    cautions:
      - Needs cool nights and can die if kept above 29 °C.
    text:
      diet: >-
        Offer small crickets, flies, roaches, silkworms and occasional captive-bred snails. Feed juveniles
        daily and adults four or five items every other day. This mountain species is sensitive to excess
        vitamins, so feed the insects well on greens, dust lightly with plain calcium, and use a multivitamin
        with D3 only once a month. It drinks slowly: give long mistings morning and evening and run a dripper
        over the leaves.
      breeding: >-
        Introduce a female of at least a year old to the male briefly, removing her if she darkens, rocks or
        gapes. After six to nine months she gives birth to 8-30 live young, dropped in membranes onto the
        foliage. Stored sperm can produce another litter without mating. Move the babies at once to small
        planted cages, mist them often and feed fruit flies and hatchling crickets daily.
      health: >-
        Warm nights and dehydration cause most losses, so ensure a nightly drop below 18 °C with high
        humidity. Pale colour with gaping means overheating: cool the cage at once. The glands at the corners
        of the mouth are prone to infection and swell with pus. Throat swelling suggests excess supplements or
        kidney trouble. See a reptile vet for either swelling, sunken eyes, a weak grip or daytime sleeping.
