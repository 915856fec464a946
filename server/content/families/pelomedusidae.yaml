family: Pelomedusidae
commonName: African Side-necked Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Feed in the water, daily for hatchlings and two or three times a week for adults. Rotate turtle pellets,
    earthworms, snails, insects, shrimps and small whole fish, and offer duckweed or leafy greens. They are
    greedy, so limit each meal to the size of the head. Provide cuttlebone and avoid mammal meat and goldfish.
  breeding: >-
    Never hibernate these turtles. Lower the water and cool it by 3-4 °C for two months, then refill and warm
    it to imitate the rains. Separate males that bite. Females need 20-25 cm of warm, damp sand and soil, even
    when kept alone. Incubate at 28-31 °C, and rear hatchlings in shallow, planted water.
  health: >-
    Many are imported with shell pits, leeches or worms and need a veterinary check. Provide warm, filtered
    water and a dry platform with heat and UVB. The neck folds sideways and must never be pulled straight.
    Swollen eyes, spreading shell marks, tilted floating, nasal bubbles or fruitless digging needs a reptile
    vet.
