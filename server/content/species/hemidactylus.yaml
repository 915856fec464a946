genus: Hemidactylus
family: Gekkonidae
species:
  - id: hemidactylus-brookii
    scientificName: Hemidactylus brookii
    commonName: Brooke's House Gecko
    aliases: [Brook's House Gecko, Spotted House Gecko]
    keepingRank: 295
    taxonUrl: https://reptile-database.reptarium.cz/Hemidactylus/brookii
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 12
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 33
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 22.75
      lon: 84.75
      label: Eastern India
      source: gard_1_1
    notes:
      breeding: Lays two eggs under bark or stones several times a year. Incubate at 27-29 °C.
  - id: hemidactylus-frenatus
    scientificName: Hemidactylus frenatus
    commonName: Common House Gecko
    aliases: [Asian House Gecko, Chichak]
    keepingRank: 94
    taxonUrl: https://reptile-database.reptarium.cz/Hemidactylus/frenatus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 12
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 19.25
      lon: 93.75
      label: Rakhine, Myanmar
      source: gard_1_1
    cautions: [Invasive in warm regions; prevent escapes.]
    text:
      diet: >-
        Offer small crickets, roach nymphs, flies and moths at dusk, no longer than the gap between the eyes.
        Hatchlings need fruit flies daily; adults take four or five insects three times a week. Give feeder
        insects vegetables first, dust them with calcium, and use a multivitamin every two weeks. Avoid
        insects caught indoors, which may carry insecticide. Mist each evening so that the geckos can drink
        from the walls.
      breeding: >-
        House geckos mature within a year and breed whenever they are warm and well fed. Keep one male with
        one or two females. Each lays two round, hard eggs in a crevice every three to four weeks, and can
        store sperm for months. Incubate unturned at 27-29 °C for 45-65 days. Adults eat hatchlings, so remove
        the eggs or cover them, and keep a calcium dish available.
      health: >-
        Most are wild-caught and carry red mites, worms or lung parasites, so quarantine them away from other
        reptiles and have droppings tested. Constant laying exhausts a female's calcium, producing a soft jaw
        and kinked tail. They escape through tiny gaps and drop the tail when grabbed, so catch them in a cup.
        See a reptile vet for tremors, open-mouthed breathing, infected bites or steady weight loss.
  - id: hemidactylus-imbricatus
    scientificName: Hemidactylus imbricatus
    commonName: Viper Gecko
    aliases: [Carrot-tail Viper Gecko, Teratolepis fasciata]
    keepingRank: 761
    taxonUrl: https://reptile-database.reptarium.cz/Hemidactylus/imbricatus
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 8
    lifespanYears: [7, 12]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [25, 30]
      night: [20, 23]
      baskingMax: 34
    humidity:
      percent: [35, 50]
    enclosure:
      sizeCm: [45, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 26.25
      lon: 66.25
      label: Southern Pakistan
      source: gard_1_1
    notes:
      diet: Needs crickets under 1 cm, and fruit flies for hatchlings.
      breeding: Buries two pea-sized eggs in dry sand every two to four weeks. Incubate at 28-29 °C.
      health: A ground dweller that needs one damp hide to shed cleanly.
  - id: hemidactylus-mabouia
    scientificName: Hemidactylus mabouia
    commonName: Tropical House Gecko
    aliases: [Wood Slave, Moreau's Tropical House Gecko]
    keepingRank: 683
    taxonUrl: https://reptile-database.reptarium.cz/Hemidactylus/mabouia
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 13
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -6.75
      lon: 26.25
      label: South-eastern Democratic Republic of the Congo
      source: gard_1_1
    cautions: [Invasive in warm regions; prevent escapes.]
    notes:
      breeding: Lays two eggs in crevices all year. Incubate at 26-28 °C.
  - id: hemidactylus-platyurus
    scientificName: Hemidactylus platyurus
    commonName: Flat-tailed House Gecko
    aliases: [Frilled House Gecko, Cosymbotus platyurus]
    keepingRank: 609
    taxonUrl: https://reptile-database.reptarium.cz/Hemidactylus/platyurus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 12
    lifespanYears: [4, 8]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 32
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 19.75
      lon: 97.25
      label: Eastern Myanmar
      source: gard_1_1
    notes:
      breeding: Lays two eggs in a crevice every month or so. Incubate at 26-28 °C.
  - id: hemidactylus-turcicus
    scientificName: Hemidactylus turcicus
    commonName: Mediterranean House Gecko
    aliases: [Turkish Gecko]
    keepingRank: 524
    taxonUrl: https://reptile-database.reptarium.cz/Hemidactylus/turcicus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 11
    lifespanYears: [5, 9]
    reproductiveMode: eggs
    incubationDays: 52
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 32
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 36.75
      lon: 27.75
      label: South-western Turkey
      source: gard_1_1
    notes:
      breeding: >-
        Lays two eggs, two or three times a summer, after a winter at about 12-16 °C. Incubate at 27-29 °C.
