family: Herpelidae
commonName: African Caecilians
order: Gymnophiona
group: other
text:
  diet: >-
    Feed two or three times a week, at night, mainly on earthworms from clean soil, with some small, soft
    insects and woodlice. Put food under a piece of bark where you can check what has been eaten. Earthworms
    supply most minerals; dust insects lightly with calcium. Remove leftovers and dampen the soil with
    dechlorinated water.
  breeding: >-
    Caecilians are seldom bred. Keep a pair or small group undisturbed in deep soil, and water it more heavily
    for a few months to imitate the rains. The female coils round her eggs in a chamber, and the young feed on
    her thickened outer skin. Leave the family together and do not dig up the nest.
  health: >-
    This amphibian dries out within hours, so use a tight lid and at least 20 cm of damp, never waterlogged,
    soil without fertiliser. Keep it below 28 °C and handle only with wet gloves. Have imports tested for
    chytrid fungus. Lying on the surface by day, skin sores, swelling or weight loss needs an exotics vet.
