genus: Tiliqua
family: Scincidae
species:
  - id: tiliqua-scincoides
    scientificName: Tiliqua scincoides
    commonName: Eastern Blue-tongued Skink
    aliases: [Bluey, BTS, Blue Tongue Skink, Northern Blue-tongued Skink, Common Bluetongue]
    keepingRank: 34
    taxonUrl: https://reptile-database.reptarium.cz/Tiliqua/scincoides
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 52
    lifespanYears: [15, 25]
    reproductiveMode: live
    citesAppendix: III
    temperature:
      day: [24, 30]
      night: [18, 22]
      baskingMax: 40
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -22.75
      lon: 144.75
      label: Central Queensland, Australia
      source: gard_1_1
    text:
      diet: >-
        Give adults about half vegetables, such as spring greens, dandelion, squash and green beans, and half
        animal food: captive-bred snails, roaches, locusts, a little egg or good wet dog food. Keep fruit
        below a tenth. Feed juveniles most days, with more protein, and adults once or twice a week, in
        portions about the size of the head. Add calcium to fresh food and a multivitamin weekly. Never offer
        avocado, onion or rhubarb.
      breeding: >-
        Adults over two years old usually need eight to twelve weeks of winter cooling at 15-20 °C, begun with
        an empty gut; keep northern animals at the warmer end. Introduce the pair in spring under supervision,
        as males bite hard, then separate them. After three to five months the female bears 5-20 live young.
        They eat their birth membranes and should be housed singly within days.
      health: >-
        Obesity and overgrown claws are common in underexercised skinks, so weigh monthly and provide deep
        substrate and rough stone. Retained skin can cost toes. Poor UVB or calcium causes a humped spine and
        soft jaw, while cold, wet bedding leads to belly sores and respiratory infection. Check under the
        scales for mites. See a reptile vet for wheezing, nasal bubbles, red gums, swellings or weight loss.
