family: Podocnemididae
commonName: American and Madagascan River Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Adults eat mostly plants. Offer water plants, dandelion, romaine and endive daily, with a little fig or
    papaya, and give turtle pellets, snails or shrimps once or twice a week. Hatchlings need pellets or small
    invertebrates most days alongside greens. Feed in the water and leave cuttlebone available for calcium.
  breeding: >-
    Nesting follows falling water in the dry season, so lower the level for two or three months without
    chilling the animals. Females need a heated sandbank 30-40 cm deep. Eggs hatch in about 60-80 days at
    30-33 °C; only the top of that range gives many females. Rear hatchlings in warm, shallow water.
  health: >-
    These strong swimmers need deep, warm, very clean water and a dry platform under heat and UVB. Chilling
    quickly causes pneumonia, and youngsters are prone to white fungal patches. Too much protein deforms the
    shell. See a reptile vet for tilted floating, nasal bubbles, shell ulcers, swollen eyes or a week without
    food.
