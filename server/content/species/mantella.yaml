genus: Mantella
family: Mantellidae
text:
  diet: >-
    Feed fruit flies, pinhead crickets, aphids and springtails by day, four or five times a week, and less
    during the cool season. Dust each meal with calcium and vitamins including D3, and give preformed vitamin
    A about twice a month. Froglets are under 1 cm long and need springtails daily.
  breeding: >-
    Give two to three months about 4 °C cooler, with lighter misting and a water dish, then mist and feed
    heavily. Keeping several males encourages calling. White eggs are hidden in damp moss or crevices near
    water. Once the tadpoles wriggle, rinse them into shallow water at 20–23 °C and feed spirulina and fish
    flake. They transform in two to three months.
  health: >-
    Overheating brings muscle spasms and rapid death, so plan summer cooling before you buy. Provide drained
    soil, leaf litter and only shallow water, as they swim poorly. Males wrestle, so watch for thin, hiding
    frogs. Imports need tests for worms and chytrid fungus. See an exotics vet at once for spasms, bloating,
    sores or weight loss.
species:
  - id: mantella-aurantiaca
    scientificName: Mantella aurantiaca
    commonName: Golden Mantella
    aliases: [Golden Frog]
    keepingRank: 175
    taxonUrl: https://amphibiaweb.org/species/4559
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.3
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 10
    citesAppendix: II
    temperature:
      day: [19, 23]
      night: [16, 19]
      baskingMax: null
    humidity:
      percent: [75, 90]
      derived: A range around the 80% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [45, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -19.25
      lon: 48.25
      label: Moramanga, Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    notes:
      breeding: Clutches usually hold 20–100 eggs.
      health: Keep it below 25 °C.
  - id: mantella-baroni
    scientificName: Mantella baroni
    commonName: Baron's Painted Mantella
    aliases: [Baron's Mantella, Variegated Golden Frog]
    keepingRank: 412
    taxonUrl: https://amphibiaweb.org/species/4560
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.7
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 8
    citesAppendix: II
    temperature:
      day: [19, 23]
      night: [16, 19]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -20.75
      lon: 47.75
      label: Eastern Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    notes:
      breeding: Lays up to about 100 eggs beside running water; harder to breed than the golden mantella.
      health: Keep it below 25 °C.
  - id: mantella-betsileo
    scientificName: Mantella betsileo
    commonName: Bronze Mantella
    aliases: [Brown Mantella]
    keepingRank: 232
    taxonUrl: https://amphibiaweb.org/species/4561
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.3
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 6
    citesAppendix: II
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: null
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -17.75
      lon: 45.25
      label: Melaky, Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    notes:
      breeding: Clutches hold about 35–80 eggs.
      health: More tolerant of warmth than most, but keep it below 29 °C.
  - id: mantella-cowanii
    scientificName: Mantella cowanii
    commonName: Harlequin Mantella
    aliases: [Cowan's Mantella, Mantella cowani]
    keepingRank: 582
    taxonUrl: https://amphibiaweb.org/species/4563
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.7
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 12
    citesAppendix: II
    temperature:
      day: [17, 21]
      night: [12, 16]
      baskingMax: null
    humidity:
      percent: [70, 90]
      derived: A range around the 80% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [60, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -20.75
      lon: 46.75
      label: Central highlands, Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
      - "Endangered, with wild exports halted: check the legal origin of any offered for sale."
    notes:
      breeding: Very rarely bred; clutches hold about 40 eggs. Rear tadpoles at 18–20 °C.
      health: "A high-altitude frog: keep it below 23 °C."
  - id: mantella-crocea
    scientificName: Mantella crocea
    commonName: Yellow Mantella
    aliases: [Eastern Golden Frog]
    keepingRank: 734
    taxonUrl: https://amphibiaweb.org/species/4564
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 8
    citesAppendix: II
    temperature:
      day: [19, 23]
      night: [16, 19]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [45, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -18.25
      lon: 48.75
      label: Eastern Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    notes:
      breeding: Clutches hold about 30–70 eggs.
      health: Keep it below 25 °C.
  - id: mantella-expectata
    scientificName: Mantella expectata
    commonName: Blue-legged Mantella
    keepingRank: 647
    taxonUrl: https://amphibiaweb.org/species/4565
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.4
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 5
    citesAppendix: II
    temperature:
      day: [22, 27]
      night: [17, 21]
      baskingMax: null
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -22.75
      lon: 45.25
      label: Isalo Massif, Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    notes:
      breeding: It needs a pronounced dry season before laying about 35–80 eggs under stones.
      health: Provide damp rock crevices and keep it below 29 °C.
  - id: mantella-laevigata
    scientificName: Mantella laevigata
    commonName: Climbing Mantella
    aliases: [Arboreal Mantella, Folohy Golden Frog]
    keepingRank: 548
    taxonUrl: https://amphibiaweb.org/species/4567
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 2.6
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 10
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -15.75
      lon: 49.25
      label: North-eastern Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    text:
      breeding: >-
        Unlike other mantellas it breeds in water-filled bamboo and tree holes. Provide several upright tubes
        or film canisters, and mist heavily after a drier month. The female lays a single egg just above the
        waterline and may return to feed the tadpole unfertilised eggs. Tadpoles are cannibals, but can be
        reared singly on fish food in about two to three months.
    notes:
      health: Keep it below 28 °C.
  - id: mantella-madagascariensis
    scientificName: Mantella madagascariensis
    commonName: Painted Mantella
    aliases: [Malagasy Painted Mantella, Madagascan Mantella]
    keepingRank: 196
    taxonUrl: https://amphibiaweb.org/species/5529
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.4
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 8
    citesAppendix: II
    temperature:
      day: [19, 23]
      night: [16, 19]
      baskingMax: null
    humidity:
      percent: [75, 90]
      derived: A range around the 80% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [45, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -20.25
      lon: 48.25
      label: Eastern Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    notes:
      breeding: >-
        Clutches hold roughly 30–80 eggs. It is easily confused with Baron's mantella, so check before pairing.
      health: Keep it below 25 °C.
  - id: mantella-nigricans
    scientificName: Mantella nigricans
    commonName: Guibe's Mantella
    aliases: [Green and Black Mantella]
    keepingRank: 352
    taxonUrl: https://amphibiaweb.org/species/6023
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.7
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 8
    citesAppendix: II
    temperature:
      day: [20, 24]
      night: [17, 20]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [45, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -15.25
      lon: 49.75
      label: North-eastern Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    notes:
      breeding: Clutches of roughly 20–60 eggs are hidden beside trickling water.
      health: Keep it below 26 °C.
  - id: mantella-pulchra
    scientificName: Mantella pulchra
    commonName: Beautiful Mantella
    aliases: [Splendid Mantella, Parker's Mantella]
    keepingRank: 303
    taxonUrl: https://amphibiaweb.org/species/4568
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.3
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 8
    citesAppendix: II
    temperature:
      day: [19, 23]
      night: [16, 19]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [45, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: -17.75
      lon: 48.75
      label: Eastern Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    notes:
      breeding: Clutches hold about 35–60 eggs.
      health: "A shy swamp-forest frog: provide deep shade and keep it below 25 °C."
  - id: mantella-viridis
    scientificName: Mantella viridis
    commonName: Green Mantella
    aliases: [Green Golden Frog]
    keepingRank: 374
    taxonUrl: https://amphibiaweb.org/species/4569
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.8
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 5
    citesAppendix: II
    temperature:
      day: [22, 27]
      night: [19, 22]
      baskingMax: null
    humidity:
      percent: [65, 85]
      derived: A range around the 80% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [60, 45, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -12.75
      lon: 49.25
      label: Diana Region, Madagascar
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not. Move them in a cup, not by hand.
    notes:
      diet: It takes slightly larger crickets than other mantellas and fattens easily.
      breeding: Clutches range from about 30 to over 100 eggs.
      health: Keep it below 29 °C.
