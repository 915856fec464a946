family: Shinisauridae
commonName: Crocodile Lizards
order: Squamata
group: other
text:
  diet: >-
    Feed adults two or three times a week and youngsters every other day. Earthworms make a good staple,
    varied with crickets, roaches, silkworms, freshwater shrimps and snails, offered on tongs or beside the
    water. Dust land prey with calcium at most meals and a multivitamin fortnightly. They move little, so keep
    fatty larvae rare.
  breeding: >-
    Hibernate healthy adults for three or four months at 8-12 °C with access to water, then pair them in
    spring. Males fight and must be kept apart. Pregnancy lasts about nine to eleven months, often spanning
    the next winter, and live young are born in the water. Rear them separately in very shallow, planted tubs.
  health: >-
    Heat is the main threat: keep air and water cool, and act if the room passes 28 °C. Half the floor should
    be filtered water about 15-20 cm deep, with branches above it. Sitting motionless for hours is normal.
    Skin nodules, ulcers, swollen toes, gaping or straining in a pregnant female needs a reptile vet.
