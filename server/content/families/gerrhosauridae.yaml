family: Gerrhosauridae
commonName: Plated Lizards
order: Squamata
group: other
text:
  diet: >-
    Feed adults three times a week and youngsters daily on gut-loaded crickets, roaches, locusts and beetle
    larvae, with an occasional snail. Offer chopped greens, flowers and a little soft fruit once or twice a
    week. Dust insects with calcium at most meals and a multivitamin fortnightly, and provide a water dish
    large enough to sit in.
  breeding: >-
    Captive breeding is uncommon. Give about two drier months with short days and temperatures 5-6 °C lower,
    then increase warmth and spraying. Keep only one male, usually recognised by larger pores on the thighs.
    Females bury their eggs in damp soil under cover. Incubate at 27-30 °C and rear the hatchlings separately
    on small insects.
  health: >-
    Most are wild-caught, so check the skin fold along each flank for mites and have droppings tested. They
    need deep soil with a damp layer, or old skin tightens round the toes. Set rocks on the enclosure floor so
    that digging cannot topple them. See a vet for snout wounds, a soft jaw, tremors or weight loss.
