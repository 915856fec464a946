genus: Corucia
family: Scincidae
species:
  - id: corucia-zebrata
    scientificName: Corucia zebrata
    commonName: Monkey-tailed Skink
    aliases: [Prehensile-tailed Skink, Solomon Islands Skink]
    keepingRank: 145
    taxonUrl: https://reptile-database.reptarium.cz/Corucia/zebrata
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: arboreal
    adultLengthCm: 70
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 29]
      night: [22, 24]
      baskingMax: 33
    humidity:
      percent: [70, 90]
      published: austria_annex_3
    enclosure:
      sizeCm: [150, 90, 180]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -8.25
      lon: 157.25
      label: Western Province, Solomon Islands
      source: gard_1_1
    cautions: [Has a powerful bite and very sharp claws.]
    text:
      diet: >-
        This skink is entirely herbivorous. In the evening, offer spring greens, dandelion, endive, green
        beans, grated squash and sweet potato on a raised shelf, daily for young and about five times a week
        for adults. Pesticide-free pothos is a natural favourite, though toxic to many other pets. Keep fruit
        below a tenth and give no animal protein. Dust with calcium twice weekly and a multivitamin every two
        weeks. Provide a large water dish.
      breeding: >-
        They live in family groups and attack strangers, so introduce adults of at least three or four years
        slowly, with a spare enclosure ready. Heavier misting may encourage mating. After six to eight months
        the female bears one very large baby, rarely twins. Leave it with its parents for six months to a
        year; it eats their droppings to gain gut microbes. Parents become much more defensive around a birth.
      health: >-
        Dry air causes poor sheds, lost toes and chronic dehydration that damages the kidneys, so mist daily
        while keeping the enclosure ventilated. Provide a raised cork hollow for each animal. Wild-caught
        skinks may carry worms and amoebae, and group disputes leave deep bites. See a reptile vet for bloody
        or watery droppings, swollen joints, skin sores, a weak grip, wheezing or a female straining without
        giving birth.
