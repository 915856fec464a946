family: Salamandridae
commonName: Newts and True Salamanders
order: Caudata
group: salamanders
text:
  diet: >-
    Chopped earthworms are the best staple, varied with blackworms, thawed bloodworm, daphnia and soft sinking
    newt pellets. Feed adults two or three times a week and young every day or two, removing leftovers within
    an hour. Worms need no supplement. Newts living on land also take woodlice and small crickets, which
    should be dusted with calcium, with a multivitamin once a fortnight.
  breeding: >-
    A cool winter of two to three months, followed by longer days and fresh water, brings adults into
    condition. The male courts the female and deposits a sperm packet for her to pick up. Move eggs to a
    separate tub of clean, cool water, as many adults eat them. Feed larvae live brine shrimp, then daphnia
    and chopped worms, and provide an easy way out before the gills vanish, since young newts drown readily.
  health: >-
    Heat and poor water cause most losses. Use a cycled tank with no ammonia or nitrite, change a quarter of
    the water weekly and fit a tight lid. An aquatic newt that suddenly stays on land is often reacting to the
    water. Quarantine newcomers and have them swabbed for the fungus Bsal. See an exotics vet promptly for
    ulcers, cottony growth, rotting toes or tail, bloating or weight loss.
