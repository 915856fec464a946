family: Arthroleptidae
commonName: African Forest Tree Frogs and Squeakers
order: Anura
group: frogs
