genus: Cyclodomorphus
family: Scincidae
species:
  - id: cyclodomorphus-gerrardii
    scientificName: Cyclodomorphus gerrardii
    commonName: Pink-tongued Skink
    aliases: [Pink-tongued Lizard, Hemisphaeriodon gerrardii, Tiliqua gerrardii]
    keepingRank: 146
    taxonUrl: https://reptile-database.reptarium.cz/Cyclodomorphus/gerrardii
    habitat: temperate_forest
    activityPeriod: crepuscular
    lifestyle: semi_arboreal
    adultLengthCm: 42
    lifespanYears: [12, 20]
    reproductiveMode: live
    temperature:
      day: [22, 27]
      night: [18, 22]
      baskingMax: 33
    humidity:
      percent: [60, 80]
    enclosure:
      sizeCm: [90, 60, 90]
      type: terrarium
    uvb:
      zone: 2
      indexMax: 2.5
    range:
      lat: -25.75
      lon: 150.25
      label: South-eastern Queensland, Australia
      source: gard_1_1
    text:
      diet: >-
        Snails and slugs are the natural diet. Use captive-bred or frozen unseasoned snails, since garden ones
        can carry parasites and slug poison. Vary these with a little good wet dog food, soft insects and
        occasional fruit. Feed juveniles every day or two and adults twice a week, in the evening. Add calcium
        to any meal without shells and a multivitamin every two weeks. Mist daily and provide a water dish.
      breeding: >-
        Give adults of about two years a winter rest of six to eight weeks at 16-19 °C, once their guts are
        empty. They mate as spring warmth returns; separate them if biting draws blood. After three to four
        months the female bears 10-25 live young, sometimes more. The babies have blue tongues that later turn
        pink. Rear them in small, humid tubs on chopped snail with calcium.
      health: >-
        Dry conditions leave rings of old skin on the toes and the grasping tail, so provide damp moss and
        check after each shed. Wet, dirty bedding causes belly sores. Wild snails can pass on flukes and
        worms, and a diet of soft food without calcium weakens the bones. See a reptile vet for a darkening
        tail tip, swollen gums, wheezing, a kinked spine, diarrhoea or weight loss.
