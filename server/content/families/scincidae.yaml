family: Scincidae
commonName: Skinks
order: Squamata
group: skinks
text:
  diet: >-
    Offer crickets, small roaches, locusts and soft larvae, each no longer than the head is wide. Feed
    juveniles daily and adults about three times a week, when they are active. Give the insects vegetables for
    a day first, dust them with calcium, and use a multivitamin every week or two. Keep waxworms as treats,
    and provide a shallow dish of clean water.
  breeding: >-
    Keep only one male, and separate any skinks that bite each other. Breeding usually follows about two
    cooler or drier months, when warmth and food increase. Give breeding females extra calcium and a quiet,
    damp retreat. Egg-laying species nest under bark or in moist soil; others bear live young. Rear babies
    separately on tiny insects, since adults may eat them.
  health: >-
    Many skinks are wild-caught, so quarantine them, check for mites and have droppings tested. Provide both
    damp and dry shelter: retained skin can cut off toes, while sodden bedding causes sores. Never hold the
    tail, which may drop. See a reptile vet for tremors, a soft jaw, blisters, wheezing, bite wounds or steady
    weight loss.
