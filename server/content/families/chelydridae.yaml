family: Chelydridae
commonName: Snapping Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Feed youngsters three or four times a week and adults once or twice, using long tongs. Give whole
    freshwater fish, crayfish, snails, mussels, earthworms and large turtle pellets, with a rodent only
    occasionally. Whole prey provides the calcium. Avoid goldfish and plain meat, and supplement thiamine if
    frozen fish is the staple.
  breeding: >-
    Breeding needs a large, secure pond and a winter rest of about three months at 8-12 °C. Adults can maim
    each other, so keep them apart except for mating. Females lay one clutch in a deep bank of sandy soil.
    Eggs hatch in about 80-110 days at 26-29 °C, with more females at the warmer end.
  health: >-
    Obesity and foul water cause most problems. Use pond filtration, guard heaters and let the turtle reach
    the surface while standing on the bottom or a ledge. Never lift it by the tail, which injures the spine.
    See a reptile vet for skin ulcers, shell pits, swollen eyes, floating or prolonged refusal to feed.
