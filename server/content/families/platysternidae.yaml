family: Platysternidae
commonName: Big-headed Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Feed at dusk two or three times a week, using tongs. Give snails, crayfish, shell-on shrimps, earthworms,
    insects and small whole fish, with some turtle pellets. Hard prey keeps the hooked beak worn and supplies
    calcium. A little fig or other soft fruit is sometimes taken. Remove leftovers at once to protect the
    water.
  breeding: >-
    It is seldom bred. Cool adults for about three months at 10-13 °C and bring them together only under
    supervision, since they can kill each other. Females lay one clutch in damp soil and leaves beside the
    water. Incubate cool, at 23-25 °C, for about 95-110 days, and rear each hatchling alone.
  health: >-
    This mountain-stream turtle needs shallow, fast-filtered water and may die if it stays above 26 °C, so a
    chiller is often necessary. It climbs mesh and cables but swims poorly; fit a locked lid and plenty of
    rocks. See a vet for skin ulcers, shell pits, tail wounds, an overgrown beak or lasting loss of appetite.
