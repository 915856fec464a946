family: Teiidae
commonName: Tegus and Whiptails
order: Squamata
group: other
text:
  diet: >-
    These active hunters burn food quickly. Offer gut-loaded crickets, roaches, locusts and beetle larvae five
    days a week, and daily to youngsters, scattered so that they must forage. Some take a little soft fruit.
    Dust with calcium at most meals and a multivitamin weekly. Feed once they have basked, and always provide
    a dish of fresh water.
  breeding: >-
    Give about two months of shorter, drier and slightly cooler days, then restore the heat and spray more
    often. Keep one male to an enclosure and allow extra floor space for a pair. Females lay in burrows, so
    provide at least 20 cm of damp sand and soil. Incubate at 28-30 °C and rear the hatchlings separately on
    small insects.
  health: >-
    Most are wild-caught and arrive thin, dehydrated and carrying worms, so arrange a faecal test. They
    decline without intense basking heat, strong UVB and deep soil to sleep in. Cover the lower glass to
    prevent snout injuries. Prominent hip bones, tremors, a swollen mouth, or toes pinched by old skin need a
    reptile vet.
