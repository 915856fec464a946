genus: Underwoodisaurus
family: Carphodactylidae
species:
  - id: underwoodisaurus-milii
    scientificName: Underwoodisaurus milii
    commonName: Thick-tailed Gecko
    aliases: [Barking Gecko, Nephrurus milii]
    keepingRank: 151
    taxonUrl: https://reptile-database.reptarium.cz/Underwoodisaurus/milii
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 15
    lifespanYears: [10, 18]
    reproductiveMode: eggs
    incubationDays: 65
    citesAppendix: III
    temperature:
      day: [22, 26]
      night: [16, 20]
      baskingMax: 30
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [60, 45, 40]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -30.75
      lon: 138.25
      label: Flinders Ranges, South Australia
      source: gard_1_1
    text:
      diet: >-
        Feed crickets, small roaches and locust hoppers after the lights go out, each no longer than the gap
        between the eyes. Juveniles eat daily; adults need four or five insects two or three times a week.
        Feed the insects vegetables first, dust with calcium, and add a multivitamin every two weeks. The tail
        should stay plump. Provide a shallow dish and spray one corner twice a week.
      breeding: >-
        Cool adults of at least 18 months to about 14-18 °C for eight weeks in winter, after their guts have
        emptied. Mating follows the spring warm-up. The female buries two soft-shelled eggs in damp sand about
        once a month, up to five times a season. Incubate at 26-28 °C for 60-70 days. Females can share a
        roomy enclosure, but keep only one male and rear the young apart.
      health: >-
        This southern Australian gecko tolerates heat less well than a leopard gecko, so keep the cool end
        below 26 °C and watch it in heatwaves. A damp hide prevents skin sticking to its slender toes.
        Standing tall and barking means it is frightened and may drop its tail. See a reptile vet for a
        thinning tail, loose droppings, tremors, a soft jaw or a female that cannot lay.
