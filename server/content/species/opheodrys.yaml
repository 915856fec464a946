genus: Opheodrys
family: Colubridae
text:
  diet: >-
    This snake eats insects and spiders, not mice. Offer gut-loaded crickets, small locusts, moths and smooth
    caterpillars such as silkworms, no wider than the head, three times a week. Dust with calcium at most
    meals and a multivitamin fortnightly. Remove uneaten crickets, which bite. Mist daily, because it drinks
    from leaves.
species:
  - id: opheodrys-aestivus
    scientificName: Opheodrys aestivus
    commonName: Rough Green Snake
    aliases: [Rough Greensnake]
    keepingRank: 261
    taxonUrl: https://reptile-database.reptarium.cz/Opheodrys/aestivus
    habitat: temperate_forest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 70
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 42
    temperature:
      day: [22, 28]
      night: [18, 22]
      baskingMax: 31
    humidity:
      percent: [55, 75]
    enclosure:
      sizeCm: [90, 45, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 33.75
      lon: -89.25
      label: Northern Mississippi, United States
      source: gard_1_1
    notes:
      breeding: >-
        Cool for two to three months at 10 to 14 °C. Lays 3 to 10 eggs; hatchlings need tiny crickets daily.
      health: >-
        Wild-caught animals often die of stress and dehydration. Provide dense plants and UVB, avoid handling,
        and see a vet for tremors or black skin patches.
