family: Geoemydidae
commonName: Asian Pond and Neotropical Wood Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Feed youngsters daily and adults three times a week. Combine earthworms, snails, insects and good turtle
    pellets with dandelion, water plants, squash and a little soft fruit, in the proportions that suit the
    species. Keep animal portions to about the size of the head. Provide cuttlebone, and dust food given on
    land with calcium twice a week and a multivitamin weekly.
  breeding: >-
    Subtropical species mate after a cool winter and tropical ones when heavy spraying follows a drier spell.
    Males often bite, so house adults separately and watch pairings. Females need 15-25 cm of damp soil under
    leaf litter, even without a mate. Incubate the large, brittle eggs unturned at 26-29 °C with high
    humidity; in many species warmer eggs give females.
  health: >-
    Imported animals often arrive dehydrated, with shell ulcers, worms and amoebae, so choose captive-bred
    stock and quarantine with faecal tests. Keep water clean and easy to climb out of, and provide UVB. See a
    reptile vet for pitted or reddened shell, swollen eyes, ear lumps, nasal bubbles, diarrhoea, fruitless
    digging or a turtle that feels light.
