family: Chamaeleonidae
commonName: Chameleons
order: Squamata
group: chameleons
text:
  diet: >-
    Offer crickets, flies, small roaches, locusts and silkworms that have been fed on fresh greens, none
    longer than the gap between the eyes. Feed juveniles daily and adults a few insects every other day. Dust
    lightly with plain calcium, and use a multivitamin with vitamin A and D3 once or twice a month. Mist
    morning and evening and run a dripper, as chameleons ignore bowls.
  breeding: >-
    House adults separately and introduce the female only briefly, removing her if she darkens, rocks or
    gapes. Increased misting and food after a cooler, drier season encourage mating. Egg-laying females need
    privacy and damp sandy soil deeper than their body length, even when unmated. Incubate eggs unturned in
    slightly moist vermiculite, and rear the young in small planted cages on fruit flies.
  health: >-
    Chameleons hide illness until late. Sunken eyes and orange urates indicate dehydration, while bent limbs
    or a weak grip point to metabolic bone disease. Stagnant wet air causes respiratory infection, and imports
    need a faecal test. Keep each alone and handle rarely. See a reptile vet within a day for daytime
    sleeping, gaping with mucus, falls or digging without laying.
