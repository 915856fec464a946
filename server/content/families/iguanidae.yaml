family: Iguanidae
commonName: Iguanas
order: Squamata
group: iguanas
text:
  diet: >-
    Feed a chopped salad every morning of spring greens, dandelion, rocket, endive, and mulberry or hibiscus
    leaves, with flowers and some grated squash or green beans. Keep fruit to an occasional treat, and give no
    meat or pet food, which damages the kidneys. Dust with calcium three times a week and a multivitamin
    weekly, and provide fresh water.
  breeding: >-
    Breeding is seasonal and follows two or three months of shorter days and cooler nights. Males become
    territorial, so watch introductions and have a second enclosure ready. Females lay one clutch a year and
    need a warm nest box of damp sand and soil, deep enough to tunnel into. Incubate the eggs unturned at
    29-31 °C in slightly damp vermiculite.
  health: >-
    Strong UVB and a basking area that warms the whole body prevent metabolic bone disease, seen as a rubbery
    jaw, swollen legs or tremors. Dehydration and excess protein cause gout and kidney failure. Sneezing out
    white salt is normal. See a reptile vet for swollen joints, crusty skin, a blackening tail tip, weight
    loss or a female that digs without laying.
