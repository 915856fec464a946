family: Opluridae
commonName: Madagascan Iguanas
order: Squamata
group: iguanas
text:
  diet: >-
    Offer gut-loaded crickets, roaches, locusts and beetle larvae three or four times a week, and daily to
    youngsters. These lizards watch from a perch and prefer moving prey; some also take flowers or soft
    leaves. Dust with calcium at most meals and a multivitamin fortnightly. Spray lightly in the morning and
    provide a small water dish.
  breeding: >-
    Give two or three dry months about 6 °C cooler, then raise the heat and spray daily to imitate the first
    rains. Keep one male to an enclosure. Females come to the ground to bury their eggs and need 15 cm of
    warm, damp sand. Incubate at 28-30 °C for roughly two months and rear hatchlings separately.
  health: >-
    Imports commonly carry red mites and worms and need quarantine with a faecal test. Provide very bright
    light, strong UVB and tight retreats; dull, damp housing leads to skin infections and refusal to feed. See
    a reptile vet for a rubbed snout, tremors, a soft jaw, prominent hips or a female that digs without
    laying.
