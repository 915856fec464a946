genus: Spilotes
family: Colubridae
species:
  - id: spilotes-pullatus
    scientificName: Spilotes pullatus
    commonName: Tiger Rat Snake
    aliases: [Tropical Chicken Snake, Caninana]
    keepingRank: 89
    taxonUrl: https://reptile-database.reptarium.cz/Spilotes/pullatus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: semi_arboreal
    adultLengthCm: 220
    lifespanYears: [12, 18]
    reproductiveMode: eggs
    incubationDays: 72
    temperature:
      day: [24, 29]
      night: [21, 24]
      baskingMax: 33
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 20 to 24 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [65, 85]
      derived: >-
        For this species, Austria's 2004 regulation gives 70 to 90%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [240, 90, 180]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -7.25
      lon: -60.25
      label: Southern Amazonas, Brazil
      source: gard_1_1
    cautions:
      - "Often defensive and quick to bite: use a hook and keep handling brief."
    text:
      diet: >-
        This fast, active hunter needs frequent small meals rather than large ones. Give hatchlings a thawed
        pinky or fuzzy mouse every five days, and adults two or three mice, weaned rats or chicks every 7 to
        10 days. Whole prey needs no supplement. Offer food by day on long tongs, or leave it on a high shelf
        for a nervous snake. Mist daily and provide water among the branches.
      breeding: >-
        Pair adults of three to four years after about two months of drier conditions and nights near 20 °C,
        followed by heavy misting. They need room to chase, and males must be kept apart. The female lays 6 to
        14 eggs in a secluded box of damp moss. Incubate at 26 to 28 °C for about 70 to 80 days. The long,
        slender hatchlings usually feed after their first shed.
      health: >-
        Wild-caught snakes are often dehydrated and carry lungworms, tongue worms and gut parasites, so
        arrange a veterinary examination and faecal tests straight away. In small or bare enclosures they dash
        into the glass and damage the snout. Puffing the neck and rattling the tail are threats, whereas
        wheezing or mucus means infection. See a vet for those signs, for swollen gums, or for weight loss
        despite regular feeding.
