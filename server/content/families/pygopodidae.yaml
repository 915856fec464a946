family: Pygopodidae
commonName: Flap-footed Lizards
order: Squamata
group: other
text:
  diet: >-
    Snake-lizards eat other lizards, chiefly skinks, swallowed whole, and almost never accept insects or
    rodents. Offer one suitably small, captive-bred feeder lizard every five to ten days, thawed and moved
    with tongs where possible. Freezing first reduces parasites, and whole prey needs no dusting. Provide a
    shallow dish and spray the grass or litter lightly.
  breeding: >-
    They are rarely bred. Give a slightly cooler, drier season of about two months, then increase warmth and
    spraying and introduce a well-fed pair. Females lay in damp soil beneath cover. Incubate the long,
    leathery eggs at 27-29 °C for roughly two to three months. Arrange a supply of very small lizards for the
    hatchlings beforehand.
  health: >-
    Starvation and parasites from wild prey cause most deaths, so weigh monthly and have droppings tested.
    Provide deep litter and grass tussocks for ambush, with a damp patch for shedding. The long tail breaks
    easily and the slender jaws are damaged by force-feeding. See a vet for weight loss, regurgitation, mouth
    swelling or retained eye caps.
