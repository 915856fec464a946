genus: Eryx
family: Boidae
text:
  diet: >-
    Offer small thawed mice on tongs at dusk, just above the place where the snake lies buried. Newborns take
    a pinky weekly, adult females a mouse every 2 to 3 weeks, and the smaller males a hopper about as often.
    Whole prey needs no supplement. Dry the prey so that sand does not stick to it. Males often fast in the
    breeding season.
  breeding: >-
    Pair females of at least three years in spring, after eight weeks without food at about 20 to 22 °C. Empty
    the gut with a two-week fast in the warm first. Most sand boas bear live young after four to five months,
    during which the female needs constant access to a warm patch of ground. Rear the young singly.
  health: >-
    Damp substrate causes scale rot and respiratory infection, so keep a deep, dry sand and soil mix with one
    humid hide. Rest heavy furnishings on the enclosure floor so that they cannot crush a burrowing snake.
    Weigh monthly, because obesity and weight loss both go unseen. Wheezing, regurgitation or swollen gums
    need a vet.
species:
  - id: eryx-colubrinus
    scientificName: Eryx colubrinus
    commonName: Kenyan Sand Boa
    aliases: [East African Sand Boa, Egyptian Sand Boa, KSB, Gongylophis colubrinus]
    keepingRank: 99
    taxonUrl: https://reptile-database.reptarium.cz/Eryx/colubrinus
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 65
    lifespanYears: [15, 25]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 35
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 5.25
      lon: 35.25
      label: North-western Kenya
      source: gard_1_1
    text:
      diet: >-
        Newborns take a thawed pinky mouse every 7 days. Adult females eat one adult mouse every 2 to 3 weeks,
        while the much smaller males need only a fuzzy or hopper. Wiggle the prey on tongs at dusk near the
        buried snake's head, and dry it first so that sand does not cling. No supplement is needed. Males
        commonly fast for weeks in the breeding season; this is harmless if their weight holds.
      breeding: >-
        Females should be three years old and at least 300 g; males can breed at about 70 g. A rest of six to
        eight weeks at 21 to 24 °C without food helps, though many breed without it. Pair in spring. The
        pregnant female lies at the warm end and bears 8 to 20 live young after four to five months. Separate
        them and offer food after the first shed, about ten days later.
      health: >-
        Wet bedding quickly causes belly sores and lung infection, yet a small damp hide is needed for clean
        sheds. Provide about 10 cm of dry, dust-free substrate, and stand rocks on the floor so that they
        cannot collapse on the snake. Females become obese easily, which makes birth difficult. See a vet for
        wheezing, regurgitation, a firm swelling above the vent, or straining without producing young.
  - id: eryx-conicus
    scientificName: Eryx conicus
    commonName: Rough-scaled Sand Boa
    aliases: [Rough-tailed Sand Boa, Gongylophis conicus]
    keepingRank: 387
    taxonUrl: https://reptile-database.reptarium.cz/Eryx/conicus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 70
    lifespanYears: [15, 25]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 35
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 23.25
      lon: 78.75
      label: Madhya Pradesh, India
      source: gard_1_1
    notes:
      breeding: Bears 6 to 15 young. Females grow to nearly twice the length of males.
  - id: eryx-johnii
    scientificName: Eryx johnii
    commonName: Indian Sand Boa
    aliases: [Red Sand Boa, Brown Sand Boa]
    keepingRank: 603
    taxonUrl: https://reptile-database.reptarium.cz/Eryx/johnii
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 90
    lifespanYears: [20, 25]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 31]
      night: [21, 24]
      baskingMax: 35
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [100, 50, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 23.75
      lon: 76.75
      label: Western Madhya Pradesh, India
      source: gard_1_1
    cautions:
      - "Heavily poached in India: buy only documented captive-bred animals."
    notes:
      breeding: Bears 4 to 10 large young that can take fuzzy mice at once.
  - id: eryx-muelleri
    scientificName: Eryx muelleri
    commonName: Saharan Sand Boa
    aliases: [Müller's Sand Boa, West African Sand Boa, Gongylophis muelleri]
    keepingRank: 675
    taxonUrl: https://reptile-database.reptarium.cz/Eryx/muelleri
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: burrowing
    adultLengthCm: 60
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 16
    citesAppendix: II
    temperature:
      day: [26, 32]
      night: [22, 25]
      baskingMax: 36
    humidity:
      percent: [30, 50]
    enclosure:
      sizeCm: [75, 45, 45]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 16.25
      lon: 3.75
      label: Eastern Mali
      source: gard_1_1
    notes:
      breeding: >-
        This species is an exception: it lays about 4 to 10 thin-shelled eggs with well-developed embryos,
        which hatch in only two to three weeks at 30 to 31 °C.
      health: Usually imported, so have faeces tested for parasites.
