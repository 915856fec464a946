family: Amphiumidae
commonName: Amphiumas
order: Caudata
group: salamanders
text:
  diet: >-
    Offer large earthworms, thawed crayfish, snails and pieces of whole freshwater fish from long tongs after
    dark, with sinking carnivore pellets if accepted. Adults eat once or twice a week and juveniles three
    times. Whole prey with shell or bone supplies calcium, so no powder is needed. Avoid goldfish and rodents,
    and remove leftovers the same night.
  breeding: >-
    Captive breeding is very rare, and adults may maul each other, so introduce them only in a large,
    divisible tank after a winter at 12–15 °C. They mate in water in late winter. As the level falls, the
    female lays a bead-like string of eggs in a damp chamber and coils around it for about five months.
    Hatchlings lose their gills within weeks and eat blackworms.
  health: >-
    It breathes air and escapes with great force, so leave an air gap under a clamped lid. Provide pipes to
    hide in, a sand floor and strong filtration with gentle flow; keep ammonia and nitrite at zero and change
    a third of the water weekly. Have wild-caught animals checked for parasites. Bite wounds, white patches,
    bloating or a spell out of water need an exotics vet.
