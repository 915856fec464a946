family: Centrolenidae
commonName: Glass Frogs
order: Anura
group: frogs
