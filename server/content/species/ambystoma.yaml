genus: Ambystoma
family: Ambystomatidae
text:
  diet: >-
    Earthworms are the best staple, varied with woodlice, crickets and small roaches offered from blunt tongs
    in the evening. Feed adults two or three times a week and juveniles every other day. Dust insects with
    calcium and add a multivitamin once a fortnight. Waxworms are a rare treat and mice are unnecessary. Cut
    back when the body grows much wider than the head.
  breeding: >-
    Indoor breeding is difficult, and most successes come from outdoor pens with natural seasons. Adults need
    a real change of season, including two to three months at 4–8 °C. Males deposit sperm packets, which the
    female picks up. Rear larvae in clean water at 15–18 °C on brine shrimp, daphnia and then chopped worms,
    sorted by size, and give them land as the gills shrink.
  health: >-
    Provide at least 10 cm of damp, fertiliser-free soil for burrowing and avoid loose moss or gravel that can
    be swallowed. Long spells above 24 °C bring refusal of food and skin infection. Handle only with wet
    gloves, and have wild-caught animals tested for worms, chytrid fungus and ranavirus. See an exotics vet
    for ulcers, bloating, cloudy eyes or weight loss.
species:
  - id: ambystoma-maculatum
    scientificName: Ambystoma maculatum
    commonName: Spotted Salamander
    aliases: [Yellow-spotted Salamander]
    keepingRank: 410
    taxonUrl: https://amphibiaweb.org/species/3841
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 19
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 40
    temperature:
      day: [15, 20]
      night: [12, 17]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [75, 40, 35]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 41.25
      lon: -81.25
      label: Ohio, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin, especially on the tail, gives off a sticky irritant: wash your hands after contact.
    notes:
      breeding: >-
        Cold early-spring rain draws adults to pools, where females fix 100–300 eggs to twigs in firm jelly
        masses.
      health: It stays underground most of the time and does best below 22 °C, so weigh it monthly.
  - id: ambystoma-mavortium
    scientificName: Ambystoma mavortium
    commonName: Barred Tiger Salamander
    aliases: [Western Tiger Salamander, Waterdog, Ambystoma tigrinum mavortium]
    keepingRank: 870
    taxonUrl: https://amphibiaweb.org/species/5887
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 23
    lifespanYears: [12, 25]
    reproductiveMode: eggs
    incubationDays: 18
    temperature:
      day: [17, 22]
      night: [13, 18]
      baskingMax: null
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [90, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 41.75
      lon: -104.75
      label: Wyoming, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin, especially on the tail, gives off a sticky irritant: wash your hands after contact.
    notes:
      breeding: >-
        Females lay several hundred to a few thousand eggs, singly or in small clusters. Crowded larvae turn
        cannibal.
      health: Gilled larvae sold as waterdogs need a cool, cycled aquarium until they transform.
  - id: ambystoma-mexicanum
    scientificName: Ambystoma mexicanum
    commonName: Axolotl
    aliases: [Mexican Axolotl, Mexican Walking Fish, Ajolote]
    keepingRank: 90
    taxonUrl: https://amphibiaweb.org/species/3842
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 23
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 17
    citesAppendix: II
    temperature:
      day: [16, 20]
      night: [15, 18]
      baskingMax: null
      water: [15, 18]
    humidity:
      percent: [50, 80]
    enclosure:
      sizeCm: [90, 45, 40]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 19.28
      lon: -99.1
      label: Xochimilco, Mexico City, Mexico
    cautions:
      - >-
        Fully aquatic: it needs a cycled, filtered aquarium, and water temperature matters far more than room
        humidity.
      - Keeping is banned or needs a permit in some places, including California and New Jersey.
      - Water above 24 °C can kill, so plan summer cooling before you buy.
    text:
      diet: >-
        Earthworms are the best staple, with soft sinking axolotl pellets as a second food. Feed adults two or
        three times a week, as much as they take in about three minutes, and juveniles daily. The belly should
        be about as wide as the head. Bloodworm suits small young but will not sustain an adult. Worms and
        pellets need no supplements. Avoid feeder fish, which carry parasites, and remove leftovers straight
        away.
      breeding: >-
        Breed only unrelated adults over 18 months old; males have a swollen cloaca. Lengthening days and a
        cool water change usually start courtship. The female picks up sperm packets and sticks 100–1,000 eggs
        singly to plants. Move the eggs, which hatch in two to three weeks at 18 °C. Feed larvae live brine
        shrimp, then daphnia, and sort them by size as they bite off limbs. Rest the female for six months.
      health: >-
        Most illness comes from warm or dirty water. Keep ammonia and nitrite at zero, nitrate below 20 mg/l
        and pH at 7.2–8, with gentle flow and a weekly dechlorinated part change. Water above 22 °C causes
        stress, and above 24 °C can kill. Swallowed gravel blocks the gut, so use fine sand or a bare floor.
        Forward-curled gills are an early warning. See a vet for cottony growth, sores, bloating or persistent
        floating; many fish medicines are toxic.
  - id: ambystoma-opacum
    scientificName: Ambystoma opacum
    commonName: Marbled Salamander
    keepingRank: 375
    taxonUrl: https://amphibiaweb.org/species/3843
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 10
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    temperature:
      day: [16, 21]
      night: [13, 18]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 35, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 35.75
      lon: -85.25
      label: Tennessee, United States
      source: iucn_amphibians_2017
    cautions:
      - >-
        The skin, especially on the tail, gives off a sticky irritant: wash your hands after contact.
    notes:
      breeding: >-
        Unlike its relatives it breeds on land in autumn, before the cold. The female guards 50–150 eggs in a
        dry pool bed, and they hatch when flooded.
      health: Adults swim poorly, so keep the water dish shallow.
  - id: ambystoma-tigrinum
    scientificName: Ambystoma tigrinum
    commonName: Eastern Tiger Salamander
    aliases: [Tiger Salamander]
    keepingRank: 336
    taxonUrl: https://amphibiaweb.org/species/3850
    habitat: temperate_forest
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 22
    lifespanYears: [12, 25]
    reproductiveMode: eggs
    incubationDays: 24
    temperature:
      day: [17, 22]
      night: [13, 18]
      baskingMax: null
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [90, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 40
      lon: -89
      label: Illinois, United States
    cautions:
      - >-
        The skin, especially on the tail, gives off a sticky irritant: wash your hands after contact.
    notes:
      diet: It begs constantly and becomes obese easily; two or three large worms make a meal.
      breeding: Spawns in late winter in deep ponds, laying several hundred eggs in masses of 25–100.
