family: Pyxicephalidae
commonName: African Bullfrogs
order: Anura
group: frogs
