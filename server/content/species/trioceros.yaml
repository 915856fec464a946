genus: Trioceros
family: Chamaeleonidae
text:
  diet: >-
    Offer flies, crickets, small roaches, locusts and silkworms fed on fresh greens, daily to juveniles and
    every other day to adults. These chameleons are sensitive to excess vitamins: dust lightly with plain
    calcium, and use a multivitamin with D3 only once a month. They drink slowly, so give long mistings
    morning and evening and run a dripper.
  breeding: >-
    House adults apart and introduce a full-grown female briefly, removing her if she darkens, rocks or gapes.
    Heavier misting after a drier spell encourages mating. Some species give birth to live young; the others
    need deep, damp soil for laying and cool incubation. Rear babies in small, cool, planted cages with
    frequent misting and fruit flies daily.
  health: >-
    Most of these chameleons come from cool forest and fail in warm rooms, so provide the night drop, high
    night humidity and moving air. Pale colour with gaping means overheating. Throat swelling suggests excess
    supplements or kidney disease, and imports need a faecal test. See a reptile vet promptly for sunken eyes,
    swollen mouth corners, daytime sleeping or a weak grip.
species:
  - id: trioceros-bitaeniatus
    scientificName: Trioceros bitaeniatus
    commonName: Side-striped Chameleon
    aliases: [Two-lined Chameleon]
    keepingRank: 264
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/bitaeniatus
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 15
    lifespanYears: [3, 5]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [21, 26]
      night: [13, 18]
      baskingMax: 30
    humidity:
      percent: [50, 75]
    enclosure:
      sizeCm: [45, 45, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 2.75
      lon: 34.75
      label: Karamoja, Uganda
      source: gard_1_1
    notes:
      breeding: Bears about 6-20 live young after four to six months.
  - id: trioceros-cristatus
    scientificName: Trioceros cristatus
    commonName: Crested Chameleon
    aliases: [Sail-backed Chameleon]
    keepingRank: 265
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/cristatus
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 25
    lifespanYears: [3, 6]
    reproductiveMode: eggs
    incubationDays: 245
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [18, 21]
      baskingMax: 27
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1.4
    range:
      lat: 2.25
      lon: 12.75
      label: Gabon and Cameroon border region
      source: gard_1_1
    notes:
      breeding: Lays about 12-35 eggs, which take around eight months at 21-23 °C.
      health: It lives low in deep shade and avoids bright light.
  - id: trioceros-deremensis
    scientificName: Trioceros deremensis
    commonName: Usambara Three-horned Chameleon
    aliases: [Wavy Chameleon, Giant Three-horned Chameleon]
    keepingRank: 220
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/deremensis
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 32
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 135
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [16, 19]
      baskingMax: 27
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [75, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: -5.1
      lon: 38.63
      label: East Usambara Mountains, Tanzania
    notes:
      breeding: Lays about 10-40 eggs, which take four to five months at 20-23 °C.
      health: It moves little and easily becomes obese.
  - id: trioceros-ellioti
    scientificName: Trioceros ellioti
    commonName: Elliot's Chameleon
    aliases: [Montane Side-striped Chameleon]
    keepingRank: 280
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/ellioti
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 17
    lifespanYears: [3, 5]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [21, 25]
      night: [13, 17]
      baskingMax: 29
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [45, 45, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: -2.25
      lon: 28.8
      label: Kivu highlands, Democratic Republic of the Congo
    notes:
      breeding: Bears about 5-15 live young after three to five months.
  - id: trioceros-feae
    scientificName: Trioceros feae
    commonName: Bioko Montane Chameleon
    aliases: [Fea's Chameleon]
    keepingRank: 740
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/feae
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 19
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    citesAppendix: II
    temperature:
      day: [19, 23]
      night: [13, 17]
      baskingMax: 26
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 3.55
      lon: 8.75
      label: Bioko, Equatorial Guinea
    notes:
      breeding: Lays a small clutch, recorded as three to five eggs. Incubate at 19-21 °C.
  - id: trioceros-fuelleborni
    scientificName: Trioceros fuelleborni
    commonName: Poroto Three-horned Chameleon
    aliases: [Ngosi Volcano Chameleon, Fuelleborn's Chameleon]
    keepingRank: 727
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/fuelleborni
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 21
    lifespanYears: [3, 6]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [18, 23]
      night: [10, 15]
      baskingMax: 27
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -9.25
      lon: 33.25
      label: Mbeya highlands, Tanzania
      source: gard_1_1
    notes:
      breeding: Bears about 5-15 live young after roughly six months.
  - id: trioceros-hoehnelii
    scientificName: Trioceros hoehnelii
    commonName: Helmeted Chameleon
    aliases: [High-casqued Chameleon, Von Höhnel's Chameleon, Chamaeleo hoehnelii]
    keepingRank: 118
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/hoehnelii
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 21
    lifespanYears: [3, 6]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [19, 24]
      night: [10, 15]
      baskingMax: 29
      derived: >-
        For this species, Austria's 2004 regulation gives 20 to 25 °C by day, 5 to 15 °C at night and a hot
        spot of up to 30 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: 0.25
      lon: 36.25
      label: Central highlands, Kenya
      source: gard_1_1
    cautions:
      - Needs nights of 15 °C or less, which most homes cannot provide without cooling.
    text:
      diet: >-
        Offer small prey, particularly flies, young crickets, roach nymphs and small silkworms, in the morning
        so that it can bask and digest before the cold night. Feed juveniles daily and adults four or five
        insects every other day. Give the insects greens first, dust lightly with plain calcium, and use a
        multivitamin with D3 just once a month. Mist at dawn and dusk and run a slow dripper.
      breeding: >-
        Introduce a female of about a year old to the male under supervision, and part them if she darkens or
        gapes. No winter rest is needed, but cold nights are. After about five to seven months she bears 7-20
        live young, and stored sperm may give a second litter. Provide her with a reliable basking perch. Move
        the babies to small, cool, planted cages and feed fruit flies daily.
      health: >-
        This highland chameleon basks in strong sun but sleeps in near-freezing air, and slowly declines if
        nights stay warm. Turning almost black in the morning is normal basking; turning pale and gaping means
        overheating. Stale air causes eye and lung infections, and excess vitamins cause throat swelling. Have
        imports tested for parasites. See a reptile vet promptly for sunken eyes, mucus, swollen mouth corners
        or daytime sleeping.
  - id: trioceros-jacksonii
    scientificName: Trioceros jacksonii
    commonName: Jackson's Chameleon
    aliases: [Three-horned Chameleon, Chamaeleo jacksonii]
    keepingRank: 16
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/jacksonii
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 28
    lifespanYears: [5, 9]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [12, 17]
      baskingMax: 29
    humidity:
      percent: [60, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -0.4
      lon: 37.5
      label: Mount Kenya foothills, Kenya
    cautions:
      - Needs cool nights and can die in air above 29 °C.
    text:
      diet: >-
        Offer small crickets, flies, roaches, silkworms and occasional captive-bred snails. Feed juveniles
        daily and adults four or five items every other day. This mountain species is sensitive to excess
        vitamins, so feed the insects well on greens, dust lightly with plain calcium, and use a multivitamin
        with D3 only once a month. It drinks slowly: give long mistings morning and evening and run a dripper
        over the leaves.
      breeding: >-
        Introduce a female of at least a year old to the male briefly, removing her if she darkens, rocks or
        gapes. After six to nine months she gives birth to 8-30 live young, dropped in membranes onto the
        foliage. Stored sperm can produce another litter without mating. Move the babies at once to small
        planted cages, mist them often and feed fruit flies and hatchling crickets daily.
      health: >-
        Warm nights and dehydration cause most losses, so ensure a nightly drop below 18 °C with high
        humidity. Pale colour with gaping means overheating: cool the cage at once. The glands at the corners
        of the mouth are prone to infection and swell with pus. Throat swelling suggests excess supplements or
        kidney trouble. See a reptile vet for either swelling, sunken eyes, a weak grip or daytime sleeping.
  - id: trioceros-johnstoni
    scientificName: Trioceros johnstoni
    commonName: Johnston's Chameleon
    aliases: [Ruwenzori Three-horned Chameleon]
    keepingRank: 696
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/johnstoni
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 27
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 115
    citesAppendix: II
    temperature:
      day: [19, 24]
      night: [12, 17]
      baskingMax: 28
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 0.35
      lon: 30
      label: Rwenzori Mountains, Uganda
    notes:
      breeding: Lays about 8-20 large eggs, which take around four months at 19-22 °C.
  - id: trioceros-melleri
    scientificName: Trioceros melleri
    commonName: Meller's Chameleon
    aliases: [Giant One-horned Chameleon, Chamaeleo melleri]
    keepingRank: 163
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/melleri
    habitat: savanna
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 55
    lifespanYears: [8, 12]
    reproductiveMode: eggs
    incubationDays: 140
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [16, 20]
      baskingMax: 31
    humidity:
      percent: [55, 80]
    enclosure:
      sizeCm: [150, 90, 180]
      type: terrarium
    uvb:
      zone: 3
      indexMax: 3
    range:
      lat: -11.75
      lon: 37.75
      label: Niassa, Mozambique
      source: gard_1_1
    notes:
      diet: Give large locusts and roaches, and showers lasting at least 15 minutes.
      breeding: Lays about 30-80 eggs, which take four to five months at 23-25 °C.
      health: Black spotting signals stress, and imported adults often fail to settle.
  - id: trioceros-montium
    scientificName: Trioceros montium
    commonName: Cameroon Sailfin Chameleon
    aliases: [Mountain Chameleon, Cameroon Two-horned Chameleon, Chamaeleo montium]
    keepingRank: 192
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/montium
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 23
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 135
    citesAppendix: II
    temperature:
      day: [20, 25]
      night: [15, 18]
      baskingMax: 27
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [60, 60, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 4.15
      lon: 9.23
      label: Mount Cameroon, Cameroon
    notes:
      breeding: Lays about 5-12 eggs, which take four to five months at 20-22 °C.
  - id: trioceros-pfefferi
    scientificName: Trioceros pfefferi
    commonName: Pfeffer's Chameleon
    aliases: [Bakossi Two-horned Chameleon]
    keepingRank: 458
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/pfefferi
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 18
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 141
    citesAppendix: II
    temperature:
      day: [18, 23]
      night: [13, 17]
      baskingMax: 26
    humidity:
      percent: [75, 95]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 4.8
      lon: 9.7
      label: Mount Kupe, Cameroon
    notes:
      breeding: Lays 6-12 eggs, which take about five months at 19-21 °C.
  - id: trioceros-quadricornis
    scientificName: Trioceros quadricornis
    commonName: Four-horned Chameleon
    aliases: [Chamaeleo quadricornis]
    keepingRank: 107
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/quadricornis
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 33
    lifespanYears: [4, 7]
    reproductiveMode: eggs
    incubationDays: 150
    citesAppendix: II
    temperature:
      day: [19, 24]
      night: [12, 16]
      baskingMax: 28
      derived: >-
        For this species, Austria's 2004 regulation gives 20 to 25 °C by day, 10 to 15 °C at night and a hot
        spot of up to 33 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [75, 90]
    enclosure:
      sizeCm: [75, 60, 120]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: 5.02
      lon: 9.83
      label: Manengouba Mountains, Cameroon
    cautions:
      - Needs cool nights and can die in air above 28 °C.
    text:
      diet: >-
        Feed crickets, flies, roaches, small locusts and silkworms, raised on fresh greens. Juveniles eat
        daily, and adults need about four insects every other day. Dust lightly with plain calcium and give a
        multivitamin with D3 only once a month, because this species readily develops swelling from excess
        supplements. It needs a great deal of water: provide long, fine mistings two or three times a day and
        a dripper.
      breeding: >-
        Pair adults over a year old during a period of heavier misting, and separate them once the female
        darkens and rejects the male. About two months later she buries 8-18 eggs in damp soil 15-20 cm deep,
        and may lay two or three clutches a year. Incubate at 19-22 °C for about five months; warmth above 24
        °C kills embryos. Keep hatchlings cool and humid, and feed them fruit flies.
      health: >-
        A cloud-forest animal, it dehydrates rapidly in warm, dry rooms and can suffer lasting kidney damage.
        Provide dense shade, humid nights and steady ventilation, and let its perches dry so that the feet
        stay healthy. Imports often carry lungworms and gut parasites. See a reptile vet promptly for sunken
        eyes, a fluid collar around the throat, swollen feet, gaping with mucus or a female that cannot lay.
  - id: trioceros-rudis
    scientificName: Trioceros rudis
    commonName: Coarse Chameleon
    aliases: [Ruwenzori Side-striped Chameleon, Rudis Chameleon]
    keepingRank: 260
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/rudis
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 15
    lifespanYears: [3, 5]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [18, 23]
      night: [10, 15]
      baskingMax: 28
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [45, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 0.37
      lon: 29.95
      label: Rwenzori Mountains, Uganda
    notes:
      breeding: >-
        Bears about 5-15 live young. Animals traded under this name are often the related Trioceros sternfeldi.
  - id: trioceros-werneri
    scientificName: Trioceros werneri
    commonName: Werner's Three-horned Chameleon
    aliases: [Werner's Chameleon]
    keepingRank: 266
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/werneri
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 22
    lifespanYears: [3, 6]
    reproductiveMode: live
    citesAppendix: II
    temperature:
      day: [18, 23]
      night: [11, 16]
      baskingMax: 27
    humidity:
      percent: [70, 90]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: -8.2
      lon: 35.95
      label: Udzungwa Mountains, Tanzania
    notes:
      breeding: Bears about 15-23 live young after six months or more.
  - id: trioceros-wiedersheimi
    scientificName: Trioceros wiedersheimi
    commonName: Wiedersheim's Chameleon
    aliases: [Mount Lefo Chameleon, Peacock Chameleon]
    keepingRank: 667
    taxonUrl: https://reptile-database.reptarium.cz/Trioceros/wiedersheimi
    habitat: mountain
    activityPeriod: diurnal
    lifestyle: arboreal
    adultLengthCm: 18
    lifespanYears: [3, 5]
    reproductiveMode: eggs
    incubationDays: 152
    citesAppendix: II
    temperature:
      day: [19, 24]
      night: [12, 16]
      baskingMax: 28
    humidity:
      percent: [65, 85]
    enclosure:
      sizeCm: [60, 45, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 3
    range:
      lat: 6.25
      lon: 10.25
      label: Bamenda Highlands, Cameroon
      source: gard_1_1
    notes:
      breeding: Lays 7-11 eggs, which take about five months at 19-21 °C.
