genus: Oedura
family: Diplodactylidae
text:
  diet: >-
    Feed crickets, roaches and moths after dark, no longer than the gap between the eyes. Juveniles eat every
    day or two, and adults twice a week. Dust well-fed insects with calcium and use a multivitamin every two
    weeks. Some also lick fruit-based gecko diet. They store fat in the tail and easily become obese. Spray
    lightly a few evenings a week and provide a dish.
  breeding: >-
    Cool adults of about two years to 17-20 °C for eight weeks, after their guts have emptied, then pair them
    in spring. Keep only one male. Females lay soft-shelled eggs in a box of damp sand every four to five
    weeks through summer. Incubate unturned at 27-28 °C in slightly moist vermiculite, and rear the young
    separately.
  health: >-
    Velvet geckos are hardy if given dry, tight crevices of bark or slate and one humid retreat. Constant damp
    causes skin infections, while skin retained on the toe pads stops them climbing. Laying females may run
    short of calcium. See a reptile vet for tremors, a soft jaw, a shrinking tail or bite wounds.
species:
  - id: oedura-castelnaui
    scientificName: Oedura castelnaui
    commonName: Northern Velvet Gecko
    keepingRank: 350
    taxonUrl: https://reptile-database.reptarium.cz/Oedura/castelnaui
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 16
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 33
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -16.75
      lon: 143.75
      label: Cape York Peninsula, Queensland, Australia
      source: gard_1_1
    notes:
      breeding: >-
        Lays two eggs, which hatch in about two months. Keep this tropical species at 20 °C or above in winter.
  - id: oedura-marmorata
    scientificName: Oedura marmorata
    commonName: Marbled Velvet Gecko
    keepingRank: 736
    taxonUrl: https://reptile-database.reptarium.cz/Oedura/marmorata
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 18
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 75
    temperature:
      day: [25, 30]
      night: [20, 24]
      baskingMax: 34
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [60, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -22.25
      lon: 133.75
      label: Northern Territory, Australia
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 60-90 days into boldly banded young.
  - id: oedura-monilis
    scientificName: Oedura monilis
    commonName: Ocellated Velvet Gecko
    keepingRank: 584
    taxonUrl: https://reptile-database.reptarium.cz/Oedura/monilis
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 16
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 55
    temperature:
      day: [24, 28]
      night: [18, 22]
      baskingMax: 32
    humidity:
      percent: [45, 60]
    enclosure:
      sizeCm: [45, 45, 60]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: -24.25
      lon: 147.75
      label: Central Queensland, Australia
      source: gard_1_1
    notes:
      breeding: Lays two eggs, which hatch in about 50-65 days.
