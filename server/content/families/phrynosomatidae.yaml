family: Phrynosomatidae
commonName: Spiny and Horned Lizards
order: Squamata
group: iguanas
text:
  diet: >-
    Feed gut-loaded crickets, roach nymphs, flies and beetle larvae, daily for youngsters and four or five
    times a week for adults. Choose prey no longer than the head is wide and offer it after basking. Dust with
    calcium at most meals and a multivitamin fortnightly. Many ignore dishes, so also spray a rock or branch
    in the morning.
  breeding: >-
    Northern species breed after two or three cool months, and tropical ones when spraying increases after a
    drier spell. Males display with push-ups and fight, so keep only one. Egg-laying females need 10-15 cm of
    warm, damp sand and extra calcium. Incubate at 27-30 °C and rear the tiny young separately on fruit flies
    and small crickets.
  health: >-
    These sun lovers stop feeding under dim light and develop soft bones without strong UVB. Most are
    wild-caught, so look for red mites in the neck folds and have droppings tested. They lose weight quickly
    when stressed or bullied. See a vet for prominent hips, closed eyes, tremors, snout wounds or digging
    without laying.
