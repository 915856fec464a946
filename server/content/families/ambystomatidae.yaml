family: Ambystomatidae
commonName: Mole Salamanders
order: Caudata
group: salamanders
