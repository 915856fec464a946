family: Hemisotidae
commonName: Shovel-nosed Frogs
order: Anura
group: frogs
