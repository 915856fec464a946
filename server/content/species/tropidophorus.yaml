genus: Tropidophorus
family: Scincidae
text:
  diet: >-
    Offer earthworms, small crickets, roach nymphs and woodlice on land near the water's edge, daily for
    juveniles and three times a week for adults. Some also take bloodworms from shallow water. Give the
    insects vegetables first, dust them with calcium, and use a multivitamin every two weeks. Remove drowned
    prey promptly.
  breeding: >-
    Keep one male with one or two females, with a separate stream-side hide for each. Mating follows a cooler
    or drier season, when water flow and feeding increase. Females bear live young after several months. Rear
    the babies separately on tiny crickets and chopped worms, with water only about 1 cm deep.
  health: >-
    Water skinks live beside shaded streams and need clean, filtered, shallow water as well as dry places to
    rest. They dehydrate fast and tolerate heat poorly, while dirty water causes skin infections. Have imports
    tested for parasites. See a reptile vet for blisters, pale patches, swollen toes, sunken eyes or weight
    loss.
species:
  - id: tropidophorus-grayi
    scientificName: Tropidophorus grayi
    commonName: Philippine Spiny Water Skink
    aliases: [Gray's Keeled Skink, Gray's Water Skink]
    keepingRank: 792
    taxonUrl: https://reptile-database.reptarium.cz/Tropidophorus/grayi
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 21
    lifespanYears: [6, 10]
    reproductiveMode: live
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: 30
      water: [22, 25]
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [90, 45, 45]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 10.75
      lon: 123.25
      label: Negros, Philippines
      source: gard_1_1
    notes:
      breeding: Bears about two to six young.
  - id: tropidophorus-sinicus
    scientificName: Tropidophorus sinicus
    commonName: Chinese Water Skink
    aliases: [Chinese Waterside Skink]
    keepingRank: 791
    taxonUrl: https://reptile-database.reptarium.cz/Tropidophorus/sinicus
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 14
    lifespanYears: [5, 10]
    reproductiveMode: live
    temperature:
      day: [21, 25]
      night: [17, 21]
      baskingMax: 28
      water: [19, 23]
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 45]
      type: paludarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 23.25
      lon: 110.75
      label: Guangxi, China
      source: gard_1_1
    notes:
      breeding: Bears three to six young, sometimes more, after a winter at about 12-16 °C.
