genus: Cyrtodactylus
family: Gekkonidae
text:
  diet: >-
    Feed crickets, roaches and moths after dark, no longer than the gap between the eyes. Juveniles eat every
    day or two, and adults two or three times a week. Give the insects vegetables first, dust with calcium,
    and use a multivitamin every two weeks. Mist each evening, as bent-toed geckos drink from wet bark and
    leaves more readily than from a dish.
  breeding: >-
    Keep a single pair with several hides. Heavier misting after two slightly cooler, drier months triggers
    mating. Females hide hard-shelled eggs in soil or under bark every six to eight weeks and need a dish of
    calcium. Incubate unturned at 24-26 °C on a dry surface in humid air. Development is slow, so do not
    discard eggs early.
  health: >-
    These forest geckos have claws instead of adhesive pads and need rough bark or rock. They dehydrate and
    overheat easily, so keep them humid, ventilated and below 30 °C. Imports commonly carry mites and worms;
    have droppings tested. See a reptile vet for sunken eyes, a thin tail base, skin sores, tremors or
    retained eggs.
species:
  - id: cyrtodactylus-consobrinus
    scientificName: Cyrtodactylus consobrinus
    commonName: Peters's Bent-toed Gecko
    aliases: [Banded Forest Gecko]
    keepingRank: 771
    taxonUrl: https://reptile-database.reptarium.cz/Cyrtodactylus/consobrinus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 26
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    temperature:
      day: [24, 27]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 3.25
      lon: 114.25
      label: Sarawak, Malaysia
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which may take four months or longer.
  - id: cyrtodactylus-louisiadensis
    scientificName: Cyrtodactylus louisiadensis
    commonName: Ring-tailed Gecko
    aliases: [Giant Bent-toed Gecko]
    keepingRank: 602
    taxonUrl: https://reptile-database.reptarium.cz/Cyrtodactylus/louisiadensis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 27
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 155
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: 30
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [75, 45, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -11.5
      lon: 153.45
      label: Sudest Island, Papua New Guinea
    notes:
      diet: A strong predator that will eat smaller lizards.
      breeding: >-
        Lays two eggs, which take about five months. Animals traded under this name may belong to related
        species.
  - id: cyrtodactylus-peguensis
    scientificName: Cyrtodactylus peguensis
    commonName: Thai Bow-fingered Gecko
    aliases: [Pegu Bent-toed Gecko]
    keepingRank: 720
    taxonUrl: https://reptile-database.reptarium.cz/Cyrtodactylus/peguensis
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 14
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 80
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [60, 40, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 20.25
      lon: 95.25
      label: Central Myanmar
      source: gard_1_1
    notes:
      breeding: Lays two eggs in leaf litter, which hatch in about 70-100 days.
  - id: cyrtodactylus-pulchellus
    scientificName: Cyrtodactylus pulchellus
    commonName: Malayan Banded Gecko
    aliases: [Malayan Forest Gecko, Banded Bent-toed Gecko]
    keepingRank: 640
    taxonUrl: https://reptile-database.reptarium.cz/Cyrtodactylus/pulchellus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 24
    lifespanYears: [6, 10]
    reproductiveMode: eggs
    incubationDays: 155
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 45, 75]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 5.42
      lon: 100.27
      label: Penang, Malaysia
    notes:
      breeding: Lays two eggs, which take about five months.
