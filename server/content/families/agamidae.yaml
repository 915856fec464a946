family: Agamidae
commonName: Agamas and Dragons
order: Squamata
group: agamas
