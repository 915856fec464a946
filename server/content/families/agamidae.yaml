family: Agamidae
commonName: Agamas and Dragons
order: Squamata
group: agamas
text:
  diet: >-
    Offer crickets, locusts, roaches and flies in the morning, once the lizard has warmed up, each no longer
    than the gap between the eyes. Feed juveniles daily and adults every other day. Give the insects
    vegetables first, dust them with calcium, and use a multivitamin every week or two. Keep fatty larvae as
    treats. Spray the furnishings for drinking and provide fresh water.
  breeding: >-
    Keep only one male, with enough basking places for every animal, and separate any that are harassed.
    Breeding follows a cooler or drier spell of about two months, when day length and food increase. Females
    dig a nest and need at least 15-20 cm of damp sandy soil and extra calcium. Incubate the soft-shelled eggs
    unturned in moist vermiculite, and rear the young separately.
  health: >-
    Agamas are often wild-caught, so quarantine them and have droppings tested for parasites. Nervous animals
    injure their snouts on glass: cover the sides and provide hiding places. Weak UVB or too little calcium
    causes tremors and a soft jaw. See a reptile vet for these signs, swollen gums, sunken eyes, weight loss
    or a female that digs without laying.
