genus: Pogona
family: Agamidae
text:
  diet: >-
    Offer chopped spring greens, dandelion, rocket and grated squash most days. Add crickets, locusts or
    roaches daily for juveniles and two or three times a week for adults, each no longer than the gap between
    the eyes. Dust insects with calcium and use a multivitamin weekly. Limit fruit and fatty larvae, never
    offer avocado or fireflies, and provide fresh water.
  breeding: >-
    Breed healthy adults from about two years old, after eight to ten winter weeks at 15-18 °C begun with an
    empty gut. Introduce the male only for mating. A month or so later the female digs a nest in damp sandy
    soil at least 20 cm deep, and may lay again from stored sperm. Incubate unturned at 28-30 °C.
  health: >-
    Weak UVB or too little calcium causes metabolic bone disease, with tremors and a soft jaw. Overfeeding
    leads to fatty liver, and cage mates bite off toes and tail tips, so house singly. Test droppings yearly
    for coccidia and pinworms. See a reptile vet for tremors, yellow skin crusts, swollen gums, weight loss or
    straining.
species:
  - id: pogona-barbata
    scientificName: Pogona barbata
    commonName: Eastern Bearded Dragon
    aliases: [Coastal Bearded Dragon, Common Bearded Dragon]
    keepingRank: 296
    taxonUrl: https://reptile-database.reptarium.cz/Pogona/barbata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 55
    lifespanYears: [10, 14]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [23, 30]
      night: [16, 21]
      baskingMax: 40
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 33 °C by day, 18 to 22 °C at night and a hot
        spot of up to 45 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [150, 60, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -31.25
      lon: 146.75
      label: Central New South Wales, Australia
      source: gard_1_1
    notes:
      breeding: Lays about 10-30 eggs, which hatch in 60-80 days.
  - id: pogona-henrylawsoni
    scientificName: Pogona henrylawsoni
    commonName: Rankin's Dragon
    aliases: [Lawson's Dragon, Black-soil Bearded Dragon, Pygmy Bearded Dragon, Pogona brevis]
    keepingRank: 109
    taxonUrl: https://reptile-database.reptarium.cz/Pogona/henrylawsoni
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 28
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [25, 32]
      night: [18, 22]
      baskingMax: 42
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5
      derived: Follows the RSPCA basking index for its relative Pogona vitticeps.
      derivedFrom: rspca_bearded_dragon
    range:
      lat: -20.75
      lon: 143.75
      label: Central Queensland, Australia
      source: gard_1_1
    text:
      diet: >-
        Offer finely chopped dandelion, rocket, spring greens and grated squash daily, making up at least half
        of an adult's food. Give small crickets, locusts or roaches every day to juveniles and three times a
        week to adults, none longer than the gap between the eyes. Dust insects with calcium and use a
        multivitamin weekly. Limit fruit and mealworms, never offer avocado or fireflies, and provide a
        shallow dish of water.
      breeding: >-
        Breed females from 18 months old, after a winter rest of about eight weeks at 16-20 °C with an empty
        gut. A month after mating she buries 8-20 eggs in damp sandy soil about 20 cm deep, and may lay
        several clutches. Incubate at 28-30 °C for 50-70 days. Choose unrelated parents, as captive stock is
        inbred, and do not cross them with bearded dragons. Rear hatchlings apart to prevent nipping.
      health: >-
        Metabolic bone disease is the main risk: tremors, a soft jaw or a kinked back mean that UVB or calcium
        is inadequate. Small females are quickly drained by repeated clutches and can become egg-bound. Have
        droppings tested yearly for coccidia and pinworms, and separate any animal that is kept from basking.
        See a reptile vet for tremors, head twisting, diarrhoea, yellow skin crusts, weight loss or straining.
  - id: pogona-minor
    scientificName: Pogona minor
    commonName: Western Bearded Dragon
    aliases: [Dwarf Bearded Dragon, Mitchell's Bearded Dragon]
    keepingRank: 593
    taxonUrl: https://reptile-database.reptarium.cz/Pogona/minor
    habitat: desert
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 36
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [25, 32]
      night: [18, 22]
      baskingMax: 42
    humidity:
      percent: [30, 40]
      derived: Taken from the RSPCA figure for Pogona vitticeps, which lives in a similar climate.
      derivedFrom: rspca_bearded_dragon
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 5
    range:
      lat: -24.75
      lon: 125.75
      label: Gibson Desert, Western Australia
      source: gard_1_1
    notes:
      diet: It eats more insects and fewer greens than the larger bearded dragons.
      breeding: Lays about 5-12 eggs, which hatch in 50-70 days.
  - id: pogona-vitticeps
    scientificName: Pogona vitticeps
    commonName: Bearded Dragon
    aliases: [Beardie, Central Bearded Dragon, Inland Bearded Dragon, Amphibolurus vitticeps]
    keepingRank: 1
    taxonUrl: https://reptile-database.reptarium.cz/Pogona/vitticeps
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 50
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 32]
      night: [18, 22]
      baskingMax: 42
      derived: >-
        Basking follows the RSPCA warm-end maximum; day and night air temperatures are estimated around it.
      derivedFrom: rspca_bearded_dragon
    humidity:
      percent: [30, 40]
      published: rspca_bearded_dragon
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
      published: rspca_bearded_dragon
    uvb:
      zone: 4
      indexMax: 5
      derived: >-
        The index is the top of the RSPCA's basking range of 3 to 5; the zone is that of a midday sun basker.
      derivedFrom: rspca_bearded_dragon
    range:
      lat: -27.25
      lon: 139.75
      label: North-eastern South Australia, Australia
      source: gard_1_1
    text:
      diet: >-
        Adults need about 80% plants: offer spring greens, rocket, dandelion, endive and grated squash most
        days, with five or six crickets, locusts or roaches twice a week. Juveniles need insects daily
        alongside greens. Prey should be no longer than the gap between the eyes. Dust insects with calcium
        and use a multivitamin weekly. Limit fruit, spinach and fatty larvae, and never offer avocado, rhubarb
        or fireflies. Provide fresh water.
      breeding: >-
        Breed females from two years old, after a winter rest of eight to ten weeks at about 16-20 °C with an
        empty gut. Introduce the male only for mating. Four to six weeks later she buries 15-30 eggs in damp
        sandy soil at least 25 cm deep, and may lay several more clutches. Incubate at 28-30 °C for 55-75
        days. Lone females also lay and need a digging site.
      health: >-
        Metabolic bone disease, seen as tremors, a soft jaw or swollen limbs, follows weak UVB or too little
        calcium; renew the lamp yearly. Overfeeding causes fatty liver and gout. Test droppings yearly for
        coccidia and pinworms. Spreading yellow crusts suggest a contagious fungal disease, and head twisting
        may be adenovirus. House singly. See a reptile vet promptly for these signs, a persistently black
        beard, sunken eyes or straining.
