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
