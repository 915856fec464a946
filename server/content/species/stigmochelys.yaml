genus: Stigmochelys
family: Testudinidae
species:
  - id: stigmochelys-pardalis
    scientificName: Stigmochelys pardalis
    commonName: Leopard Tortoise
    aliases: [Geochelone pardalis, Psammobates pardalis]
    keepingRank: 44
    taxonUrl: https://reptile-database.reptarium.cz/Stigmochelys/pardalis
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 45
    lifespanYears: [50, 80]
    reproductiveMode: eggs
    incubationDays: 150
    citesAppendix: II
    temperature:
      day: [25, 32]
      night: [20, 24]
      baskingMax: 38
      derived: >-
        For this species, Austria's 2004 regulation gives 28 to 35 °C by day and a hot spot of up to 40 °C.
        Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [40, 65]
    enclosure:
      sizeCm: [400, 250, 80]
      type: terrarium
      derived: >-
        Extended from the German rule for Hermann's tortoise, which does not cover this species: a floor at
        least eight shell lengths long and four wide. The height is an estimate.
      derivedFrom: bmel_quote_tortoise
    uvb:
      zone: 3
      indexMax: 5
    range:
      lat: -12.25
      lon: 32.25
      label: Muchinga Province, Zambia
      source: gard_1_1
    cautions:
      - Commonly reaches 15-20 kg and needs a heated room or shed with summer grazing.
      - Import into the USA is banned because of the risk of heartwater ticks.
      - >-
        Tortoises often carry Salmonella: wash your hands after contact, and keep the animal away from
        kitchens and children under five.
    text:
      diet: >-
        Feed mainly mixed grasses and soft meadow hay, available all day, with plantain, dandelion, sow
        thistle, mulberry leaves and prickly pear pads making up about a third. Fruit and high-protein foods
        cause diarrhoea and kidney strain. Calcium needs are high: dust food three or four times a week and
        leave cuttlebone out. Add a multivitamin weekly, provide shallow water and soak youngsters daily in
        their first year.
      breeding: >-
        Adults breed from about 25-30 cm without hibernation, usually as warmth and rainfall increase. Males
        trail and butt females, which need time apart to feed. A female lays 6-20 eggs every month or so, up
        to five times, in soil at least 35 cm deep. Eggs hatch in roughly 120-180 days at 29-31 °C; those of
        southern stock may need several cool weeks before they develop.
      health: >-
        Chest infections follow cold, damp nights, so keep this tortoise warm all year and never hibernate it.
        Hatchlings pyramid badly when reared dry and need 70-80% humidity with steady warmth. Keep it away
        from other species, as mycoplasma passes easily and lingers for life. A bubbling nose, puffy eyes,
        open-mouthed breathing, straining, a soft shell or a week without food calls for a reptile vet.
