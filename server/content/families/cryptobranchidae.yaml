family: Cryptobranchidae
commonName: Giant Salamanders
order: Caudata
group: salamanders
