family: Emydidae
commonName: Pond and Box Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Feed adults three times a week and hatchlings daily, in the water, giving a portion about the size of the
    head and neck. Rotate a good turtle pellet with earthworms, snails, insects and occasional whole
    freshwater fish, and keep duckweed or dandelion leaves available. Avoid goldfish and plain meat. Float
    cuttlebone for calcium; pellets and whole prey supply the vitamins.
  breeding: >-
    Temperate species mate after a cool winter rest; cool only healthy adults, with an empty gut. House males
    separately between pairings. Every adult female needs a land area with 20-25 cm of warm, damp sand and
    soil, since she can lay without a male. Incubate eggs unturned in damp vermiculite: about 26 °C gives
    mostly males and 30 °C mostly females.
  health: >-
    Provide strong filtration, weekly part water changes and a platform where the whole shell can dry under
    heat and UVB. Pitted or smelly patches mean shell rot, a soft shell means too little calcium or UVB, and
    swollen eyelids suggest vitamin A shortage. Lopsided floating, gaping, a lump at the ear or fruitless
    digging needs a vet. Wash your hands afterwards, as turtles carry salmonella.
