family: Homalopsidae
commonName: Mud Snakes
order: Squamata
group: snakes
text:
  diet: >-
    Feed whole fish in the water, about twice a week for youngsters and weekly for adults. Use quarantined
    mollies, guppies or small tilapia, thawed where the snake accepts them and live only where lawful. Avoid
    goldfish and minnows, which destroy vitamin B1. Varied whole fish need no supplement. Feed tank mates
    apart and remove leftovers.
  breeding: >-
    Mud snakes mate and give birth in the water. Settled, well-fed pairs may breed when the level is raised
    after two months of shallower, slightly cooler water. Pregnancy lasts roughly four to six months. Move the
    live young to a warm, shallow tank with plants reaching the surface, and feed them fish fry.
  health: >-
    White patches and ulcers follow poor water or rough handling and need a vet promptly. Use a mature filter
    with gentle flow, keep ammonia and nitrite at zero, and add leaves to keep the water slightly acidic.
    Guard the heater and seal the lid. Imports need parasite tests; tremors suggest vitamin B1 deficiency and
    need same-day care.
