genus: Malayopython
family: Pythonidae
species:
  - id: malayopython-reticulatus
    scientificName: Malayopython reticulatus
    commonName: Reticulated Python
    aliases: [Retic, Python reticulatus, Broghammerus reticulatus, Super Dwarf Retic]
    keepingRank: 14
    taxonUrl: https://reptile-database.reptarium.cz/Malayopython/reticulatus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 480
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [24, 26]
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
      sizeCm: [480, 200, 200]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
      derived: Listed in Ferguson zone 1; the index is chosen within that zone
      derivedFrom: animal_scene_2022
    range:
      lat: 14.25
      lon: 101.75
      label: Prachinburi, Thailand
      source: gard_1_1
    cautions:
      - >-
        A giant constrictor that can kill a person: lock the enclosure, keep children and pets away, and never
        handle or feed it alone.
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
      - "Some countries and states ban it or require a licence: check before buying."
    text:
      diet: >-
        Hatchlings take thawed adult mice or weaned rats weekly. Juveniles eat rats or quail every 10 to 14
        days, and mainland adults a rabbit or chicken of about 5% of body weight every 3 to 4 weeks. Dwarf
        island forms stay on rats and quail. No supplements are needed. Keep the snake lean rather than
        forcing growth. Most accidents are feeding mistakes, so use long tongs and touch it with a hook before
        any handling.
      breeding: >-
        Arrange homes before breeding. Females mature at about four years. Shorten the day and lower nights to
        about 23 °C for two months, then pair under supervision. Never put males together or handle a male
        while smelling of another, as they inflict deep wounds. Mainland females lay 20 to 80 eggs and dwarf
        forms 10 to 30. They hatch in 80 to 90 days at 31 to 32 °C.
      health: >-
        Cramped, hot or bare housing makes this active snake push at the walls until its face swells and the
        mouth becomes infected. Correct the housing and see a vet for any swelling or pus. Wheezing and mucus
        also need prompt care. Obesity shortens life and contributes to egg binding. Provide strong shelves, a
        soaking tub and guarded heaters, and watch for mites, belly blisters and retained skin on the tail.
  - id: malayopython-timoriensis
    scientificName: Malayopython timoriensis
    commonName: Timor Python
    aliases: [Lesser Sundas Python, Python timoriensis]
    keepingRank: 592
    taxonUrl: https://reptile-database.reptarium.cz/Malayopython/timoriensis
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 210
    lifespanYears: [18, 25]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 34
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [210, 90, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -8.75
      lon: 121.25
      label: Flores, Indonesia
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    notes:
      breeding: Rarely bred; lays 4 to 8 large eggs and needs privacy.
      health: Very nervous, spraying musk and urine when held. Plenty of cover prevents snout injuries.
