genus: Centrochelys
family: Testudinidae
species:
  - id: centrochelys-sulcata
    scientificName: Centrochelys sulcata
    commonName: Sulcata Tortoise
    aliases: [Sulcata, African Spurred Tortoise, Geochelone sulcata]
    keepingRank: 15
    taxonUrl: https://reptile-database.reptarium.cz/Centrochelys/sulcata
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 75
    lifespanYears: [50, 80]
    reproductiveMode: eggs
    incubationDays: 95
    citesAppendix: II
    temperature:
      day: [27, 33]
      night: [21, 25]
      baskingMax: 40
      derived: >-
        For this species, Austria's 2004 regulation gives 28 to 35 °C by day and a hot spot of up to 40 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 60]
    enclosure:
      sizeCm: [600, 400, 100]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: 14.25
      lon: 14.75
      label: Kanem, Chad
      source: gard_1_1
    cautions:
      - >-
        Reaches 40-90 kg, digs long burrows and breaks fences; an adult needs a heated building and a grazing
        paddock.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
      - Import into the USA is banned because of the risk of heartwater ticks.
    text:
      diet: >-
        Grass and grass hay should make up at least three quarters of the diet and be available all day. Add
        plantain, dandelion, mulberry and hibiscus leaves and prickly pear pads; hatchlings need these softer
        foods with finely cut grass. Give no fruit, legumes, dog food or cereals. Dust fresh food with calcium
        three times a week and a multivitamin weekly, and provide cuttlebone and a tray of clean water.
      breeding: >-
        Think hard before breeding, since rescues are full of unwanted adults. No cooling is needed: mating
        follows the rains or the end of summer, and males must live apart because they overturn and injure
        each other. Females dig a deep pit and lay 15-30 eggs, up to four times a season, so provide 60 cm of
        soil. Incubate at 29-31 °C for about 85-110 days.
      health: >-
        Sulcatas cannot hibernate and need a heated shed all winter. Rear youngsters at 70-80% humidity with
        daily soaks, because dryness causes pyramiding and bladder stones. Straining, gritty urates or
        dragging back legs can mean a stone and needs a vet promptly, as do nasal bubbles or a soft shell.
        They swallow plastic and stones, and can die if left overturned beneath a lamp or in the sun.
