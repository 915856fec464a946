genus: Teratoscincus
family: Sphaerodactylidae
species:
  - id: teratoscincus-roborowskii
    scientificName: Teratoscincus roborowskii
    commonName: Turpan Wonder Gecko
    aliases: [Roborowski's Frog-eyed Gecko, Tibetan Frog-eyed Gecko]
    keepingRank: 630
    taxonUrl: https://reptile-database.reptarium.cz/Teratoscincus/roborowskii
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 15
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [24, 29]
      night: [17, 21]
      baskingMax: 34
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [75, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 42.25
      lon: 88.75
      label: Turpan Basin, Xinjiang, China
      source: gard_1_1
    text:
      diet: >-
        Feed crickets, roaches, mealworms and their beetles after dark, no longer than the gap between the
        eyes. Juveniles eat daily and adults two or three times a week. Dust with calcium and use a
        multivitamin every two weeks. Wild animals also eat caper fruit, so a little soft fruit may be taken.
        Provide a shallow water dish.
      breeding: >-
        A cold winter is needed: after the gut has emptied, keep healthy adults at about 8-12 °C for two to
        three months. Pair them in spring and separate them if they fight. The female buries one or two
        brittle eggs in dry sand, two or three times a season. Incubate them dry at 28-30 °C.
      health: >-
        The large scales tear away when the gecko is gripped, so move it in a tub. It loses water through the
        skin and needs deep sand that is slightly damp below, but humid air causes skin and respiratory
        infections. See a reptile vet for wounds, wheezing, a soft jaw or weight loss.
  - id: teratoscincus-scincus
    scientificName: Teratoscincus scincus
    commonName: Frog-eyed Gecko
    aliases: [Wonder Gecko, Common Wonder Gecko]
    keepingRank: 132
    taxonUrl: https://reptile-database.reptarium.cz/Teratoscincus/scincus
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 16
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [25, 30]
      night: [17, 21]
      baskingMax: 35
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [75, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 42.25
      lon: 64.25
      label: Kyzylkum Desert, Uzbekistan
      source: gard_1_1
    cautions:
      - Its skin tears when it is gripped; move it in a container.
    text:
      diet: >-
        Beetles form much of the wild diet, so offer mealworm beetles along with crickets, roaches and a few
        larvae. Feed after dark, daily for juveniles and two or three times a week for adults, with prey no
        longer than the gap between the eyes. Dust with calcium and use a multivitamin every two weeks. Keep a
        shallow water dish and, for females, a dish of crushed cuttlebone.
      breeding: >-
        Rest healthy adults for eight to twelve weeks at 10-15 °C, once their guts are empty. Pair them in
        spring, and never house two males together. The female buries two thin, brittle eggs in dry sand up to
        four times a season. Lift them with a spoon and incubate on dry sand at 28-30 °C for about 60-90 days;
        wet incubation material kills them. Rear the young singly.
      health: >-
        Provide 15-20 cm of sand, dry on top and slightly damp at the bottom, since this gecko loses water
        through its delicate skin yet develops skin and lung infections in humid air. Rest rocks on the
        enclosure floor so that they cannot crush a burrow. Imports need a faecal test. See a reptile vet for
        torn skin, wheezing, a soft jaw, swollen eyes or a thinning tail.
