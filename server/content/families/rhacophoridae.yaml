family: Rhacophoridae
commonName: Old World Tree Frogs
order: Anura
group: frogs
text:
  diet: >-
    Feed crickets, roaches, locusts, flies and moths after lights out, none longer than the space between the
    eyes. Adults take four to six insects two or three times a week and froglets eat daily. Gut-load the
    insects, dust with calcium at most meals and add a multivitamin with vitamin A weekly. A bowl fixed among
    the branches keeps food off the floor.
  breeding: >-
    After two drier, slightly cooler months, feed well and move the group to a tall rain chamber with leaves
    and branches above the water. The eggs are whipped into a foam nest, which should stay humid but out of
    the direct spray. Tadpoles drop into the water after about a week. Rear them at 23–26 °C on fish flake and
    spirulina, with easy exits for froglets.
  health: >-
    These strong jumpers damage their snouts in small or bare tanks, so provide height, foliage and covered
    sides. Combine humidity with good airflow and change the water daily. Imports often carry worms and skin
    infections, so quarantine and test them. See an exotics vet promptly for a raw nose, torn webbing, skin
    patches, cloudy eyes or weight loss.
