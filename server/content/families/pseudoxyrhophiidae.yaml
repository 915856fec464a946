family: Pseudoxyrhophiidae
commonName: Malagasy Snakes
order: Squamata
group: snakes
text:
  diet: >-
    Offer thawed mice no wider than the body from tongs, every 5 to 7 days for youngsters and every 10 to 14
    days for adults. Wild snakes eat lizards, frogs and eggs as well as mammals, so new imports and hatchlings
    may need scented prey. Whole prey needs no supplement. Keep fresh water available and feed each snake
    separately.
  breeding: >-
    Imitate the Malagasy winter with two to three drier months, nights near 17 to 19 °C and little food,
    keeping daytime warmth. Then mist heavily, feed well and introduce the pair. The female lays in a secluded
    box of damp moss or soil. Incubate the eggs unturned at 26 to 28 °C and rear the hatchlings singly.
  health: >-
    Most are imported and arrive with dehydration and worms, so quarantine them for three months and arrange
    faecal tests. Provide a humid hide, good ventilation and enough cover to prevent nose rubbing. See a vet
    for lumps under the skin, wheezing, swollen gums, regurgitation or continued weight loss.
