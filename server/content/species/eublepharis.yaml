genus: Eublepharis
family: Eublepharidae
species:
  - id: eublepharis-macularius
    scientificName: Eublepharis macularius
    commonName: Leopard Gecko
    aliases: [Leo, Common Leopard Gecko]
    keepingRank: 3
    taxonUrl: https://reptile-database.reptarium.cz/Eublepharis/macularius
    habitat: desert
    activityPeriod: crepuscular
    lifestyle: terrestrial
    adultLengthCm: 22
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 53
    temperature:
      day: [24, 29]
      night: [18, 22]
      baskingMax: 35
      derived: >-
        Basking follows the ReptiFiles warm-end maximum; day and night air temperatures are estimated around
        it.
      derivedFrom: reptifiles_leopard_gecko
    humidity:
      percent: [30, 40]
      published: reptifiles_leopard_gecko
    enclosure:
      sizeCm: [92, 46, 46]
      type: terrarium
      published: reptifiles_leopard_gecko
    uvb:
      zone: 1
      indexMax: 1.4
      derived: This species is placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 28.25
      lon: 71.25
      label: Punjab, Pakistan
      source: gard_1_1
    text:
      diet: >-
        Leopard geckos eat only live invertebrates. Rotate crickets, dubia roaches, small locusts, silkworms
        and mealworms, none longer than the gap between the eyes. Feed juveniles daily and give adults five to
        eight insects two or three evenings a week. Feed the insects vegetables for a day first, dust them
        with calcium, and use a multivitamin with preformed vitamin A weekly. Keep waxworms as rare treats,
        and always provide fresh water.
      breeding: >-
        Breed females only when over 18 months old and at least 50 g. Six to eight weeks of winter cooling to
        about 18-22 °C, with an empty gut, triggers mating in spring. Females bury two eggs in a damp box
        every two to four weeks, up to eight times a season. Eggs hatch in 40-65 days: 27 °C gives mostly
        females and 31-32 °C mostly males. Separate the pair after mating.
      health: >-
        Provide a humid hide at all times, since retained skin can cut off toes and damage eyes. Swollen or
        closed eyes often mean vitamin A deficiency; a rubbery jaw or bowed legs mean metabolic bone disease.
        A rapidly thinning tail with diarrhoea suggests cryptosporidiosis, which is contagious: isolate the
        gecko. See a reptile vet for any of these, or for straining. Avoid Enigma morphs, which have balance
        disorders, and tumour-prone Lemon Frosts.
