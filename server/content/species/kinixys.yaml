genus: Kinixys
family: Testudinidae
text:
  diet: >-
    Hingebacks are omnivores. Feed every other day, at dawn or dusk after spraying, with edible mushrooms,
    soft leaves, squash and some papaya or fig. Give earthworms, slugs, snails or woodlice twice a week. Dust
    with calcium three times a week and a multivitamin weekly. They drink and soak often, so keep a shallow
    pool clean.
  breeding: >-
    A drier period of two or three months followed by daily showers starts mating; never hibernate them. Males
    fight and should be kept apart. Females nest in damp soil or under leaf litter, so give a 15-20 cm layer.
    Incubate at 27-29 °C with high humidity, and allow four to five months or more.
  health: >-
    Wild-caught hingebacks often die from dehydration, kidney damage and heavy loads of worms or protozoa, so
    see a reptile vet on arrival and prefer captive-bred animals. Closed or puffy eyes suggest dry air or
    vitamin A shortage. Nasal bubbles, diarrhoea, shell sores or a tortoise that feels light also need prompt
    treatment.
species:
  - id: kinixys-belliana
    scientificName: Kinixys belliana
    commonName: Bell's Hingeback Tortoise
    aliases: [Bell's Hinge-back Tortoise]
    keepingRank: 302
    taxonUrl: https://reptile-database.reptarium.cz/Kinixys/belliana
    habitat: savanna
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 20
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 120
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 35
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 30 °C in summer and a hot spot of up to 45 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [180, 90, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 5.25
      lon: 29.75
      label: Western Equatoria, South Sudan
      source: gard_1_1
    cautions:
      - Import into the USA is banned because of the risk of heartwater ticks.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: Clutches of 2-5 eggs are laid about six weeks apart in the wet season.
  - id: kinixys-erosa
    scientificName: Kinixys erosa
    commonName: Serrated Hingeback Tortoise
    aliases: [Forest Hingeback Tortoise, Eroded Hingeback Tortoise]
    keepingRank: 258
    taxonUrl: https://reptile-database.reptarium.cz/Kinixys/erosa
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 28
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 135
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [21, 24]
      baskingMax: 29
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [240, 120, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 1.75
      lon: 13.75
      label: Sangha, Republic of the Congo
      source: gard_1_1
    cautions:
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: Females cover 2-4 eggs with leaves on the surface.
      health: It overheats easily and needs dim light and a large, shallow pool.
  - id: kinixys-homeana
    scientificName: Kinixys homeana
    commonName: Home's Hingeback Tortoise
    aliases: [Home's Hinge-back Tortoise]
    keepingRank: 197
    taxonUrl: https://reptile-database.reptarium.cz/Kinixys/homeana
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 20
    lifespanYears: [20, 40]
    reproductiveMode: eggs
    incubationDays: 135
    citesAppendix: I
    temperature:
      day: [23, 27]
      night: [21, 24]
      baskingMax: 29
    humidity:
      percent: [80, 95]
    enclosure:
      sizeCm: [180, 90, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 4.75
      lon: 10.25
      label: Western Cameroon
      source: gard_1_1
    cautions:
      - >-
        Listed in CITES Appendix I: buy only captive-bred animals with legal papers, and check whether you
        must register them.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: Females lay 2-4 eggs once or twice a year.
      health: It shuns bright light and becomes stressed when the whole enclosure exceeds 30 °C.
  - id: kinixys-spekii
    scientificName: Kinixys spekii
    commonName: Speke's Hingeback Tortoise
    aliases: [Savanna Hingeback Tortoise]
    keepingRank: 383
    taxonUrl: https://reptile-database.reptarium.cz/Kinixys/spekii
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 18
    lifespanYears: [25, 50]
    reproductiveMode: eggs
    incubationDays: 130
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 35
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [150, 80, 50]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 3.5
    range:
      lat: -12.25
      lon: 28.75
      label: Haut-Katanga, Democratic Republic of the Congo
      source: gard_1_1
    cautions:
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    notes:
      breeding: Females lay 2-4 eggs, which may need several weeks at 18-20 °C before they develop.
      health: >-
        This savanna species needs a drier surface than forest hingebacks and rests through a cool, dry season.
