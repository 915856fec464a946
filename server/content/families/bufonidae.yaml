family: Bufonidae
commonName: True Toads
order: Anura
group: frogs
text:
  diet: >-
    Feed crickets, roaches, woodlice and earthworms in the evening, none longer than the head is wide. Adults
    need a ten-minute meal two or three times a week, and toadlets tiny insects daily. Gut-load the insects,
    dust with calcium at most meals and give a multivitamin containing preformed vitamin A weekly. Toads
    overeat readily, so keep waxworms rare and leave out mice.
  breeding: >-
    Toads spawn after a resting season, cold for temperate species and dry for tropical ones. Follow it with
    good feeding and a rain chamber with shallow water, plants and easy exits. Eggs are laid in strings and
    hatch within days. Rear only as many tadpoles as you can home, on algae wafers and fish flake. The tiny
    toadlets drown or dry out easily and need springtails.
  health: >-
    Provide clean soil to dig in and a shallow dish of dechlorinated water, changed daily, as toads drink
    through the belly skin. A tongue that fails to pick up prey suggests vitamin A deficiency, and twitching
    or a soft jaw a lack of calcium. Wild-caught toads often carry lungworms, so have droppings tested. See an
    exotics vet for weight loss, sores, red belly skin, bloating or a prolapse.
