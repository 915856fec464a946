family: Ceratobatrachidae
commonName: Triangle Frogs and Relatives
order: Anura
group: frogs
