family: Pelobatidae
commonName: European Spadefoots
order: Anura
group: frogs
