family: Psammophiidae
commonName: Sand Snakes and Beaked Snakes
order: Squamata
group: snakes
text:
  diet: >-
    These alert daytime hunters eat lizards and rodents. Offer small thawed mice on long tongs after the snake
    has basked, every 5 days for youngsters and every 7 to 10 days for adults. Newcomers may need
    lizard-scented prey. Keep meals small, because the body is slender and digestion fast. Whole prey needs no
    supplement.
  breeding: >-
    Give adults of about three years two months of shorter days and nights near 16 to 18 °C, with daytime
    basking and little food. Pair as warmth and feeding increase. The female lays in a covered box of slightly
    damp sand and soil. Incubate at 28 to 29 °C for about two to two and a half months.
  health: >-
    They need strong light, a hot basking site and dry air; cool, damp housing causes regurgitation and lung
    infection. Rubbing the snout along the body spreads a normal protective secretion. Imports need faecal
    tests. See a vet for snout wounds, wheezing or weight loss, and never restrain one by the tail, which can
    break.
