family: Carphodactylidae
commonName: Knob-tailed and Thick-tailed Geckos
order: Squamata
group: geckos
