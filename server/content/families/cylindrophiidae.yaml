family: Cylindrophiidae
commonName: Asian Pipe Snakes
order: Squamata
group: snakes
text:
  diet: >-
    Pipe snakes eat eels and other snakes, and their jaws open only a little. Offer slender prey such as
    thawed loaches, eel strips dusted with calcium, or fish-scented pinky mice, left on the surface or in
    shallow water at night every 7 to 10 days. Vary the fish to avoid vitamin B1 deficiency, and feed each
    snake separately.
  breeding: >-
    Captive breeding is almost unknown, and most litters come from females imported pregnant. A slightly drier
    spell followed by thorough wetting is the likeliest trigger. Pair only well-fed adults of similar size,
    under supervision. The young are born live; rear them singly in damp moss on tiny fish.
  health: >-
    It dehydrates rapidly without at least 15 cm of damp soil and a shallow pool, yet foul, waterlogged
    substrate causes skin ulcers. Imports need a faecal test for worms. Raising the flattened red tail is a
    sign of fright. Weigh it monthly, and see a vet for blisters, pale skin patches or weight loss.
