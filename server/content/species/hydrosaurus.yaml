genus: Hydrosaurus
family: Agamidae
text:
  diet: >-
    Adults need about two-thirds plants: spring greens, dandelion, watercress, squash and a little fruit,
    offered daily. Add roaches, locusts, earthworms or occasional pieces of whole freshwater fish two or three
    times a week. Juveniles need insects daily as about half their food. Dust with calcium at most meals and
    use a multivitamin weekly.
  breeding: >-
    Sailfins mature at about three years. Keep one male with one or two females, and increase misting and food
    after a slightly drier season. Females dig deep nests and need at least 40 cm of warm, damp sandy soil.
    Incubate the eggs unturned at 28-30 °C, and rear the young separately with shallow water and plenty of
    cover.
  health: >-
    Startled sailfins run into glass, and the resulting snout wounds can infect the jaw, so give a very large
    enclosure with solid sides. They need a filtered pool deep enough to submerge in; dirty water causes skin
    and eye infections. Test imports for parasites. See a reptile vet for a raw snout, swollen gums, tremors
    or a blackening tail tip.
species:
  - id: hydrosaurus-amboinensis
    scientificName: Hydrosaurus amboinensis
    commonName: Amboina Sailfin Dragon
    aliases: [Ambon Sailfin Lizard, Indonesian Sailfin Dragon]
    keepingRank: 262
    taxonUrl: https://reptile-database.reptarium.cz/Hydrosaurus/amboinensis
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 100
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 78
    temperature:
      day: [27, 31]
      night: [22, 25]
      baskingMax: 42
      water: [25, 28]
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [240, 120, 180]
      type: paludarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -2.75
      lon: 134.25
      label: West Papua, Indonesia
      source: gard_1_1
    cautions:
      - Reaches about a metre, with sharp claws and a powerful tail.
    notes:
      breeding: Lays three to nine eggs, which hatch in about 70-90 days.
  - id: hydrosaurus-pustulatus
    scientificName: Hydrosaurus pustulatus
    commonName: Philippine Sailfin Dragon
    aliases: [Philippine Sailfin Lizard]
    keepingRank: 732
    taxonUrl: https://reptile-database.reptarium.cz/Hydrosaurus/pustulatus
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 95
    lifespanYears: [15, 25]
    reproductiveMode: eggs
    incubationDays: 69
    temperature:
      day: [27, 31]
      night: [22, 25]
      baskingMax: 42
      water: [25, 28]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [240, 120, 180]
      type: paludarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 15.75
      lon: 121.25
      label: Luzon, Philippines
      source: gard_1_1
    cautions:
      - Reaches about a metre and is protected in the Philippines; buy captive-bred animals.
    notes:
      breeding: Lays two to eight eggs, sometimes more, which hatch in about 60-80 days.
  - id: hydrosaurus-weberi
    scientificName: Hydrosaurus weberi
    commonName: Weber's Sailfin Dragon
    aliases: [Weber's Sailfin Lizard, Halmahera Sailfin Dragon]
    keepingRank: 227
    taxonUrl: https://reptile-database.reptarium.cz/Hydrosaurus/weberi
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 90
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 72
    temperature:
      day: [27, 31]
      night: [23, 25]
      baskingMax: 42
      water: [25, 28]
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [240, 120, 180]
      type: paludarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: 0.75
      lon: 127.75
      label: Halmahera, Indonesia
      source: gard_1_1
    cautions:
      - Approaches a metre, with sharp claws and a powerful tail.
    notes:
      breeding: Lays about four to eight eggs, which hatch in two to three months.
