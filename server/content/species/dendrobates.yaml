genus: Dendrobates
family: Dendrobatidae
species:
  - id: dendrobates-auratus
    scientificName: Dendrobates auratus
    commonName: Green and Black Dart Frog
    aliases: [Green and Black Poison Frog, Auratus]
    keepingRank: 21
    taxonUrl: https://amphibiaweb.org/species/1625
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 3.8
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 14
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [75, 95]
      derived: A range around the 85% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 8.75
      lon: -80.25
      label: Coclé, Panama
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not, but should still be moved in a cup, not
        by hand.
    text:
      diet: >-
        Give each adult about 20–30 flightless fruit flies four or five times a week, and feed froglets daily
        on small flies and springtails. Dust every meal with a fresh calcium and vitamin powder containing D3,
        with preformed vitamin A about twice a month. Bean beetles, aphids and pinhead crickets add variety.
        Shy forms feed best close to cover, so drop food on the leaf litter and keep dwarf woodlice breeding
        in it.
      breeding: >-
        Adults mature at 12–18 months. Heavier misting after a drier month starts the male's quiet buzz, and
        the female lays 4–12 eggs in a dish under a coconut hide. Rival females eat each other's eggs, so
        pairs do best. Eggs hatch in about two weeks at 22–24 °C. Rear the cannibalistic tadpoles singly on
        fish food with an almond leaf; they transform in 10–12 weeks. Do not cross locality forms.
      health: >-
        Heat above 29 °C or a dry tank can kill within hours. Provide drained soil, deep leaf litter and
        gentle airflow, since wet ground causes foot sores. Hiding is normal for many forms, but prominent hip
        bones suggest worms or bullying. Spasms point to calcium deficiency and missed prey to a lack of
        vitamin A. Quarantine and test newcomers, and see an exotics vet for weight loss, bloating, sores or
        constant soaking.
  - id: dendrobates-leucomelas
    scientificName: Dendrobates leucomelas
    commonName: Bumblebee Dart Frog
    aliases: [Yellow-banded Poison Frog, Yellow-headed Poison Frog, Leuc]
    keepingRank: 50
    taxonUrl: https://amphibiaweb.org/species/1638
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 3.5
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 14
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [70, 95]
      derived: A range around the 85% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 3.75
      lon: -63.75
      label: Roraima, Brazil
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not, but should still be moved in a cup, not
        by hand.
    text:
      diet: >-
        Flightless fruit flies of either size are the staple: about 20–30 per adult, four or five mornings a
        week. Froglets need springtails and small flies every day. Dust each meal with calcium and vitamins
        including D3, give preformed vitamin A about twice a month and replace opened powders every six
        months. Add aphids, bean beetles or pinhead crickets for variety. In a group, scatter food in several
        places so that nobody is crowded out.
      breeding: >-
        This species breeds seasonally. Give two or three months of lighter misting, with water always
        available, then mist and feed heavily. Males, mature at about a year, give a loud trill. Females lay
        2–10 eggs under a hide and may eat a rival's clutch. Eggs hatch in about two weeks. Rear tadpoles
        singly at 22–24 °C on fish food; they transform in two to three months and start on springtails.
      health: >-
        It is hardy and tolerates brief drier spells if damp hides remain, but heat above 29 °C is dangerous.
        It climbs well, so seal gaps in the lid. Sodden soil leads to foot infections, and stale supplements
        to spasms, poor aim and froglets with spindly front legs. Separate any frog that thins in a group. See
        an exotics vet for continued weight loss, bloating, sores or heavy shedding, and take fresh droppings
        for a worm check.
  - id: dendrobates-tinctorius
    scientificName: Dendrobates tinctorius
    commonName: Dyeing Dart Frog
    aliases: [Dyeing Poison Frog, Blue Poison Dart Frog, Azureus, Tinc, Dendrobates azureus]
    keepingRank: 19
    taxonUrl: https://amphibiaweb.org/species/1646
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 4.5
    lifespanYears: [10, 20]
    reproductiveMode: eggs
    incubationDays: 16
    citesAppendix: II
    temperature:
      day: [22, 26]
      night: [20, 23]
      baskingMax: null
    humidity:
      percent: [75, 95]
      derived: A range around the 85% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [60, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 1.75
      lon: -55.25
      label: Northern Pará, Brazil
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not, but should still be moved in a cup, not
        by hand.
    text:
      diet: >-
        Despite its size this frog prefers tiny prey, and plenty of it. Give each adult 30–50 flightless fruit
        flies four or five times a week, and feed froglets daily, as they lose condition quickly. Dust every
        meal with a fresh calcium and vitamin powder containing D3, and give preformed vitamin A about twice a
        month. Keep springtails and dwarf woodlice in the litter, and offer aphids or pinhead crickets as a
        change.
      breeding: >-
        Keep adults as a pair, because females fight. Males are slimmer, with wider front toe pads, and mature
        at 12–18 months. More misting and food bring clutches of 3–12 eggs in a dish under a coconut hide,
        hatching in 14–18 days. Rear the cannibalistic tadpoles singly at 22–24 °C on fish food for about
        three months. Rest the pair with a drier season each year, and never cross locality forms.
      health: >-
        Bullying is a frequent cause of death: females pin rivals down, even in water, and the loser starves.
        Separate any frog that hides or thins. Keep the tank below 29 °C, with dry leaf litter over drained
        soil to prevent foot sores. Seizures suggest calcium deficiency, and a tongue that fails to pick up
        flies a lack of vitamin A. See an exotics vet for these, or for bloating or sores, and test newcomers
        for worms and chytrid fungus.
  - id: dendrobates-truncatus
    scientificName: Dendrobates truncatus
    commonName: Yellow-striped Dart Frog
    aliases: [Yellow-striped Poison Frog]
    keepingRank: 550
    taxonUrl: https://amphibiaweb.org/species/1647
    habitat: rainforest
    activityPeriod: diurnal
    lifestyle: terrestrial
    adultLengthCm: 2.8
    lifespanYears: [10, 15]
    reproductiveMode: eggs
    incubationDays: 14
    citesAppendix: II
    temperature:
      day: [23, 27]
      night: [21, 24]
      baskingMax: null
    humidity:
      percent: [75, 95]
      derived: A range around the 85% optimum that Austria's 2004 regulation gives for this species
      derivedFrom: austria_annex_4
    enclosure:
      sizeCm: [45, 45, 45]
      type: terrarium
    uvb:
      zone: 1
      indexMax: 1
      derived: >-
        Dart frogs as a family are placed in Ferguson zone 1; the index is chosen to suit that zone.
      derivedFrom: animal_scene_2022
    range:
      lat: 7.25
      lon: -74.75
      label: Magdalena Valley, Colombia
      source: iucn_amphibians_2017
    cautions:
      - >-
        Wild-caught frogs carry skin toxins; captive-bred ones do not, but should still be moved in a cup, not
        by hand.
    notes:
      breeding: Lays 2–7 eggs under a hide. Rear the cannibalistic tadpoles singly.
