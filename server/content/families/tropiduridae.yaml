family: Tropiduridae
commonName: Lava Lizards and Treerunners
order: Squamata
group: iguanas
text:
  diet: >-
    Offer small, gut-loaded crickets, roach nymphs, flies and beetle larvae four or five times a week, and
    daily to youngsters. Many small insects suit them better than a few large ones. Dust with calcium at most
    meals and a multivitamin fortnightly. Spray their bark or rocks daily, as they lap droplets more readily
    than standing water.
  breeding: >-
    Increase spraying after two drier months to start breeding; none of these lizards should be hibernated.
    Keep one male to an enclosure. Females descend to lay in damp soil or leaf litter, so provide a 15 cm
    layer and extra calcium. Incubate at 26-29 °C, and rear the hatchlings separately on fruit flies and tiny
    crickets.
  health: >-
    Nearly all are wild-caught and may arrive dehydrated, with mites and worms, so quarantine them and have
    droppings tested. Give broad surfaces to cling to and cover the sides, since they dash into glass. See a
    reptile vet for snout wounds, sunken eyes, tremors, prominent hips or a female that digs without laying.
