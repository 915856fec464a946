family: Lamprophiidae
commonName: African House and File Snakes
order: Squamata
group: snakes
text:
  diet: >-
    Feed thawed mice no wider than the body, offered on tongs or left by a hide after dark. Hatchlings take a
    newborn pinky every 5 to 7 days and adults a mouse every 10 to 14 days; the smaller males need less. Whole
    prey needs no supplement. Some youngsters want lizard-scented food at first. Feed each snake separately.
  breeding: >-
    Pair adults of at least two years. Six to eight weeks of slightly cooler nights helps, but deep winter
    cooling is not needed. Females store sperm and can lay repeatedly, so separate the pair after mating.
    Provide a box of damp moss, incubate the eggs at 27 to 28 °C, and house hatchlings singly in gap-free
    containers.
  health: >-
    Females lose condition through repeated laying and may retain eggs: straining or lumps left after a clutch
    need a vet promptly. Wet bedding causes belly blisters, while a humid hide prevents retained shed. Imports
    need quarantine and faecal tests for worms. See a vet also for wheezing, swollen gums or repeated
    regurgitation.
