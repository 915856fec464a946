family: Boidae
commonName: Boas
order: Squamata
group: snakes
text:
  diet: >-
    Feed frozen and fully thawed rodents no wider than the thickest part of the snake, warmed and offered on
    tongs after dusk, with chicks or quail for variety. Boas digest slowly: young ones eat every 10 to 14 days
    and adults every 3 to 4 weeks. Whole prey needs no supplement. Oversized or frequent meals cause
    regurgitation and obesity.
  breeding: >-
    Pair adults of at least four years during or just after two months of shorter days and nights 3 to 5 °C
    cooler, with little or no food. Females carry live young for about four to eight months, and need constant
    access to warmth, small meals and no handling. Separate the newborns, keep them humid until their first
    shed, and rest the mother for a year.
  health: >-
    Wheezing, mucus, swollen gums or blistered belly scales need a reptile vet promptly. Regurgitation
    together with tremors or trouble turning upright may be inclusion body disease, which is incurable and
    spreads with mites: isolate the snake and have it tested. Quarantine newcomers for six months, arrange
    faecal tests for imports, and guard all heaters to prevent burns.
