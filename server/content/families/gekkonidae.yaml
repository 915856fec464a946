family: Gekkonidae
commonName: Typical Geckos
order: Squamata
group: geckos
text:
  diet: >-
    Offer live crickets, small roaches, flies and moths, each no longer than the gap between the eyes, at the
    time of day when the gecko is active. Feed juveniles daily and adults about three times a week. Give the
    insects vegetables for a day first, dust them with calcium, and use a multivitamin every week or two.
    Spray a surface for drinking and provide a shallow dish.
  breeding: >-
    Keep only one male in an enclosure, and separate any animals that fight. Breeding follows six to eight
    slightly cooler weeks, once day length, warmth and food increase. Females lay brittle, hard-shelled eggs
    every few weeks and need a dish of calcium. Incubate loose eggs unturned on a dry surface in humid air;
    cover glued eggs where they are. Rear hatchlings away from adults.
  health: >-
    Many of these geckos are wild-caught, so quarantine for three months, check skin folds for red mites and
    have droppings tested. Laying females quickly run short of calcium, which shows as tremors, a soft jaw or
    a kinked tail. Move them in a tub, as skin tears and tails drop. See a reptile vet for those signs, weight
    loss, wounds or skin stuck around the toes.
