genus: Dasypeltis
family: Colubridae
text:
  diet: >-
    It eats only birds' eggs, swallowing them whole and spitting out the crushed shell. Leave fresh, raw eggs
    in a raised nest overnight: finch eggs for youngsters, button quail eggs for males and quail eggs for
    large females. Offer one or two weekly to young snakes and two or three fortnightly to adults. Secure a
    supply before buying. Seasonal fasts are normal.
species:
  - id: dasypeltis-scabra
    scientificName: Dasypeltis scabra
    commonName: African Egg-eating Snake
    aliases: [Common Egg Eater, Rhombic Egg Eater]
    keepingRank: 223
    taxonUrl: https://reptile-database.reptarium.cz/Dasypeltis/scabra
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: semi_arboreal
    adultLengthCm: 75
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 70
    temperature:
      day: [24, 28]
      night: [20, 24]
      baskingMax: 31
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 28 °C by day, 20 to 24 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 60]
      derived: >-
        For this species, Austria's 2004 regulation gives 50 to 80%. The drier range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [90, 45, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -6.25
      lon: 28.75
      label: South-eastern Democratic Republic of the Congo
      source: gard_1_1
    notes:
      breeding: >-
        Give two months of nights near 18 °C, then plenty of food. Lays 6 to 18 eggs, sometimes scattered
        singly; hatchlings need finch eggs.
      health: >-
        Small snakes starve when the eggs offered are too large. Weigh monthly, and have a vet teach you if
        tube feeding is needed.
