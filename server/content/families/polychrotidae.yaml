family: Polychrotidae
commonName: Bush Anoles
order: Squamata
group: iguanas
text:
  diet: >-
    Offer gut-loaded crickets, locusts, silkworms and flies every other day, and daily to youngsters, placed
    on branches or in a raised cup. Add flowers, tender leaves and a little papaya or berries twice a week.
    Dust with calcium at most meals and a multivitamin fortnightly. Spray morning and evening or run a
    dripper, as they drink from leaves.
  breeding: >-
    Heavy spraying after two drier months encourages mating. Keep one male to an enclosure and give the larger
    female room to avoid him. She climbs down to lay a single clutch in 15-20 cm of damp soil, and may do so
    without a mate. Incubate at 26-28 °C for about three to four months.
  health: >-
    These slow climbers are usually imported dehydrated and carrying worms, so arrange a faecal test and
    provide thin branches, dense leaves and moving air. Staying dark or sitting on the floor is a warning
    sign. See a reptile vet for sunken eyes, a weak grip, mouth swelling or a heavy female that does not lay.
