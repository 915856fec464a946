family: Pipidae
commonName: Clawed Frogs and Surinam Toads
order: Anura
group: frogs
