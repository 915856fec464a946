genus: Saara
family: Agamidae
species:
  - id: saara-hardwickii
    scientificName: Saara hardwickii
    commonName: Indian Spiny-tailed Lizard
    aliases: [Hardwicke's Spiny-tailed Lizard, Uromastyx hardwickii]
    keepingRank: 692
    taxonUrl: https://reptile-database.reptarium.cz/Saara/hardwickii
    habitat: desert
    activityPeriod: diurnal
    lifestyle: burrowing
    adultLengthCm: 38
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 85
    citesAppendix: II
    temperature:
      day: [28, 35]
      night: [19, 24]
      baskingMax: 48
    humidity:
      percent: [25, 40]
    enclosure:
      sizeCm: [150, 75, 60]
      type: terrarium
    uvb:
      zone: 4
      indexMax: 6
    range:
      lat: 27.75
      lon: 72.25
      label: Thar Desert, Rajasthan, India
      source: gard_1_1
    text:
      diet: >-
        Feed a daily mix of grasses, dandelion, plantain, clover, endive and edible flowers, with a pinch of
        millet or split lentils once or twice a week. Adults need no insects, and animal protein harms their
        kidneys. Dust greens with calcium three times a week and a multivitamin every two weeks. Avoid fruit
        and spinach, and offer a shallow dish of water regularly.
      breeding: >-
        Rest healthy adults of at least three years for two to three winter months at about 15-18 °C, with
        empty guts. Pair them in spring under supervision. About a month after mating the female lays 8-15
        eggs in a deep chamber of slightly damp sandy soil. Incubate at 31-32 °C in barely moist vermiculite
        for about 70-95 days.
      health: >-
        It lives alone in a deep burrow, so provide 30 cm of firm sandy clay or an artificial tunnel, and
        house it singly. Too little heat stops digestion, weak UVB softens the bones, and damp surfaces cause
        tail rot. White salt around the nostrils is normal. See a reptile vet for crusted lips, swollen
        joints, wheezing or weight loss.
