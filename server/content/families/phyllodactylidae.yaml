family: Phyllodactylidae
commonName: Leaf-toed and Wall Geckos
order: Squamata
group: geckos
text:
  diet: >-
    Feed crickets, small roaches, locust hoppers and moths at dusk, each no longer than the gap between the
    eyes. Juveniles eat daily and adults two or three times a week. Give the insects vegetables for a day
    first, dust with calcium, and add a multivitamin every week or two. Spray a rock or piece of bark in the
    evening for drinking, and keep a shallow dish of water.
  breeding: >-
    Males are territorial, so keep a single pair with plenty of separate crevices. About two cooler months
    with shorter days, followed by warmth and more food, start the season. Females lay hard-shelled eggs at
    intervals of three to five weeks and need free access to calcium. Keep the eggs unturned and off wet
    surfaces at 26-29 °C. Remove hatchlings, which adults may eat.
  health: >-
    Imported animals often arrive thin, with red mites between the toes and in skin folds, and with gut worms:
    quarantine them and have droppings tested. Too little calcium or UVB causes a soft jaw and a poor grip.
    Fix rocks so that they cannot shift, and never hold the tail. See a reptile vet for bite wounds, weight
    loss, tremors or a female that cannot lay.
