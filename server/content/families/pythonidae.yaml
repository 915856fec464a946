family: Pythonidae
commonName: Pythons
order: Squamata
group: snakes
text:
  diet: >-
    Feed frozen and fully thawed rodents, no wider than the thickest part of the snake, warmed and offered on
    long tongs after dusk. Add chicks or quail for variety. Juveniles eat every 7 to 10 days and adults every
    2 to 4 weeks, the largest species least often. Whole prey needs no supplement. Leave the snake undisturbed
    for two days after a meal.
  breeding: >-
    Pair only mature adults in good condition, after two to three months of shorter days and nights 3 to 5 °C
    cooler, with daytime basking still available. The female sheds after ovulating and lays about a month
    later in a box of damp moss, then coils around the eggs. Incubate at 31 °C in humid air, without turning
    or wetting the eggs.
  health: >-
    Pythons are prone to respiratory infections, including nidovirus: wheezing, mucus or open-mouthed
    breathing needs a reptile vet within a day or two. Swollen gums, blistered belly scales, burns and loss of
    balance also need a vet. Quarantine new snakes for at least three months, check for mites around the eyes,
    and run every heater through a thermostat, behind a guard.
