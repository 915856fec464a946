family: Chelidae
commonName: Austro-American Side-necked Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Feed in the water, daily for hatchlings and two or three times a week for adults, with a portion about the
    size of the head. Rotate earthworms, insects, snails, shell-on prawns, small whole freshwater fish and
    turtle pellets. Avoid goldfish, plain meat and fish fillet, which cause vitamin and calcium shortages.
    Leave cuttlebone in the tank.
  breeding: >-
    A seasonal change in water temperature and depth prompts mating, which takes place in the water. Separate
    males that bite or pester. Every adult female needs an easy ramp to 20-30 cm of warm, damp sand and soil.
    Incubate the hard-shelled eggs unturned at 27-30 °C; temperature does not set the sex in this family.
  health: >-
    Skin and shell infections start as white or grey spots and spread fast in dirty water or after scrapes, so
    filter well, change some water weekly and avoid rough rock. Provide UVB and somewhere to dry off. Never
    pull the neck straight. Ulcers, a soft shell, swollen eyes, tilted floating or fruitless digging needs a
    reptile vet.
