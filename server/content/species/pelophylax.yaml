genus: Pelophylax
family: Ranidae
species:
  - id: pelophylax-lessonae
    scientificName: Pelophylax lessonae
    commonName: Pool Frog
    aliases: [Rana lessonae]
    keepingRank: 583
    taxonUrl: https://amphibiaweb.org/species/5077
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 6.5
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 7
    temperature:
      day: [20, 26]
      night: [14, 19]
      baskingMax: 31
      water: [18, 24]
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [100, 50, 50]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 51.75
      lon: 25.25
      label: Volyn, Ukraine
      source: iucn_amphibians_2017
    cautions:
      - Its CITES Appendix II listing takes effect on 5 June 2027. It must never be released.
      - "Strictly protected in the EU and Britain: keep proof of captive breeding."
    notes:
      breeding: Winter on land at 4–6 °C. Females lay 600–3,000 eggs in small clumps in late spring.
      health: It basks for hours and needs a bright, warm bank.
  - id: pelophylax-ridibundus
    scientificName: Pelophylax ridibundus
    commonName: Marsh Frog
    aliases: [Rana ridibunda, Laughing Frog]
    keepingRank: 749
    taxonUrl: https://amphibiaweb.org/species/5137
    habitat: wetland
    activityPeriod: diurnal
    lifestyle: semi_aquatic
    adultLengthCm: 11
    lifespanYears: [6, 12]
    reproductiveMode: eggs
    incubationDays: 6
    temperature:
      day: [21, 27]
      night: [15, 20]
      baskingMax: 32
      water: [18, 24]
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [150, 60, 60]
      type: aquaterrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 49.25
      lon: 34.25
      label: Poltava region, Ukraine
      source: iucn_amphibians_2017
    cautions:
      - Its CITES Appendix II listing takes effect on 5 June 2027. It must never be released.
    notes:
      breeding: Winter in aerated water at 4–6 °C. Males are very loud, and females lay up to 13,000 eggs.
      health: It needs a sunny bank and water at least 25 cm deep to dive into.
