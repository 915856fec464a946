family: Microhylidae
commonName: Narrow-mouthed Frogs
order: Anura
group: frogs
text:
  diet: >-
    The mouth is small for the body, so offer many small items after dark: young crickets, fruit flies, bean
    beetles, woodlice and tiny worms. Feed adults three or four times a week and froglets daily. Dust with
    calcium at most meals and a multivitamin with vitamin A weekly. Keep springtails in the soil, and weigh
    burrowers monthly to confirm that they are eating.
  breeding: >-
    These frogs spawn suddenly when the rains begin. Give two months of drier, slightly cooler conditions with
    the lower soil still damp, then feed well and use a rain chamber with shallow water and easy exits. The
    eggs usually float and hatch within two days. Tadpoles filter fine food, so give powdered spirulina and
    fry food in small amounts. Froglets need springtails.
  health: >-
    Provide loose, fertiliser-free soil that is damp below but never waterlogged, with leaf litter and a very
    shallow water dish. Stale, wet soil causes skin infection. Most are wild-caught, so quarantine them and
    have droppings tested for worms. See an exotics vet for weight loss, sores, red belly skin, swelling that
    does not go down or lying exposed by day.
