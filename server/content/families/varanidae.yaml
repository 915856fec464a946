family: Varanidae
commonName: Monitor Lizards
order: Squamata
group: monitors
