family: Scincidae
commonName: Skinks
order: Squamata
group: skinks
