family: Testudinidae
commonName: Tortoises
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Feed a daily pile of fibrous weeds and leaves about the size of the shell: plantain, dandelion, sow
    thistle, mallow, hibiscus, mulberry and prickly pear pad, with grass and hay. Avoid fruit, peas, beans and
    animal protein. Dust with calcium three times a week and a multivitamin weekly, leave cuttlebone in the
    pen and provide a shallow water dish.
  breeding: >-
    Follow the wild seasons, with a cooler, drier rest and then warmth and regular spraying to start
    courtship. House males apart between matings, as they harass females. Provide a warm bed of damp soil
    deeper than the female's shell is long. Move the eggs without turning them and incubate at 29-31 °C;
    warmer eggs give more females.
  health: >-
    Young tortoises raised dry grow pyramided shells, so give a damp hide and frequent shallow soaks. A soft
    shell points to too little UVB or calcium. Weigh monthly and have droppings checked yearly. A runny nose,
    mouth plaques, gritty urates, straining or weight loss needs a reptile vet. Never mix species, which
    exchange herpesvirus and mycoplasma.
