# Classes and their orders. Each family has a file in families/ that names its order.
# `nameSource` and `furtherReading` are keys of sources.yaml; they apply to every guide of the class.
- class: Reptilia
  commonName: Reptiles
  nameSource: reptile_database
  furtherReading: [merck_husbandry, merck_diseases, fbh_2022, baines_2016, cdc_reptiles]
  orders:
    - { order: Squamata, commonName: Lizards and Snakes }
    - { order: Testudines, commonName: Turtles and Tortoises }

- class: Amphibia
  commonName: Amphibians
  nameSource: amphibiaweb
  furtherReading: [kik_2016, baines_2016, cdc_reptiles]
  orders:
    - { order: Anura, commonName: Frogs and Toads }
    - { order: Caudata, commonName: Salamanders and Newts }
    - { order: Gymnophiona, commonName: Caecilians }
