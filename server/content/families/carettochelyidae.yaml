family: Carettochelyidae
commonName: Pig-nosed Turtles
order: Testudines
group: turtles_and_tortoises
text:
  diet: >-
    Make about two thirds of the diet plants and fruit, such as eelgrass, dandelion, romaine, fig, papaya and
    squash, offered daily. Give snails, shell-on prawns, earthworms or turtle pellets two or three times a
    week, and more often to youngsters. Pellets and shelled prey supply calcium and vitamins. Remove leftovers
    the same day.
  breeding: >-
    It is very rarely bred, because adults attack each other and take well over ten years to mature. Females
    need a warm sandbank at least 50 cm deep. Embryos are ready after about 65-70 days at 30-32 °C, then wait
    in the egg until flooding triggers hatching; the warmer end gives females.
  health: >-
    The skin-covered shell scrapes easily and develops white fungal or bacterial patches. Use smooth
    furnishings, fine sand, a guarded heater and powerful filtration, with hard water at about pH 7.5-8. Keep
    it alone and never let it chill. Spreading spots, bite wounds, floating or loss of appetite needs a
    reptile vet quickly.
