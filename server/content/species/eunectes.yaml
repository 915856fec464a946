genus: Eunectes
family: Boidae
species:
  - id: eunectes-murinus
    scientificName: Eunectes murinus
    commonName: Green Anaconda
    aliases: [Anaconda, Common Anaconda]
    keepingRank: 49
    taxonUrl: https://reptile-database.reptarium.cz/Eunectes/murinus
    habitat: wetland
    activityPeriod: nocturnal
    lifestyle: semi_aquatic
    adultLengthCm: 450
    lifespanYears: [20, 30]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [24, 26]
      baskingMax: 34
      water: [26, 28]
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 30 °C and a hot spot of up to 35 °C. Figures
        here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [70, 90]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [450, 220, 180]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -6.75
      lon: -58.25
      label: South-eastern Amazonas, Brazil
      source: gard_1_1
    cautions:
      - >-
        A giant constrictor that can kill a person: lock the enclosure, keep children and pets away, and never
        handle or feed it alone.
      - "Some countries and states ban it or require a licence: check before buying."
    text:
      diet: >-
        Newborns take thawed small rats or chicks every 10 to 14 days; many prefer birds at first and strike
        most readily from the water. Adults eat rabbits, chickens or ducks of about 5% of their weight every 4
        to 6 weeks. Whole prey needs no supplement. Anacondas move little and become obese easily. They strike
        sideways without warning, so locate the head before opening the enclosure and always feed with a
        second adult present.
      breeding: >-
        Breed only with specialist homes arranged. Females mature at five years or more and dwarf the males.
        Imitate the dry season with two months of slightly cooler nights and lower water. Mating takes place
        in the pool over several weeks; feed the female first, as she may eat the male. She fasts through six
        to seven months of pregnancy and bears 20 to 40 young of about 70 cm. Rest her for two years.
      health: >-
        Dirty water is the usual cause of disease, producing blisters, ulcers and blood poisoning. The pool
        must hold the whole snake, be filtered and drainable, and sit beside a warm platform where the skin
        can dry fully. Guard water heaters and lamps. Cold water or air leads to pneumonia. See a vet
        experienced with giant snakes for red belly scales, wheezing, swollen gums or floating lopsidedly, and
        test imports for parasites.
  - id: eunectes-notaeus
    scientificName: Eunectes notaeus
    commonName: Yellow Anaconda
    aliases: [Paraguayan Anaconda]
    keepingRank: 195
    taxonUrl: https://reptile-database.reptarium.cz/Eunectes/notaeus
    habitat: wetland
    activityPeriod: crepuscular
    lifestyle: semi_aquatic
    adultLengthCm: 300
    lifespanYears: [15, 25]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [22, 25]
      baskingMax: 34
      water: [25, 27]
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 30 °C and a hot spot of up to 35 °C. Figures
        here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [300, 150, 150]
      type: paludarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -23.75
      lon: -58.75
      label: Eastern Chaco, Paraguay
      source: gard_1_1
    cautions:
      - >-
        A giant constrictor that can kill a person: lock the enclosure, keep children and pets away, and never
        handle or feed it alone.
      - "Some countries and states ban it or require a licence: check before buying."
    notes:
      breeding: Bears 10 to 30 young after about six months.
      health: >-
        Needs a filtered pool that holds the whole snake and a dry basking platform; foul water causes skin
        ulcers.
