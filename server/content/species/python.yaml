genus: Python
family: Pythonidae
species:
  - id: python-anchietae
    scientificName: Python anchietae
    commonName: Angolan Python
    aliases: [Anchieta's Dwarf Python]
    keepingRank: 353
    taxonUrl: https://reptile-database.reptarium.cz/Python/anchietae
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: rock_dwelling
    adultLengthCm: 150
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [25, 30]
      night: [21, 24]
      baskingMax: 34
    humidity:
      percent: [40, 55]
    enclosure:
      sizeCm: [150, 75, 75]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: -18.75
      lon: 15.75
      label: Northern Namibia
      source: gard_1_1
    notes:
      breeding: Clutches are small, usually 4 to 8 large eggs. Females mature at about four years.
      health: "It comes from dry rocky country: keep the bedding dry and offer one humid hide."
  - id: python-bivittatus
    scientificName: Python bivittatus
    commonName: Burmese Python
    aliases: [Burm, Python molurus bivittatus]
    keepingRank: 68
    taxonUrl: https://reptile-database.reptarium.cz/Python/bivittatus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 400
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 30]
      night: [23, 26]
      baskingMax: 34
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 30 °C by day, 20 to 24 °C at night and a hot
        spot of up to 35 °C. Figures here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      derived: >-
        For this species, Austria's 2004 regulation gives 60 to 90%. The narrower range here is an estimate of
        current practice.
      derivedFrom: austria_annex_3
    enclosure:
      sizeCm: [400, 180, 180]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 1
    range:
      lat: 21.25
      lon: 100.75
      label: Luang Namtha, Laos
      source: gard_1_1
    cautions:
      - >-
        A giant constrictor that can kill a person: lock the enclosure, keep children and pets away, and never
        handle or feed it alone.
      - "Some countries and states ban it or require a licence: check before buying."
    text:
      diet: >-
        Start hatchlings on thawed adult mice or weaned rats every 7 to 10 days, then move through large rats
        to rabbits and whole poultry. An adult needs one meal of about 5% of its weight every 3 to 5 weeks,
        with no supplements. Burmese pythons eat whenever food appears and quickly grow obese. Use long tongs,
        wash off prey scent, and signal handling with the touch of a hook.
      breeding: >-
        Breed only with homes arranged, because rescues are full of unwanted adults. Females mature at about
        four years and 3 m. Stop feeding and lower nights to 21 to 22 °C for eight weeks in winter, keeping
        daytime heat, then pair. The female lays 20 to 60 eggs in spring and guards them, shivering to make
        heat. At 31 to 32 °C they hatch in 58 to 65 days.
      health: >-
        This species is especially prone to pneumonia in cool or stale air. A raised head, wheezing, a puffed
        throat or thick mucus needs a vet promptly. Obesity shows as skin folds and spread scales and damages
        the heart and liver. Lying on soiled bedding causes scale rot, and pushing at doors injures the snout.
        Guard every heater, provide a soaking tub, and find a vet who treats giant snakes before you need one.
  - id: python-breitensteini
    scientificName: Python breitensteini
    commonName: Borneo Short-tailed Python
    aliases: [Borneo Python, Python curtus breitensteini]
    keepingRank: 210
    taxonUrl: https://reptile-database.reptarium.cz/Python/breitensteini
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 145
    lifespanYears: [20, 28]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 28]
      night: [24, 26]
      baskingMax: 30
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [180, 90, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 0.25
      lon: 114.25
      label: Central Borneo, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    notes:
      diet: One medium or large rat every 2 to 3 weeks is enough for this sedentary snake.
      breeding: Lays 10 to 20 eggs. Lower nights only to about 23 °C, and incubate at 30 to 31 °C.
      health: It tolerates heat poorly. Holding faeces for two months or more is normal.
  - id: python-brongersmai
    scientificName: Python brongersmai
    commonName: Blood Python
    aliases: [Red Blood Python, Malaysian Blood Python, Python curtus brongersmai]
    keepingRank: 47
    taxonUrl: https://reptile-database.reptarium.cz/Python/brongersmai
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 150
    lifespanYears: [20, 28]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 28]
      night: [24, 26]
      baskingMax: 30
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [180, 90, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 3.75
      lon: 98.75
      label: North Sumatra, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    text:
      diet: >-
        Blood pythons are ambush hunters with a very slow metabolism. Give hatchlings a thawed small mouse or
        rat pup weekly, juveniles a rat every 10 to 14 days, and adults one medium or large rat every 2 to 3
        weeks. Whole prey needs no supplement. The body is naturally stout, but the line of the spine should
        remain visible. They drink heavily, so renew a large water bowl every day or two.
      breeding: >-
        Pair females from about four years old, judging by muscle rather than weight. From late autumn shorten
        the day and let nights fall to about 23 °C for two to three months, feeding lightly. The female lays
        12 to 30 large eggs some 30 to 45 days after her post-ovulation shed. Incubate at 30 to 31 °C for 58
        to 65 days. Hatchlings may not shed for three months but feed before then.
      health: >-
        Too much heat makes this snake restless and defensive, while wet, stagnant air leads to pneumonia and
        scale rot. Keep the bedding surface dry and ventilate well. Dented, crinkled scales point to
        dehydration. Going two or three months without passing faeces is normal, but straining or a hard
        swelling above the vent needs a vet, as do wheezing and mucus. Always support the heavy body with both
        hands when lifting.
  - id: python-curtus
    scientificName: Python curtus
    commonName: Sumatran Short-tailed Python
    aliases: [Black Blood Python, Sumatra Python]
    keepingRank: 54
    taxonUrl: https://reptile-database.reptarium.cz/Python/curtus
    habitat: rainforest
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 135
    lifespanYears: [20, 28]
    reproductiveMode: eggs
    incubationDays: 62
    citesAppendix: II
    temperature:
      day: [26, 28]
      night: [24, 26]
      baskingMax: 30
    humidity:
      percent: [60, 75]
    enclosure:
      sizeCm: [150, 75, 60]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 1
      indexMax: 0.7
    range:
      lat: 1.25
      lon: 99.25
      label: North Sumatra, Indonesia
      source: gard_1_1
    cautions:
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
    text:
      diet: >-
        Offer thawed rodents on tongs in the evening, close to where the snake lies buried in leaves.
        Hatchlings take a small mouse weekly; adults need only one medium rat every 2 to 3 weeks, with an
        occasional quail. No supplement is needed with whole prey. This is the smallest short-tailed python
        and it fattens easily, so cut back if the spine sits in a groove. Keep fresh water available at all
        times.
      breeding: >-
        Females are ready at three to four years. A slight seasonal change is enough: shorten the day and
        lower nights to about 23 °C for eight to ten weeks, introducing the male for a few days at a time.
        Expect 10 to 20 eggs, laid in damp moss five or six weeks after the post-ovulation shed. They hatch in
        about 60 to 65 days at 30 to 31 °C. Do not cross with blood or Borneo pythons.
      health: >-
        Sustained air temperatures above 30 °C stress this forest species, and cold, soaked bedding causes
        belly blisters and lung infections. Clicking, wheezing or mucus needs a vet promptly. Dry air leaves
        creased scales and retained eye caps, so offer a damp hide and a bowl big enough to soak in. Faeces
        may be held for months without harm; see a vet if the snake strains. Have imports tested for worms and
        checked for ticks.
  - id: python-molurus
    scientificName: Python molurus
    commonName: Indian Python
    aliases: [Indian Rock Python, Python molurus molurus]
    keepingRank: 110
    taxonUrl: https://reptile-database.reptarium.cz/Python/molurus
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 320
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 60
    citesAppendix: I
    temperature:
      day: [26, 31]
      night: [22, 25]
      baskingMax: 35
      derived: >-
        For the subspecies pimbura, Austria's 2004 regulation gives 29 to 31 °C by day, 23 to 25 °C at night
        and a hot spot of up to 35 °C. Figures here that differ or are added are estimates of current
        practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [50, 70]
    enclosure:
      sizeCm: [330, 150, 150]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 22.75
      lon: 78.25
      label: Madhya Pradesh, India
      source: gard_1_1
    cautions:
      - >-
        A giant constrictor that can kill a person: lock the enclosure, keep children and pets away, and never
        handle or feed it alone.
      - >-
        CITES Appendix I: buy only captive-bred animals with the certificates and marking that your country
        requires.
    text:
      diet: >-
        Feed thawed whole prey from long tongs. Hatchlings take mice or weaned rats every 7 to 10 days,
        juveniles rats or quail every two weeks, and adults a rabbit or chicken of about 5% of their weight
        every 3 to 5 weeks. Supplements are unnecessary. Appetite drops naturally in winter. Keep the body
        muscular rather than round, and never reach into the enclosure while smelling of prey.
      breeding: >-
        Use documented, unrelated adults of at least four years, and never cross them with Burmese pythons.
        Stop feeding and give eight to ten weeks of winter nights near 20 °C with daytime basking, pairing
        during this period. The female lays 15 to 50 eggs three to four months after mating and broods them by
        shivering. They hatch in about 60 days at 31 to 32 °C. Offspring need their own CITES paperwork.
      health: >-
        Cold, damp conditions cause respiratory infection, shown by wheezing, mucus and a raised head; see a
        vet promptly. Red or cheesy gums indicate mouth rot, which often follows a strike at the glass.
        Overfed adults develop fatty liver disease. Provide a dry resting place, a soaking tub and guarded
        heaters, because heavy snakes burn before they move. Captive lines are small, so check youngsters for
        spinal kinks and eye defects.
  - id: python-regius
    scientificName: Python regius
    commonName: Ball Python
    aliases: [Royal Python, Royal]
    keepingRank: 2
    taxonUrl: https://reptile-database.reptarium.cz/Python/regius
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 120
    lifespanYears: [20, 35]
    reproductiveMode: eggs
    incubationDays: 58
    citesAppendix: II
    temperature:
      day: [24, 30]
      night: [23, 25]
      baskingMax: 32
      derived: >-
        The RSPCA gives a cool end of 24 to 26 °C and a basking end of 30 to 32 °C; the night range is an
        estimate
      derivedFrom: rspca_royal_python
    humidity:
      percent: [50, 60]
      published: rspca_royal_python
    enclosure:
      sizeCm: [120, 60, 60]
      type: terrarium
      derived: The RSPCA minimum of 120 × 40 × 40 cm, made wider and taller for hides and climbing
      derivedFrom: rspca_royal_python
    uvb:
      zone: 1
      indexMax: 1
      derived: The RSPCA gives a basking UV index of 1, which falls in zone 1
      derivedFrom: rspca_royal_python
    range:
      lat: 7.75
      lon: 8.25
      label: Benue State, Nigeria
      source: gard_1_1
    text:
      diet: >-
        Feed thawed mice, rats or multimammate mice no wider than the thickest part of the body. Hatchlings
        eat weekly, juveniles every 10 to 14 days, and adults take one small or medium rat every 2 to 4 weeks.
        Warm the prey and offer it on tongs after dark. Whole prey needs no supplement. Healthy adults often
        fast for months in winter: check temperatures and hides, weigh monthly, and offer food only
        fortnightly.
      breeding: >-
        Females should be at least three years old and about 1,500 g; males about 700 g. From November, lower
        nights by 2 to 3 °C and pair for a few days each month. About 30 days after her post-ovulation shed
        the female lays 4 to 10 eggs, which hatch in 55 to 60 days at 31 to 32 °C. Do not breed spider,
        champagne or related morphs, which inherit a balance disorder.
      health: >-
        Wheezing, bubbles or open-mouthed breathing suggest a respiratory infection, often nidovirus, and need
        a vet promptly. Patchy sheds and retained eye caps mean dry air: provide a damp moss hide and raise
        humidity to about 80% during shedding. Wet bedding causes red, blistered belly scales, and constant
        soaking suggests mites. Head wobble is inherited in spider morphs. See a vet for burns, swollen gums
        or a fast that costs over 10% of body weight.
  - id: python-sebae
    scientificName: Python sebae
    commonName: African Rock Python
    aliases: [Central African Rock Python]
    keepingRank: 119
    taxonUrl: https://reptile-database.reptarium.cz/Python/sebae
    habitat: savanna
    activityPeriod: nocturnal
    lifestyle: terrestrial
    adultLengthCm: 400
    lifespanYears: [20, 30]
    reproductiveMode: eggs
    incubationDays: 80
    citesAppendix: II
    temperature:
      day: [26, 31]
      night: [22, 25]
      baskingMax: 35
      derived: >-
        For this species, Austria's 2004 regulation gives 24 to 30 °C and a hot spot of up to 35 °C. Figures
        here that differ or are added are estimates of current practice.
      derivedFrom: austria_annex_3
    humidity:
      percent: [60, 80]
      published: austria_annex_3
    enclosure:
      sizeCm: [400, 180, 180]
      type: terrarium
      derived: >-
        Extended from the RSPCA's rule for corn snakes, which does not cover this species: the snake's length,
        by a third of it in width and height. Any extra space is an estimate.
      derivedFrom: rspca_corn_snake
    uvb:
      zone: 2
      indexMax: 2
    range:
      lat: 4.75
      lon: 16.75
      label: Western Central African Republic
      source: gard_1_1
    cautions:
      - >-
        A giant constrictor that can kill a person: lock the enclosure, keep children and pets away, and never
        handle or feed it alone.
      - >-
        Long teeth and a fast strike give deep bites: move it with a hook and keep your face out of range.
      - "Some countries and states ban it or require a licence: check before buying."
    text:
      diet: >-
        Hatchlings are large enough for thawed adult mice or small rats every 7 to 10 days. Move on to large
        rats and quail fortnightly, then give adults a rabbit or chicken of about 5% of body weight every 3 to
        5 weeks. Whole prey needs no supplement. The feeding strike is explosive and long, so use long tongs
        and a shield, with a second adult present, and never feed by hand.
      breeding: >-
        Only specialists with homes arranged should breed this species. Pair adults of four to five years
        during two months of shorter days and nights near 21 °C, with food withheld. The female lays 20 to 50
        eggs, sometimes many more, and defends them fiercely, so removing a clutch takes two experienced
        people. Incubate at 31 °C for about 70 to 85 days and rear the hatchlings separately.
      health: >-
        Nervous animals strike at glass and push at vents, breaking teeth and starting mouth rot: give deep
        hides and cover part of the front. Imports often carry ticks, worms and tongue worms, which can infect
        people, so quarantine them and arrange faecal tests. Wheezing, mucus, swollen gums or blistered belly
        scales need a vet experienced with giant snakes. A lockable shift box makes cleaning and examination
        much safer.
