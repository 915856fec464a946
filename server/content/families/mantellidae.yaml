family: Mantellidae
commonName: Mantellas and Bright-eyed Frogs
order: Anura
group: frogs
