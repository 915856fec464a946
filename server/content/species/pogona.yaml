genus: Pogona
family: Agamidae
species:
  - id: pogona-vitticeps
    scientificName: Pogona vitticeps
    commonName: Bearded Dragon
    aliases: [Beardie, Central Bearded Dragon, Inland Bearded Dragon]
    keepingRank: 1
    taxonUrl: https://reptile-database.reptarium.cz/Pogona/vitticeps
    habitat: desert
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 50
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 65
    temperature:
      day: [24, 32]
      night: [18, 22]
      baskingMax: 42
      derived: >-
        Basking follows the RSPCA warm-end maximum; day and night air temperatures are estimated around it.
      derivedFrom: rspca_bearded_dragon
    humidity:
      percent: [30, 40]
      published: rspca_bearded_dragon
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
      published: rspca_bearded_dragon
    uvb:
      zone: 4
      indexMax: 5
      derived: This species is placed in Ferguson zone 4; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: -27.25
      lon: 139.75
      label: North-eastern South Australia, Australia
      source: gard_1_1
    text:
      diet: >-
        Adults need about 80% plants: offer spring greens, rocket, dandelion, endive and grated squash most
        days, with five or six crickets, locusts or roaches twice a week. Juveniles need insects daily
        alongside greens. Prey should be no longer than the gap between the eyes. Dust insects with calcium
        and use a multivitamin weekly. Limit fruit, spinach and fatty larvae, and never offer avocado, rhubarb
        or fireflies. Provide fresh water.
      breeding: >-
        Breed females from two years old, after a winter rest of eight to ten weeks at about 16-20 °C with an
        empty gut. Introduce the male only for mating. Four to six weeks later she buries 15-30 eggs in damp
        sandy soil at least 25 cm deep, and may lay several more clutches. Incubate at 28-30 °C for 55-75
        days. Lone females also lay and need a digging site.
      health: >-
        Metabolic bone disease, seen as tremors, a soft jaw or swollen limbs, follows weak UVB or too little
        calcium; renew the lamp yearly. Overfeeding causes fatty liver and gout. Test droppings yearly for
        coccidia and pinworms. Spreading yellow crusts suggest a contagious fungal disease, and head twisting
        may be adenovirus. House singly. See a reptile vet promptly for these signs, a persistently black
        beard, sunken eyes or straining.
