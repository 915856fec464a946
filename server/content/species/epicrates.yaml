genus: Epicrates
family: Boidae
species:
  - id: epicrates-cenchria
    scientificName: Epicrates cenchria
    commonName: Brazilian Rainbow Boa
    aliases: [Rainbow Boa, BRB, Peruvian Rainbow Boa]
    keepingRank: 33
    taxonUrl: https://reptile-database.reptarium.cz/Epicrates/cenchria
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 170
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [24, 27]
      night: [22, 24]
      baskingMax: 30
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [180, 75, 90]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -3.75
      lon: -63.25
      label: Amazonas, Brazil
      source: gard_1_1
    text:
      diet: >-
        Newborns are large enough for a thawed hopper mouse every 7 to 10 days. Juveniles take a small rat
        every two weeks, and adults a medium rat or quail every 3 to 4 weeks. Offer food on tongs after dark;
        whole prey needs no supplement. They feed eagerly and fatten easily, so keep meals no wider than the
        body. Renew the large water bowl daily, as they drink and soak often.
      breeding: >-
        Females are ready at about four years and 1.5 kg. Withhold food and lower nights to about 20 to 21 °C
        for six to eight weeks, then warm up, mist heavily and introduce the male. The female bears 12 to 25
        live young roughly four months after her post-ovulation shed. Keep newborns singly on damp moss or
        paper at over 90% humidity, because they can dry out within a day or two.
      health: >-
        Heat and dry air are the great dangers: air temperatures held above 30 °C can kill, and dehydration
        causes wrinkled skin, regurgitation and kidney damage. Constant soaking suggests the enclosure is too
        hot or dry, or that there are mites. Keep substrate damp rather than sodden and remove waste promptly
        to prevent scale rot. See a vet for belly blisters, wheezing or repeated regurgitation, and urgently
        for twitching after overheating.
  - id: epicrates-maurus
    scientificName: Epicrates maurus
    commonName: Colombian Rainbow Boa
    aliases: [Brown Rainbow Boa, Epicrates cenchria maurus]
    keepingRank: 182
    taxonUrl: https://reptile-database.reptarium.cz/Epicrates/maurus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 130
    lifespanYears: [20, 28]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [24, 29]
      night: [22, 24]
      baskingMax: 31
    humidity:
      percent: [65, 80]
    enclosure:
      sizeCm: [150, 60, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 4.75
      lon: -65.25
      label: Southern Venezuela
      source: gard_1_1
    notes:
      breeding: Bears 8 to 20 young after about five to six months.
      health: >-
        Tolerates drier air than the Brazilian rainbow boa, but newborns still need 80% humidity or more.
