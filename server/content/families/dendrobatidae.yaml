family: Dendrobatidae
commonName: Poison Dart Frogs
order: Anura
group: poison_dart_frogs
text:
  diet: >-
    Feed flightless fruit flies four or five times a week, about as many as are eaten within an hour, and feed
    froglets daily. Dust each meal with a fresh calcium and vitamin powder containing D3, and make sure that
    preformed vitamin A is given about twice a month. Seed the leaf litter with springtails and dwarf
    woodlice, and start a new fly culture every week.
  breeding: >-
    Heavier misting and feeding after a drier month start the males calling. Eggs are laid out of water on a
    leaf or in a hide, and a parent carries the tadpoles to water. Keep collected eggs just touching water at
    22–24 °C. Rear tadpoles on good fish food in dechlorinated water with an almond leaf, and start froglets
    on springtails. Keep locality forms separate.
  health: >-
    Temperatures above 29 °C or a dried-out tank can kill within hours. Keep the air humid but moving, with
    drained soil under dry leaf litter, since sodden ground causes foot sores. Spasms suggest calcium
    deficiency, and missed prey or failing eggs a lack of vitamin A. Quarantine newcomers and test for worms
    and chytrid fungus. See an exotics vet for weight loss, swelling, sores or constant soaking.
