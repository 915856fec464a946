family: Lacertidae
commonName: Wall Lizards and Relatives
order: Squamata
group: other
text:
  diet: >-
    Feed small, gut-loaded crickets, roach nymphs, flies, woodlice and beetle larvae, daily for youngsters and
    about four times a week for adults. Prey should be no longer than the head is wide. Dust with calcium at
    most meals and a multivitamin fortnightly. Spray lightly each morning so that they can lap droplets, and
    provide a shallow dish.
  breeding: >-
    Temperate species need a cold winter rest to breed, while tropical ones respond to more spraying after a
    drier spell. Keep one male to an enclosure. Females lay several clutches a season and need extra calcium
    and a warm patch of damp sand or moss. Incubate at 26-29 °C and rear hatchlings apart from the adults.
  health: >-
    Bright light and UVB are essential; without them these lizards develop tremors, kinked backs and soft
    jaws, especially females after laying. They drop their tails when grabbed. Check imports for ticks behind
    the front legs and have droppings tested. See a vet for warty growths, swollen eyes, mouth sores, sunken
    flanks or retained eggs.
