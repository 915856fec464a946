family: Plethodontidae
commonName: Lungless Salamanders
order: Caudata
group: salamanders
text:
  diet: >-
    Feed small live prey at dusk: fruit flies, small crickets, woodlice, springtails and pieces of earthworm,
    none wider than the head. Adults eat two or three times a week and juveniles every other day. Dust insects
    with calcium at most meals and a multivitamin once a fortnight. Remove uneaten crickets, which can injure
    the thin skin.
  breeding: >-
    Seldom bred. A winter of two to three months at 5–10 °C and natural day lengths are essential. Courtship
    takes place on land, and the female later hides her eggs under stone or wood and usually guards them.
    Leave her undisturbed, as unattended eggs often go mouldy. Aquatic larvae need cool, shallow, aerated
    water and live brine shrimp or chopped blackworms; young on land eat springtails.
  health: >-
    With no lungs, it breathes through skin that must stay cool and moist; drying out or a day above 24 °C can
    kill. Move it in a wet tub, never by the tail, which may break off. Seal every gap, as it climbs glass.
    Quarantine and test new animals for chytrid fungus. Sores, lost toes, constant shedding or lying in the
    open need an exotics vet promptly.
