family: Xantusiidae
commonName: Night Lizards
order: Squamata
group: other
text:
  diet: >-
    Feed two or three times a week at dusk on small crickets, roach nymphs, woodlice and worms, dropped near
    the hiding places. Youngsters need smaller prey every other day. Dust with calcium at most meals and a
    multivitamin fortnightly. Provide a shallow dish and spray in the evening, and remove crickets that are
    not eaten.
  breeding: >-
    Night lizards bear live young, usually once a year near the start of the rains. Give two slightly cooler,
    drier months and then spray more often. Keep only one male, with a tight retreat for every animal. Move
    newborns to small, damp enclosures, since adults may eat them, and start them on fruit flies and tiny
    crickets.
  health: >-
    These secretive lizards overheat and dry out quickly, so keep the air below 29 °C and provide damp,
    rotting wood and leaf litter. Stuck shed on the toes means that it is too dry, and blisters that it is
    waterlogged. See a vet for bite wounds, mites, skin sores or a thinning tail.
