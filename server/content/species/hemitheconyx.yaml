genus: Hemitheconyx
family: Eublepharidae
species:
  - id: hemitheconyx-caudicinctus
    scientificName: Hemitheconyx caudicinctus
    commonName: African Fat-tailed Gecko
    aliases: [Fat-tail, AFT]
    keepingRank: 36
    taxonUrl: https://reptile-database.reptarium.cz/Hemitheconyx/caudicinctus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 21
    lifespanYears: [15, 20]
    reproductiveMode: eggs
    incubationDays: 60
    temperature:
      day: [25, 29]
      night: [21, 24]
      baskingMax: 33
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [90, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 10.75
      lon: -2.25
      label: Upper West Region, Ghana
      source: gard_1_1
    text:
      diet: >-
        Offer crickets and dubia roaches after dark, with silkworms and small locusts for variety; many
        fat-tails ignore mealworms. Prey should be no longer than the gap between the eyes. Feed juveniles
        daily and adults about five insects two or three times a week. Feed the insects well beforehand, dust
        with calcium at each meal, and add a multivitamin with vitamin A weekly. Cut back if the tail grows
        wider than the neck.
      breeding: >-
        Females should be at least 18 months old and 45 g. Give two months about 4 °C cooler and slightly
        drier, then restore warmth and misting before introducing the male. Two eggs are buried in damp soil
        every three to four weeks, up to five times a season. They hatch in 50-70 days at 28-31 °C, with the
        cooler end giving mainly females. Never house two males together.
      health: >-
        Fat-tails need more moisture than leopard geckos: keep a damp hide and slightly moist lower soil, or
        shed skin will constrict the toes and lodge under the eyelids. Imports often carry worms and
        flagellates, so arrange a faecal test. Poor supplementation causes soft jaws and sore eyes. See a
        reptile vet for a shrinking tail, diarrhoea, wheezing or a female that digs and strains without
        laying.
