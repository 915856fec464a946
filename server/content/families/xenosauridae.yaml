family: Xenosauridae
commonName: Knob-scaled Lizards
order: Squamata
group: other
text:
  diet: >-
    Offer crickets, roaches, small locusts and soft larvae about twice a week, on tongs or released at the
    mouth of the crevice. These ambush hunters use little energy and fatten easily. Feed youngsters three
    times a week. Dust with calcium at most meals and a multivitamin fortnightly, spray daily and provide a
    shallow dish.
  breeding: >-
    House adults singly and bring them together under supervision, since they bite hard. A winter of two or
    three months about 5 °C cooler supports the cycle. Pregnancy lasts nine months or more, and females often
    give birth only every other year. The live young may share the mother's crevice at first, but are safest
    reared separately.
  health: >-
    They rarely bask and can die when the air stays above 28 °C. Provide firmly fixed, narrow crevices, humid
    but moving air and cool nights. Never pull one from its retreat. Stagnant wetness causes skin infections
    and dryness causes stuck shed. See a reptile vet for sores, swollen toes, wheezing or weight loss.
