family: Hyperoliidae
commonName: Reed Frogs and Running Frogs
order: Anura
group: frogs
text:
  diet: >-
    Feed large fruit flies, house flies and small crickets at dusk, none longer than the space between the
    eyes. Flying insects are taken most eagerly. Adults eat three or four times a week, and froglets need
    small fruit flies daily. Dust with calcium at most meals and a multivitamin with vitamin A weekly.
  breeding: >-
    Give six to eight drier weeks with a water dish always available, then feed heavily and spray each evening
    over planted water about 10 cm deep. Males call loudly, and females may lay every few weeks. Move the eggs
    or new tadpoles to clean water at 23–26 °C and feed spirulina and fish flake. Most transform in two to
    three months.
  health: >-
    Provide upright leaves, good ventilation and clean water, and seal small gaps, since an escaped frog dries
    out overnight. Many turn pale when warm or dry, which is normal. Imports should be quarantined and tested
    for worms and chytrid fungus. See an exotics vet for prominent hip bones, skin sores, bloating or
    twitching.
