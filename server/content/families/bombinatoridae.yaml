family: Bombinatoridae
commonName: Fire-bellied Toads
order: Anura
group: frogs
