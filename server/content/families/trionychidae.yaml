family: Trionychidae
commonName: Softshell Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Feed in the water, daily for hatchlings and two or three times a week for adults. Rotate sinking turtle
    pellets, earthworms, snails, crayfish, shrimps and whole freshwater fish, using tongs. Whole prey and
    pellets provide calcium and vitamins. Avoid goldfish and boneless meat, and remove leftovers promptly,
    since foul water soon damages the skin.
  breeding: >-
    Temperate species mate after a cool winter and tropical ones with changing water levels. Adults bite each
    other badly, so pair them only under supervision in a large pool. Females need a warm sandbank at least 30
    cm deep. Incubate the round, brittle eggs at 28-30 °C; in the species studied, temperature does not set
    the sex.
  health: >-
    Small scratches turn into fatal ulcers in dirty water. Provide fine, smooth sand to bury in, no sharp rock
    or gravel, strong filtration and a shallow area where it can breathe while buried. House it alone. Any
    white patch, red sore or crater in the shell needs a reptile vet promptly, as do floating and lethargy.
