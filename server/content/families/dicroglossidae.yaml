family: Dicroglossidae
commonName: Fork-tongued Frogs
order: Anura
group: frogs
text:
  diet: >-
    Feed earthworms, roaches, locusts and crickets, with floating frog pellets or occasional whole freshwater
    fish. Adults eat two or three times a week and juveniles daily. Dust insects with calcium at most meals
    and a multivitamin with vitamin A weekly. Avoid rodents, and house by size, because they eat smaller
    frogs.
  breeding: >-
    These frogs spawn with the monsoon. Give two cooler months with lower water, then feed heavily and provide
    warm rain over a wide, planted, shallow pool. Eggs hatch in one to three days. The tadpoles are
    carnivorous, so give them space, sort them by size and feed bloodworm and fish pellets at 26–28 °C.
  health: >-
    Filter the water and change a third weekly, since dirty water causes bacterial infection. Provide cover
    and a tight lid, as startled frogs leap and damage their snouts. Farmed and wild stock can carry worms,
    ranavirus and chytrid fungus, so quarantine and test it. See an exotics vet for red legs, ulcers, cloudy
    eyes or bloating.
