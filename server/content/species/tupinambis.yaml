genus: Tupinambis
family: Teiidae
species:
  - id: tupinambis-teguixin
    scientificName: Tupinambis teguixin
    commonName: Gold Tegu
    aliases: [Colombian Tegu, Colombian Black and White Tegu, Golden Tegu]
    keepingRank: 74
    taxonUrl: https://reptile-database.reptarium.cz/Tupinambis/teguixin
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 90
    lifespanYears: [12, 20]
    reproductiveMode: eggs
    incubationDays: 160
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [23, 26]
      baskingMax: 45
    humidity:
      percent: [70, 85]
    enclosure:
      sizeCm: [210, 100, 100]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 4
    range:
      lat: -8.75
      lon: -60.25
      label: Northern Mato Grosso, Brazil
      source: gard_1_1
    cautions:
      - Fast and often defensive, with a bite that can cause serious injury.
      - Banned or restricted in several US states, including Florida.
    text:
      diet: >-
        This tegu is more carnivorous than its Argentine relatives. Feed youngsters daily and adults three
        times a week on roaches, locusts, snails, earthworms, shell-on prawns and whole fish, with a small
        rodent, chick or quail egg no more than weekly. Offer papaya or berries now and then. Dust boneless
        food with calcium, add a multivitamin weekly and always feed with long tongs or from a dish.
      breeding: >-
        It is seldom bred and must not be brumated. Imitate two or three drier months followed by heavy rains,
        and introduce the pair under supervision. Wild females lay about 4-14 eggs inside termite mounds, so
        offer a dark, warm box packed with damp soil and rotten wood. Eggs develop slowly, hatching after
        roughly 150-170 days at 29-30 °C, and need steady high humidity.
      health: >-
        Nearly all are wild-caught, so expect ticks, worms and dehydration and arrange a veterinary check with
        a faecal test. Nervous animals damage their snouts on glass; give deep, damp soil, several hides and a
        bathing tub, and avoid forced handling. Cool nights cause chest infections. Wheezing, mouth swelling,
        tremors, blackened toes or long spells of hiding without food need a vet, since this species does not
        hibernate.
