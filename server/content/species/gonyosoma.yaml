genus: Gonyosoma
family: Colubridae
text:
  diet: >-
    Offer small thawed mice or chicks on long tongs among the branches. Young snakes eat every 5 to 7 days and
    adults every 10 to 14 days; these slender climbers do best on modest meals. Whole prey needs no
    supplement. Mist daily and fix a water bowl at perch height, since many prefer to drink droplets.
  breeding: >-
    Pair adults of at least three years after the seasonal change noted below, withholding food for two weeks
    before any cooling. Give the female a raised, dark nest box of damp moss. Incubate the eggs unturned at 26
    to 27 °C on barely damp vermiculite, and rear hatchlings singly in planted, humid, well-ventilated
    containers.
  health: >-
    Imports often arrive dehydrated and heavily parasitised, so choose captive-bred snakes or arrange faecal
    tests at once. Dry air causes failed sheds, while stagnant wet air causes skin and lung infections. Dense
    foliage reduces snout injuries. See a vet for wheezing, swollen gums, lumps under the skin or continued
    weight loss.
species:
  - id: gonyosoma-boulengeri
    scientificName: Gonyosoma boulengeri
    commonName: Rhinoceros Rat Snake
    aliases: [Rhino Rat Snake, Vietnamese Long-nosed Snake, Rhynchophis boulengeri]
    keepingRank: 533
    taxonUrl: https://reptile-database.reptarium.cz/Gonyosoma/boulengeri
    habitat: rainforest
    activityPeriod: crepuscular
    lifestyle: arboreal
    adultLengthCm: 115
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [22, 27]
      night: [19, 22]
      baskingMax: 30
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [120, 60, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 21.75
      lon: 107.25
      label: South-western Guangxi, China
      source: gard_1_1
    notes:
      diet: Hatchlings often start on small fish, or pinkies dropped into shallow water.
      breeding: Cool for two months at 14 to 17 °C. Lays 5 to 12 eggs.
  - id: gonyosoma-frenatum
    scientificName: Gonyosoma frenatum
    commonName: Rein Snake
    aliases: [Khasi Hills Trinket Snake, Rhadinophis frenatus, Elaphe frenata]
    keepingRank: 444
    taxonUrl: https://reptile-database.reptarium.cz/Gonyosoma/frenatum
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 110
    lifespanYears: [12, 15]
    reproductiveMode: eggs
    incubationDays: 58
    temperature:
      day: [20, 25]
      night: [18, 20]
      baskingMax: 29
      derived: >-
        For this species, Austria's 2004 regulation gives 20 to 25 °C by day, 18 to 20 °C at night and a hot
        spot of up to 32 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [120, 60, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 27.25
      lon: 110.25
      label: Southern Hunan, China
      source: gard_1_1
    notes:
      breeding: Cool for two to three months at 12 to 15 °C. Lays about 5 to 10 eggs.
  - id: gonyosoma-jansenii
    scientificName: Gonyosoma jansenii
    commonName: Sulawesi Black-tailed Rat Snake
    aliases: [Celebes Black-tailed Rat Snake, Jansen's Rat Snake, Gonyosoma janseni]
    keepingRank: 503
    taxonUrl: https://reptile-database.reptarium.cz/Gonyosoma/jansenii
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 190
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 120
    temperature:
      day: [24, 28]
      night: [22, 24]
      baskingMax: 31
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [200, 75, 120]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -3.25
      lon: 120.25
      label: South Sulawesi, Indonesia
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    notes:
      breeding: Heavier misting, not cooling, triggers mating. Lays 3 to 8 eggs.
  - id: gonyosoma-oxycephalum
    scientificName: Gonyosoma oxycephalum
    commonName: Red-tailed Green Rat Snake
    aliases: [Red-tailed Racer, Arboreal Rat Snake, Elaphe oxycephala]
    keepingRank: 84
    taxonUrl: https://reptile-database.reptarium.cz/Gonyosoma/oxycephalum
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 185
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 105
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 32
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [190, 75, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 13.75
      lon: 102.75
      label: North-western Cambodia
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    text:
      diet: >-
        This snake hunts birds and bats in the canopy. Offer thawed mice, chicks or small quail on long tongs
        at perch height, or leave them in a raised hide. Hatchlings eat a pinky or fuzzy every 5 to 7 days,
        and adults one or two modest items every 10 to 14 days. No supplement is needed. New imports may want
        chick-scented food. Mist daily and provide a raised water bowl.
      breeding: >-
        No winter cooling is needed. Settled adults of about four years may mate at any season, often after a
        spell of heavier misting. The female lays 3 to 8 thick-shelled eggs in a raised box or cork tube of
        damp moss, and may produce several clutches a year, so feed her well. Incubation is long, at 95 to 125
        days at 27 to 28 °C. Hatchlings need dense cover and daily spraying.
      health: >-
        Most are wild-caught and arrive with dehydration, lungworms and gut parasites; have a vet examine them
        in the first week. An inflated throat is a threat display, but wheezing or mucus indicates infection.
        Stressed snakes strike at glass and develop mouth rot, so provide thick foliage and high hides and
        handle rarely. Let surfaces dry between mistings. Wrinkled skin, retained sheds or weight loss need
        prompt attention.
  - id: gonyosoma-prasinum
    scientificName: Gonyosoma prasinum
    commonName: Green Bush Rat Snake
    aliases: [Green Trinket Snake, Rhadinophis prasinus, Elaphe prasina]
    keepingRank: 390
    taxonUrl: https://reptile-database.reptarium.cz/Gonyosoma/prasinum
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 105
    lifespanYears: [12, 15]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [20, 27]
      night: [18, 21]
      baskingMax: 29
      derived: >-
        For this species, Austria's 2004 regulation gives 20 to 27 °C by day, 18 to 21 °C at night and a hot
        spot of up to 32 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [120, 60, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 20.75
      lon: 99.25
      label: Shan State, Myanmar
      source: gard_1_1
    notes:
      breeding: Cool for two months at 14 to 16 °C. Lays 4 to 10 eggs.
