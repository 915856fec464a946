genus: Acrantophis
family: Boidae
species:
  - id: acrantophis-dumerili
    scientificName: Acrantophis dumerili
    commonName: Dumeril's Boa
    aliases: [Boa dumerili]
    keepingRank: 166
    taxonUrl: https://reptile-database.reptarium.cz/Acrantophis/dumerili
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 180
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: I
    temperature:
      day: [25, 30]
      night: [22, 24]
      baskingMax: 33
      derived: >-
        For this species, Austria's 2004 regulation gives 25 to 30 °C by day, 22 to 24 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [45, 65]
    enclosure:
      sizeCm: [180, 90, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -21.75
      lon: 45.75
      label: South-central Madagascar
      source: gard_1_1
    cautions:
      - >-
        CITES Appendix I: buy only captive-bred animals with the certificates and marking that your country
        requires.
      - >-
        A large, strong constrictor: have a second adult present for handling, and never put it around your
        neck.
    notes:
      diet: "A shy ambush feeder: offer food at night, beside the leaf litter in which it hides."
      breeding: >-
        Bears 6 to 15 large young after seven to nine months. Winter nights can fall to 18 to 20 °C.
