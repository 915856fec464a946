genus: Andrias
family: Cryptobranchidae
species:
  - id: andrias-japonicus
    scientificName: Andrias japonicus
    commonName: Japanese Giant Salamander
    aliases: [Hanzaki, Osanshouo]
    keepingRank: 700
    taxonUrl: https://amphibiaweb.org/species/3859
    habitat: mountain
    activityPeriod: nocturnal
    lifestyle: aquatic
    adultLengthCm: 100
    lifespanYears: [50, 70]
    reproductiveMode: eggs
    incubationDays: 50
    citesAppendix: I
    temperature:
      day: [12, 20]
      night: [10, 18]
      baskingMax: null
      water: [10, 20]
    humidity:
      percent: [60, 90]
    enclosure:
      sizeCm: [400, 200, 100]
      type: aquaterrarium
    uvb:
      zone: 1
      indexMax: 0.5
    range:
      lat: 35.25
      lon: 134.25
      label: Tottori, Japan
      source: iucn_amphibians_2017
    cautions:
      - >-
        Strictly protected in Japan and barred from commercial trade: an animal for zoos and conservation
        programmes only.
      - Can exceed 1.3 m and 25 kg, and its sideways bite causes serious wounds.
    text:
      diet: >-
        Offer whole thawed freshwater fish such as trout, with crayfish and large earthworms, from long tongs
        after dark. Its metabolism is very slow: adults eat once every week or two, and less in winter, while
        young eat twice a week. A diet of frozen fish needs added thiamine and vitamin E, on a vet's advice.
        Weigh it regularly to prevent obesity.
      breeding: >-
        Breeding needs linked stream pools, a nest burrow with a gentle inflow and water that follows the
        seasons, from about 5 °C in winter to 20 °C in late summer. In early autumn the female lays 400–600
        eggs in strings, which the male fertilises, fans and guards. They hatch in seven to nine weeks, and
        larvae keep their gills for three years or more.
      health: >-
        It breathes mainly through the skin and needs chilled, flowing, well-oxygenated water with no ammonia
        or nitrite, plus a backup chiller and pump. Constant rocking or frequent surfacing suggests low
        oxygen. Water above 22 °C invites infection. House adults apart, since fights sever limbs. Fungal
        patches, wounds, swelling or weight loss need a zoo vet.
