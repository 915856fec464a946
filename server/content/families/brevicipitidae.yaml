family: Brevicipitidae
commonName: Rain Frogs
order: Anura
group: frogs
text:
  diet: >-
    Rain frogs eat termites and ants at the surface on damp nights. Mist in the evening, then offer crickets
    up to 8 mm, small roach nymphs, fruit flies and dwarf woodlice, two or three times a week when the frog is
    up. Dust with calcium at most meals and a multivitamin with vitamin A weekly. Remove uneaten crickets.
  breeding: >-
    Very rarely bred. After a cool, dry winter underground, heavy rain brings males up to call. The small male
    glues himself to the female's back and they dig down together to lay in a chamber as much as 30 cm deep.
    The eggs hatch directly into froglets, with no need for water. Leave the nest alone and provide
    springtails.
  health: >-
    It cannot swim and drowns easily, so any water must be only a few millimetres deep. Provide 15–20 cm of
    sandy loam that holds a burrow, damp below and dry on top. Nearly all are wild-caught and need a worm
    check. Avoid digging it up often. Weight loss, sores or sitting on the surface by day needs an exotics
    vet.
