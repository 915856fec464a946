genus: Liasis
family: Pythonidae
species:
  - id: liasis-fuscus
    scientificName: Liasis fuscus
    commonName: Water Python
    aliases: [Brown Water Python]
    keepingRank: 523
    taxonUrl: https://reptile-database.reptarium.cz/Liasis/fuscus
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 200
    lifespanYears: [20, 27]
    reproductiveMode: eggs
    incubationDays: 60
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 25]
      baskingMax: 34
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [200, 90, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -16.75
      lon: 136.75
      label: Gulf Country, Northern Territory, Australia
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    notes:
      breeding: Lays 8 to 18 eggs after a mild dry season.
      health: Provide a tub to swim in and a fully dry basking area to prevent skin blisters.
  - id: liasis-mackloti
    scientificName: Liasis mackloti
    commonName: Macklot's Python
    aliases: [Freckled Python, Savu Python]
    keepingRank: 92
    taxonUrl: https://reptile-database.reptarium.cz/Liasis/mackloti
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 210
    lifespanYears: [20, 28]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [23, 25]
      baskingMax: 34
      derived: >-
        For the subspecies savuensis, Austria's 2004 regulation gives 28 to 32 °C by day, 25 to 27 °C at night
        and a hot spot of up to 36 °C. Figures here that differ or are added are estimates of current
        practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [210, 90, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -8.75
      lon: 125.25
      label: Timor-Leste
      source: iucn_reptiles_v6_3
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    text:
      diet: >-
        Give hatchlings a thawed fuzzy or small mouse weekly, and adults a medium rat or quail every 2 to 3
        weeks. The much smaller Savu form needs only large mice or small rats. Whole prey needs no supplement.
        These pythons are greedy and lunge when the door opens, so feed with tongs and use a hook to signal
        handling. Provide a water tub large enough for the whole snake.
      breeding: >-
        Pair adults from three to four years old, keeping island forms separate. Imitate the dry season with
        two to three months of nights near 21 °C, daytime basking and little food, and introduce the male
        during the cooling. Females lay 8 to 20 eggs in damp moss, Savu pythons about 5 to 10. At 31 °C they
        hatch in roughly 60 to 70 days. The young are defensive but usually feed well.
      health: >-
        Long soaks in fouled water cause skin infections, so change it as soon as it is soiled and keep the
        resting places dry. Sudden constant soaking may indicate mites or overheating. Adults become obese on
        weekly meals. Imported snakes need quarantine and a faecal test for worms. See a vet for wheezing,
        mucus, blistered belly scales, or swollen gums after a strike at the glass.
  - id: liasis-olivaceus
    scientificName: Liasis olivaceus
    commonName: Olive Python
    keepingRank: 297
    taxonUrl: https://reptile-database.reptarium.cz/Liasis/olivaceus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 320
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [22, 25]
      baskingMax: 35
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [330, 120, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -17.75
      lon: 135.75
      label: Northern Territory, Australia
      source: gard_1_1
    cautions:
      - >-
        A giant constrictor that can kill a person: lock the enclosure, keep children and pets away, and never
        handle or feed it alone.
      - "Eats other snakes, including its own kind: always house it alone."
    notes:
      diet: Adults take large rats, quail or small rabbits every 3 to 4 weeks.
      breeding: Lays 10 to 25 eggs; females mature at about five years.
