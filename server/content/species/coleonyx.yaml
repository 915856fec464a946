genus: Coleonyx
family: Eublepharidae
species:
  - id: coleonyx-brevis
    scientificName: Coleonyx brevis
    commonName: Texas Banded Gecko
    keepingRank: 502
    taxonUrl: https://reptile-database.reptarium.cz/Coleonyx/brevis
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 10
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 48
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 32
    humidity:
      percent: [30, 45]
    enclosure:
      sizeCm: [60, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 28.75
      lon: -102.25
      label: Coahuila, Mexico
      source: gard_1_1
    notes:
      diet: Needs small prey, such as crickets under 1 cm.
      breeding: >-
        Lays two eggs, two or three times a season, after a winter at about 13-16 °C. Incubate at 28 °C.
  - id: coleonyx-elegans
    scientificName: Coleonyx elegans
    commonName: Yucatan Banded Gecko
    aliases: [Elegant Banded Gecko]
    keepingRank: 614
    taxonUrl: https://reptile-database.reptarium.cz/Coleonyx/elegans
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 16
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 28]
      night: [20, 23]
      baskingMax: 30
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [60, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 17.75
      lon: -93.75
      label: Southern Gulf lowlands, Mexico
      source: gard_1_1
    notes:
      breeding: Lays two eggs when misting increases after a drier spell. Incubate at 26-28 °C.
      health: This forest species needs moist soil and leaf litter, unlike the desert banded geckos.
  - id: coleonyx-mitratus
    scientificName: Coleonyx mitratus
    commonName: Central American Banded Gecko
    keepingRank: 133
    taxonUrl: https://reptile-database.reptarium.cz/Coleonyx/mitratus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 16
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [24, 28]
      night: [21, 24]
      baskingMax: 31
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [60, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 12.75
      lon: -86.75
      label: Western Nicaragua
      source: gard_1_1
    text:
      diet: >-
        Offer small crickets, roach nymphs, woodlice and the occasional mealworm after dark, none longer than
        the gap between the eyes. Feed juveniles daily and adults four or five insects about three times a
        week. Give the insects vegetables beforehand, dust with calcium, and use a multivitamin containing
        vitamin A every week or two. Remove uneaten crickets, which nibble the delicate skin, and keep a
        shallow water dish filled.
      breeding: >-
        Adults breed from about a year old. Keep them slightly cooler and drier for six to eight weeks, then
        increase misting and food to imitate the rains. The female buries two soft-shelled eggs in damp soil
        every three to four weeks through the season. Incubate unturned at 26-28 °C for about 50-70 days. Keep
        only one male, recognisable by the spurs at the tail base, and rear hatchlings separately.
      health: >-
        This is a tropical forest gecko, and dry desert housing leads to dehydration and skin stuck on the
        toes and eyelids. Provide moist soil under leaf litter, with dry places to rest. Most are imported and
        should have droppings tested for parasites. The tail drops very easily. See a reptile vet for a
        thinning tail, diarrhoea, closed eyes, a soft jaw or a female unable to lay.
  - id: coleonyx-variegatus
    scientificName: Coleonyx variegatus
    commonName: Western Banded Gecko
    aliases: [Desert Banded Gecko, Tucson Banded Gecko]
    keepingRank: 547
    taxonUrl: https://reptile-database.reptarium.cz/Coleonyx/variegatus
    habitat: desert
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 12
    lifespanYears: [8, 15]
    reproductiveMode: eggs
    incubationDays: 45
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 33
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [60, 30, 30]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 33.75
      lon: -113.25
      label: Western Arizona, United States
      source: gard_1_1
    notes:
      breeding: >-
        Lays two eggs, up to three times a season, after a winter at about 13-16 °C. Incubate at 28-29 °C.
