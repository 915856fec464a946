family: Scaphiopodidae
commonName: American Spadefoots
order: Anura
group: frogs
text:
  diet: >-
    Spadefoots surface on damp nights and eat heavily. Mist in the evening, then offer crickets, small
    roaches, beetles and earthworms twice a week while the toad is active. Dust with calcium at most meals and
    a multivitamin with vitamin A weekly. A plump toad can safely stay buried without food for several weeks.
  breeding: >-
    Rarely bred. After a cool, dry rest of about three months, imitate a storm with drumming rain and a sudden
    shallow flood. Spawning takes place in one night, and eggs hatch in a day or a few days. The tadpoles grow
    extremely fast and need constant fish food, or they eat each other. Provide a ramp within the first week.
  health: >-
    Provide 15–20 cm of sandy soil that is damp at the bottom and dry on top, with a shallow dish. Waterlogged
    soil causes skin infection, and frequent feeding obesity. Wild-caught toads need a worm check. Weigh it
    monthly, and see an exotics vet for weight loss, sores, swelling or lying exposed by day.
