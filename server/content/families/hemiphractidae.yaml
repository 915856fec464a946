family: Hemiphractidae
commonName: Marsupial Frogs
order: Anura
group: frogs
