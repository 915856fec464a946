family: Ceratophryidae
commonName: Horned Frogs
order: Anura
group: frogs
