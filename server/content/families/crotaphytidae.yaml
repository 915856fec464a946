family: Crotaphytidae
commonName: Collared and Leopard Lizards
order: Squamata
group: iguanas
text:
  diet: >-
    Feed youngsters daily and adults every other day on gut-loaded locusts, crickets, roaches and beetle
    larvae, once they have warmed up. Some take dandelion flowers or leaves. Dust with calcium at most meals
    and a multivitamin weekly. Provide a small water dish and drip water on a rock. House them apart from
    smaller lizards, which they eat.
  breeding: >-
    Brumate healthy adults for eight to twelve weeks at 8-13 °C after a two-week fast. They mate within a
    month of warming, and carrying females develop orange markings. Provide 15-20 cm of damp sand under a
    secure flat stone. Eggs hatch in about 45-65 days at 28-31 °C. Keep males apart and rear hatchlings by
    size.
  health: >-
    Without very bright light, strong UVB and a hot rock they become dull, stop feeding and develop soft
    bones. Give a long, clear run and screen the lower glass to protect the snout. Wild-caught animals often
    carry mites and worms. See a vet for tremors, swollen eyes, prominent hips or a female that digs without
    laying.
