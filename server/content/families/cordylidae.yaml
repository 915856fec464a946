family: Cordylidae
commonName: Girdled and Flat Lizards
order: Squamata
group: other
text:
  diet: >-
    Feed adults three times a week and youngsters most days on gut-loaded crickets, roaches, locusts and
    beetle larvae. Scatter food near the crevices after the lizards have basked, and keep fatty waxworms rare.
    Dust with calcium at most meals and a multivitamin fortnightly. Provide a small water dish and spray
    lightly on some mornings.
  breeding: >-
    Give two or three dry months with short days and temperatures 6-10 °C lower, then restore warmth and
    spraying. Keep one male to an enclosure, with a crevice for every animal. Girdled lizards bear a few large
    live young once a year at most, after four to six months. Move newborns if adults chase them.
  health: >-
    Fix rocks firmly, and never pull a lizard from its crevice, as this tears the skin and tail. Wet, stagnant
    conditions cause skin infections, and weak UVB causes tremors and a soft jaw. Mites hide beneath the spiny
    scales of imports. See a reptile vet for sores, swollen toes, mouth swelling or a thinning tail base.
