family: Salamandridae
commonName: Newts and True Salamanders
order: Caudata
group: salamanders
