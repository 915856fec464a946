family: Megophryidae
commonName: Asian Horned and Litter Frogs
order: Anura
group: frogs
