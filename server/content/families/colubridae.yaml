family: Colubridae
commonName: Colubrid Snakes
order: Squamata
group: snakes
text:
  diet: >-
    Feed frozen and fully thawed mice or young rats, about as wide as the thickest part of the snake, from
    tongs. Hatchlings take a pinky mouse every 5 to 7 days and adults a meal every 10 to 14 days, varied with
    chicks or quail where size allows. Whole prey needs no supplement. Keep fresh water available, and do not
    handle for two days after feeding.
  breeding: >-
    Breed only healthy adults, usually from three years old. Before any winter cooling, withhold food for two
    to three weeks in the warm so that the gut empties, and always leave drinking water. Pair after the
    female's next shed. She lays in a box of damp moss one to two weeks after her pre-lay shed. Incubate the
    eggs unturned on barely damp vermiculite, at 26 to 28 °C unless noted below.
  health: >-
    Check for mites around the eyes, retained skin on the tail tip and blisters from wet bedding. Wheezing,
    swollen gums, crusted facial scales, repeated regurgitation or a female straining without producing eggs
    or young needs a reptile vet promptly. Quarantine new snakes for three months, and have wild-caught ones
    tested for worms and protozoa. Provide a humid hide, and control every heater with a thermostat.
