family: Anolidae
commonName: Anoles
order: Squamata
group: iguanas
text:
  diet: >-
    Offer crickets, small roaches, flies and other gut-loaded insects no longer than the head is wide, daily
    for youngsters and every other day for adults. Dust with calcium at most meals and a multivitamin once a
    fortnight. Many anoles also lick a little fruit purée. Spray the leaves morning and evening, since they
    seldom drink from a dish.
  breeding: >-
    Keep only one male in an enclosure. Longer days, warmth and heavier spraying after two slightly cooler
    months start his dewlap displays. Females lay single eggs through the warm season in damp soil or plant
    pots and need extra calcium throughout. Incubate at 25-28 °C in damp vermiculite, and rear hatchlings on
    fruit flies or tiny crickets away from the adults.
  health: >-
    Sunken eyes and stuck shed point to dehydration; a soft jaw, tremors or weak grip to too little calcium or
    UVB. A lizard that stays dark and hidden is cold, bullied or ill. Handle as little as possible and have
    the droppings of imports checked for parasites. See a vet for a rubbed snout, swollen mouth or weight
    loss.
