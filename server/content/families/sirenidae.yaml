family: Sirenidae
commonName: Sirens
order: Caudata
group: salamanders
text:
  diet: >-
    Feed earthworms, aquatic snails, blackworms, thawed shrimp and sinking carnivore pellets in the evening,
    two or three times a week for adults and daily for young. Sirens suck food from the bottom and also
    swallow some algae and soft plants. A varied diet of whole prey and pellets needs no supplement. Avoid
    goldfish and remove leftovers next morning.
  breeding: >-
    Rarely bred. Try a large, densely planted tank, a winter at 12–15 °C and rising water in early spring.
    Courting adults bite, so be ready to part them. Eggs are fertilised in a nest of plants on the bottom,
    which the male may guard, and hatch in one to two months. Rear larvae separately on brine shrimp, daphnia
    and then blackworms.
  health: >-
    Sirens keep their gills but also gulp air, so leave a gap beneath a tightly fixed lid. Use sand, thick
    cover and a cycled filter with gentle flow, keeping ammonia and nitrite at zero. Shrinking gills can
    signal poor water. Guard any heater against burns and avoid fish medicines unless prescribed. See an
    exotics vet for cottony patches, bite wounds, bloating or weight loss.
