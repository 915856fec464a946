family: Calyptocephalellidae
commonName: Helmeted Water Toads
order: Anura
group: frogs
