family: Acrochordidae
commonName: Wart Snakes
order: Squamata
group: snakes
text:
  diet: >-
    These fully aquatic snakes eat only fish, seized at night. Offer quarantined live fish where lawful, then
    try thawed ones moved with tongs. Rotate species such as mollies and small tilapia, avoiding goldfish and
    minnows, which destroy vitamin B1. Their metabolism is very slow, so one meal every 7 to 14 days is
    enough. Whole fish need no supplement.
  breeding: >-
    Captive breeding is rare, and most births come from females imported pregnant. Keep a settled pair
    undisturbed and imitate the wet season by raising the water level. The young are born underwater after six
    months or more, and females breed only every few years. Rear newborns in warm, shallow water with cover
    and tiny fish.
  health: >-
    White spots on the skin are a fungal or bacterial infection that kills many imports, and need a vet at
    once. Keep the water warm, mature and well filtered, with no ammonia or nitrite, gentle flow and dark
    hides within reach of the surface. Guard the heater. Avoid lifting the snake out, as its body is poorly
    supported in air.
