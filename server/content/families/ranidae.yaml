family: Ranidae
commonName: True Frogs
order: Anura
group: frogs
text:
  diet: >-
    Feed crickets, roaches, locusts, flies and earthworms on the land area, none longer than the head is wide.
    Adults eat three times a week and froglets daily. Gut-load the insects, dust with calcium at most meals
    and add a multivitamin with vitamin A weekly. Remove drowned insects promptly, and house frogs by size,
    since they eat smaller ones.
  breeding: >-
    Breeding needs space and a change of season, and temperate species do best in an escape-proof outdoor
    pond. After the cool or dry period, provide longer days, rain and planted water 15–30 cm deep. Move the
    spawn away from adults. Rear tadpoles uncrowded on algae wafers, blanched greens and fish flake, with
    frequent water changes and a ramp for emerging froglets.
  health: >-
    These strong, nervous jumpers injure their snouts on glass, so cover three sides, plant thickly and
    approach slowly. Filter the water, change a third weekly and provide land where they can dry off. Have
    wild-caught frogs tested for worms, chytrid fungus and ranavirus. A raw nose, reddened thighs, ulcers or
    bloating needs an exotics vet promptly.
