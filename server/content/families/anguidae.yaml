family: Anguidae
commonName: Glass and Alligator Lizards
order: Squamata
group: other
text:
  diet: >-
    Feed adults two or three times a week and youngsters every other day on crickets, roaches, beetle larvae,
    earthworms and captive-bred snails. Glass lizards have crushing jaws and benefit from hard-shelled prey.
    Keep egg and rodents to a monthly treat at most. Dust with calcium at most meals and a multivitamin
    fortnightly, and provide a shallow water dish.
  breeding: >-
    Rest healthy adults for two or three months at 8-12 °C, then introduce them in spring under supervision,
    as the male grips the female's head. She lays one clutch in a damp hollow beneath bark and often coils
    round it. Incubate at 26-29 °C for about 45-60 days, and rear the hatchlings separately on small insects.
  health: >-
    These stiff-bodied lizards spin when grasped and can shed most of the tail, so support the whole body and
    handle little. Give deep, loose soil with a damp corner to prevent stuck shed. Wild-caught animals often
    carry ticks and worms. See a reptile vet for a rubbed snout, mouth swelling, skin blisters or weight loss.
