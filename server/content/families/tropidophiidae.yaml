family: Tropidophiidae
commonName: Dwarf Boas
order: Squamata
group: snakes
text:
  diet: >-
    Dwarf boas eat small frogs and anoles. Some adults take thawed pinky mice scented with lizard, offered
    after dark, but others need captive-bred lizards for life, so check before buying. Feed youngsters weekly
    and adults every two weeks, keeping prey small. Whole prey needs no supplement. Mist in the evening and
    provide a shallow water bowl.
  breeding: >-
    Seldom bred. Give two months of drier conditions with nights near 20 °C, then increase misting and
    introduce the pair. Live young are born after roughly six months or more. They are too small for pinky
    mice and need hatchling geckos or tiny frogs, so arrange food before breeding.
  health: >-
    Turning paler at night is normal. A frightened snake may roll into a ball and bleed from the mouth and
    eyes, so avoid handling. Provide damp leaf litter and a dry retreat, as it dehydrates easily. Imports need
    a faecal test; see a vet for weight loss, skin blisters or wheezing.
