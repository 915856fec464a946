family: Eublepharidae
commonName: Eyelid Geckos
order: Squamata
group: geckos
text:
  diet: >-
    Offer live crickets, small roaches and soft larvae after dark, each no longer than the gap between the
    eyes. Feed juveniles daily and adults two or three times a week. Give the insects vegetables and dry
    feeder food for a day first, dust them with calcium, and use a multivitamin containing vitamin A weekly.
    Keep a shallow water dish filled.
  breeding: >-
    Breed only mature, well-conditioned animals, and never house males together. About two months kept 4 °C
    cooler with shorter days, followed by warmth and more food, brings them into season. Females bury
    soft-shelled eggs several times a season, so supply a box of damp soil and extra calcium. Incubate the
    eggs unturned in slightly moist vermiculite.
  health: >-
    Skin retained on the toes or inside the eyelids is the commonest problem, so always provide a damp hide.
    Soft jaws and bent limbs point to metabolic bone disease. Have imports screened for parasites, and never
    grasp the tail, which drops. See a reptile vet for a thinning tail, a closed eye, loose droppings or a
    female straining without laying.
