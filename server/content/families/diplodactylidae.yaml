family: Diplodactylidae
commonName: Australasian Geckos
order: Squamata
group: geckos
