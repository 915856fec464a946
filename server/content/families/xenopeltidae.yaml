family: Xenopeltidae
commonName: Sunbeam Snakes
order: Squamata
group: snakes
