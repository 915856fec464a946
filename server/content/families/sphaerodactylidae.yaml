family: Sphaerodactylidae
commonName: Dwarf and Wonder Geckos
order: Squamata
group: geckos
text:
  diet: >-
    These tiny geckos need tiny prey: flightless fruit flies, hatchling crickets, bean weevils, springtails
    and small woodlice. Feed hatchlings daily and adults three or four times a week. Dust with fine calcium
    powder at most meals and a multivitamin every two weeks. Mist daily so that they can drink from leaves and
    bark; hatchlings can drown in an open dish.
  breeding: >-
    Keep one pair to an enclosure, since males fight. More frequent misting and longer days after a slightly
    drier winter encourage laying. The female hides a single hard-shelled egg under bark, in a narrow tube or
    in leaf litter every three to four weeks. Incubate at 25-27 °C. Rear the minute hatchlings separately on
    springtails, in tubs with no gaps.
  health: >-
    Small bodies dry out and overheat within hours, so keep a damp layer of leaf litter and use only a weak
    lamp. The skin tears and the tail drops when grasped: move them in a cup. Laying females need constant
    calcium. See a reptile vet for tremors, a soft jaw, a thin tail base or an egg that stays visible through
    the belly for over a month.
