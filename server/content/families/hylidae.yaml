family: Hylidae
commonName: Tree Frogs
order: Anura
group: frogs
text:
  diet: >-
    Feed live crickets, small roaches, flies and moths after lights out, none longer than the space between
    the frog's eyes. Adults take four to six insects two or three times a week; froglets eat daily. Feed the
    insects on greens and carrot first, dust with calcium at most meals and use a multivitamin with vitamin A
    once a week. Remove uneaten crickets in the morning.
  breeding: >-
    Keep well-fed adults slightly cooler and drier for six to eight weeks, then move them to a rain chamber
    with shallow water, plants and easy exits, running it each evening. Males call and develop thumb pads.
    Rear tadpoles uncrowded in dechlorinated water at 22–25 °C on spirulina and fish flake, with frequent part
    changes. Give them a ramp once the front legs appear and start froglets on fruit flies.
  health: >-
    Wet, stagnant air causes bacterial skin disease, so ventilate well, let leaves dry between mistings and
    change the water dish daily. Weak grip or a soft jaw suggests calcium deficiency. Quarantine new frogs for
    two months and have imports tested for worms and chytrid fungus. See an exotics vet promptly for sores, a
    raw snout, cloudy eyes, swelling or a frog that sits on the floor by day.
