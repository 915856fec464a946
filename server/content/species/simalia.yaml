genus: Simalia
family: Pythonidae
species:
  - id: simalia-amethistina
    scientificName: Simalia amethistina
    commonName: Scrub Python
    aliases: [Amethystine Python, Morelia amethistina]
    keepingRank: 112
    taxonUrl: https://reptile-database.reptarium.cz/Simalia/amethistina
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 350
    lifespanYears: [20, 25]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 33
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 30 °C and a hot spot of up to 35 °C. Figures
        here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [360, 150, 200]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -5.75
      lon: 140.75
      label: South Papua, Indonesia
      source: gard_1_1
    cautions:
      - >-
        A giant constrictor that can kill a person: lock the enclosure, keep children and pets away, and never
        handle or feed it alone.
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    text:
      diet: >-
        Hatchlings take thawed small mice weekly, most readily from a perch after dark. Adults eat large rats,
        quail, chickens or small rabbits every 2 to 4 weeks, and need no supplements. This is a naturally
        slender python, so keep meals modest and do not try to bulk it up. It can strike over a third of its
        length: use very long tongs and keep your face well away from the door.
      breeding: >-
        Imports may take years to settle enough to breed. Pair adults of about five years from the same
        locality during two to three months of nights near 21 °C, then increase misting. Never put males
        together, since they fight savagely. The female lays 10 to 20 eggs in a secluded nest box. Incubate at
        30 to 31 °C for about 80 to 90 days. Hatchlings may not shed for two months.
      health: >-
        Most are wild-caught and arrive with dehydration, ticks and worms, so quarantine them and arrange
        faecal tests. Soft lumps under the skin can be tapeworm larvae. Stressed snakes rub and strike until
        the snout and gums become infected; high hides and dense cover help prevent this. Dry air causes poor
        sheds. See a vet promptly for wheezing, thick saliva, facial swelling or continued weight loss.
  - id: simalia-boeleni
    scientificName: Simalia boeleni
    commonName: Boelen's Python
    aliases: [Black Python, Morelia boeleni]
    keepingRank: 433
    taxonUrl: https://reptile-database.reptarium.cz/Simalia/boeleni
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 250
    lifespanYears: [18, 25]
    reproductiveMode: eggs
    incubationDays: 75
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [15, 19]
      baskingMax: 32
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [270, 120, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -6.25
      lon: 146.25
      label: Morobe Province, Papua New Guinea
      source: gard_1_1
    cautions:
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    notes:
      breeding: >-
        Very rarely bred; lays 14 to 20 eggs. Highland animals need cool nights all year and daily basking,
        and the trigger for ovulation remains uncertain.
      health: >-
        Lowland warmth and stale air are harmful. Keep it lean, with cool moving air and a bright basking site.
  - id: simalia-clastolepis
    scientificName: Simalia clastolepis
    commonName: Moluccan Python
    aliases: [Southern Moluccan Python, Morelia clastolepis]
    keepingRank: 710
    taxonUrl: https://reptile-database.reptarium.cz/Simalia/clastolepis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 270
    lifespanYears: [18, 25]
    reproductiveMode: eggs
    incubationDays: 82
    citesAppendix: II
    temperature:
      day: [26, 29]
      night: [23, 25]
      baskingMax: 32
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [270, 120, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.221
      lon: 128.378
      label: Seram, Indonesia
      source: gard_1_1
    cautions:
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    notes:
      diet: Takes birds eagerly; keep it slender.
      breeding: Seldom bred; expect roughly 10 to 20 eggs, as in related scrub pythons.
