family: Leptodactylidae
commonName: Southern Foam-nest Frogs
order: Anura
group: frogs
