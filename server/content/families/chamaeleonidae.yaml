family: Chamaeleonidae
commonName: Chameleons
order: Squamata
group: chameleons
