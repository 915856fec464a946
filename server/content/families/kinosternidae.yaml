family: Kinosternidae
commonName: Mud and Musk Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Feed in the water in the evening, daily for hatchlings and two or three times a week for adults. Give a
    head-sized portion of sinking turtle pellets, snails, earthworms, shrimps, insects or small whole fish.
    Hard-shelled prey wears the beak and supplies calcium; add cuttlebone too. They fatten easily, so avoid
    meat and ignore begging.
  breeding: >-
    North American species mate after a cool winter, and tropical ones when the water rises after a drier
    spell. Males harass females, so house adults singly. Provide a land area with 10-20 cm of damp sand and
    soil. Incubate the brittle eggs unturned at 26-30 °C; development often pauses, so do not discard slow
    eggs.
  health: >-
    These bottom-walkers need roots and ramps to climb to the surface, and hatchlings can drown in deep, bare
    tanks. Offer a dry spot with gentle heat and UVB even if it is seldom used. Dirty water causes shell pits
    and skin fungus. See a vet for these, for swollen eyes, ear lumps, floating or straining to lay.
