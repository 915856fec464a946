genus: Lygodactylus
family: Gekkonidae
text:
  diet: >-
    Feed fruit flies, hatchling crickets and bean weevils in the morning, three or four times a week for
    adults and daily for young. Dust with fine calcium powder, and use a multivitamin every two weeks. Offer a
    drop of complete fruit-based gecko diet once or twice a week; more makes them fat. Mist daily so that they
    can drink from leaves.
  breeding: >-
    Keep one pair to a planted enclosure, as both sexes are territorial. Longer days and more misting start
    laying, with tiny hard eggs placed in bamboo or a crevice every three to four weeks. Protect them where
    they lie at 25-28 °C. Adults eat hatchlings, so rear them separately. Rest the female each winter and
    supply crushed cuttlebone.
  health: >-
    These sun-loving dwarfs need bright light and UVB, without which they develop soft jaws and kinked spines.
    Their size makes overheating and dehydration rapid, so provide shade and daily droplets. Move them in a
    cup, never by hand. See a reptile vet for tremors, constant dark colour with weight loss, or a female that
    cannot lay.
species:
  - id: lygodactylus-angularis
    scientificName: Lygodactylus angularis
    commonName: Angulate Dwarf Gecko
    aliases: [Angulated Dwarf Gecko]
    keepingRank: 331
    taxonUrl: https://reptile-database.reptarium.cz/Lygodactylus/angularis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 9
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    temperature:
      day: [23, 27]
      night: [17, 21]
      baskingMax: 32
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -12.75
      lon: 29.25
      label: Congo Pedicle, Democratic Republic of the Congo
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in two to three months.
  - id: lygodactylus-capensis
    scientificName: Lygodactylus capensis
    commonName: Cape Dwarf Gecko
    aliases: [Common Dwarf Gecko]
    keepingRank: 256
    taxonUrl: https://reptile-database.reptarium.cz/Lygodactylus/capensis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 7
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 33
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -15.25
      lon: 28.25
      label: Lusaka Province, Zambia
      source: gard_1_1
    notes:
      breeding: Lays two eggs, often at a shared site; they hatch in about two months.
  - id: lygodactylus-picturatus
    scientificName: Lygodactylus picturatus
    commonName: White-headed Dwarf Gecko
    aliases: [Yellow-headed Dwarf Gecko, Painted Dwarf Gecko]
    keepingRank: 226
    taxonUrl: https://reptile-database.reptarium.cz/Lygodactylus/picturatus
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 8
    lifespanYears: [5, 8]
    reproductiveMode: eggs
    incubationDays: 62
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 33
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -3.95
      lon: 39.65
      label: Coastal Kenya
    notes:
      breeding: Lays two joined eggs, which hatch in about two months.
  - id: lygodactylus-williamsi
    scientificName: Lygodactylus williamsi
    commonName: Electric Blue Day Gecko
    aliases: [Electric Blue Gecko, Williams's Dwarf Gecko, Turquoise Dwarf Gecko]
    keepingRank: 165
    taxonUrl: https://reptile-database.reptarium.cz/Lygodactylus/williamsi
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 7
    lifespanYears: [5, 10]
    reproductiveMode: eggs
    incubationDays: 70
    citesAppendix: I
    temperature:
      day: [24, 28]
      night: [20, 22]
      baskingMax: 32
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -6.75
      lon: 37.75
      label: Kimboza Forest, Morogoro, Tanzania
      source: gard_1_1
    cautions:
      - "Critically endangered and on CITES Appendix I: sale requires official documents."
    notes:
      breeding: Glues two eggs, which hatch in 60-90 days. Warmer incubation yields mostly males.
