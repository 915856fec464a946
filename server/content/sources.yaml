# Works that a guide may cite, by key. `access` says how much of the work was read:
#   data          a copy of the data
#   opening_only  the first part of the page
#   second_hand   only a third party's transcription
#   link_only     nothing; such a work can only be further reading

austria_annex_3:
  title: "2. Tierhaltungsverordnung (Austria), BGBl. II Nr. 486/2004, Anlage 3: Mindestanforderungen an die Haltung von Reptilien"
  url: https://www.ris.bka.gv.at/GeltendeFassung.wxe?Abfrage=Bundesnormen&Gesetzesnummer=20003860
  license: CC BY 4.0
  access: data

austria_annex_4:
  title: "2. Tierhaltungsverordnung (Austria), BGBl. II Nr. 486/2004, Anlage 4: Mindestanforderungen an die Haltung von Amphibien"
  url: https://www.ris.bka.gv.at/GeltendeFassung.wxe?Abfrage=Bundesnormen&Gesetzesnummer=20003860
  license: CC BY 4.0
  access: data

eu_338_97:
  title: Council Regulation (EC) No 338/97 on the protection of species of wild fauna and flora by regulating trade therein
  url: http://data.europa.eu/eli/reg/1997/338/oj
  license: CC BY 4.0
  access: data

reptile_database:
  title: Uetz et al. The Reptile Database
  url: https://reptile-database.reptarium.cz
  license: not stated
  access: data

amphibiaweb:
  title: AmphibiaWeb. Monthly Snapshot of the Taxonomy Checklist (1 October 2025). University of California, Berkeley
  url: https://amphibiaweb.org
  license: CC BY 4.0
  access: data

squambase:
  title: "Meiri, S. (2024) SquamBase - A database of squamate (Reptilia: Squamata) traits. Global Ecology and Biogeography 33:e13812"
  url: https://doi.org/10.1111/geb.13812
  license: CC0 1.0
  access: data

repttraits:
  title: "Oskyrko, O., Mi, C., Meiri, S. & Du, W. (2024) ReptTraits: a comprehensive dataset of ecological traits in reptiles. Scientific Data 11:243"
  url: https://doi.org/10.1038/s41597-024-03079-5
  license: CC BY 4.0
  access: data

amniote:
  title: Myhrvold, N. P., Baldridge, E., Chan, B., Sivam, D., Freeman, D. L. & Ernest, S. K. M. (2015) An amniote life-history database to perform comparative analyses with birds, mammals, and reptiles
  url: https://doi.org/10.1890/15-0846R.1
  license: CC0 1.0
  access: data

anage:
  title: AnAge, the Animal Ageing and Longevity Database, Build 13. Tacutu, R. et al. (2013) Nucleic Acids Research 41:D1027-D1033
  url: https://doi.org/10.1093/nar/gks1155
  license: CC BY 3.0
  access: data

amphibio:
  title: Oliveira, B. F., São-Pedro, V. A., Santos-Barrera, G., Penone, C. & Costa, G. C. (2017) AmphiBIO, a global database for amphibian ecological traits. Scientific Data 4:170123
  url: https://doi.org/10.1038/sdata.2017.123
  license: CC BY 4.0
  access: data

gard_1_1:
  title: Roll, U. et al. (2017) The global distribution of tetrapods reveals a need for targeted reptile conservation. Nature Ecology & Evolution 1:1677-1682 (GARD 1.1 ranges)
  url: https://doi.org/10.1038/s41559-017-0332-2
  license: not stated (redistributed in a GPL-3 package)
  access: data

iucn_amphibians_2017:
  title: IUCN Red List range maps, amphibians, 2017 version
  url: https://www.iucnredlist.org/resources/spatial-data-download
  license: not stated (redistributed in a GPL-3 package; check IUCN terms before commercial use)
  access: data

iucn_reptiles_v6_3:
  title: IUCN Red List range maps, reptiles, version 6.3
  url: https://www.iucnredlist.org/resources/spatial-data-download
  license: not stated (redistributed in a GPL-3 package; check IUCN terms before commercial use)
  access: data

gswp3_w5e5:
  title: Bioclimatic variables from GSWP3-W5E5 reanalysis, 30 years centred on 2005 (rISIMIP package)
  url: https://github.com/RS-eco/rISIMIP
  license: GPL (>= 3) for the package
  access: data

baines_2016:
  title: Baines, F. M. et al. (2016) How much UVB does my reptile need? The UV-Tool, a guide to the selection of UV lighting for reptiles and amphibians in captivity. Journal of Zoo and Aquarium Research 4(1)
  url: https://doi.org/10.19227/jzar.v4i1.150
  license: not stated
  access: opening_only

ferguson_summary:
  title: "House of Melvin: page on the UV index and Ferguson zones"
  url: https://www.houseofmelvin.org/post/ultraviolet-index-ferguson-zones
  license: not stated
  access: opening_only

animal_scene_2022:
  title: "Animal Scene (Manila Bulletin), January 2022: article on Ferguson zones"
  url: https://manilabulletin.pressreader.com/animal-scene/20220101/283828626881189
  license: not stated
  access: opening_only

veterian_key_barnard:
  title: Reptile and Amphibian Housing, Husbandry and Rearing, Table 18.1 (data from Barnard 1996)
  url: https://veteriankey.com/reptile-and-amphibian-housing-husbandry-and-rearing/
  license: not stated
  access: opening_only

west_toowoomba_vet:
  title: Housing requirements for Commonly Kept Reptiles
  url: https://westtoowoombavetsurgery.com.au/reptile-care/housing-requirements-for-commonly-kept-reptiles
  license: not stated
  access: opening_only

bmel_quote_gecko:
  title: Leopard gecko housing page quoting the German Mindestanforderungen an die Haltung von Reptilien (1997)
  url: https://my-gecko-hobbyzucht.jimdo.com/startseite/haltung/
  license: not stated
  access: opening_only

bmel_quote_tortoise:
  title: Tortoise housing page quoting the German Mindestanforderungen an die Haltung von Reptilien (1997)
  url: https://schildkroetenzucht-pirmasens.de.tl/Haltung.htm
  license: not stated
  access: opening_only

rspca_bearded_dragon:
  title: "RSPCA: Caring for your bearded dragon"
  url: https://www.rspca.org.uk/adviceandwelfare/pets/other/beardeddragon
  license: not stated
  access: second_hand

rspca_corn_snake:
  title: "RSPCA: Corn snake care"
  url: https://www.rspca.org.uk/adviceandwelfare/pets/other/cornsnake
  license: not stated
  access: second_hand

rspca_royal_python:
  title: "RSPCA: Keeping a royal python as a pet"
  url: https://www.rspca.org.uk/adviceandwelfare/pets/other/royalpython
  license: not stated
  access: second_hand

reptifiles_leopard_gecko:
  title: "ReptiFiles: Leopard Gecko Care Guide"
  url: https://reptifiles.com/leopard-gecko-care/
  license: not stated
  access: second_hand

reptifiles_crested_gecko:
  title: "ReptiFiles: Crested Gecko Care Guide"
  url: https://reptifiles.com/crested-gecko-care/
  license: not stated
  access: second_hand

cdc_reptiles:
  title: "CDC Healthy Pets: Reptiles and Amphibians (Salmonella)"
  url: https://www.cdc.gov/healthypets/pets/reptiles.html
  license: not stated
  access: opening_only

kik_2016:
  title: Kik, M. J. L. (2016) Infectious Diseases in Amphibians. World Small Animal Veterinary Association Congress Proceedings
  url: https://www.vin.com/apputil/content/defaultadv1.aspx?pId=19840&catId=105906&id=8249983&ind=339&objTypeID=17
  license: not stated
  access: opening_only

merck_husbandry:
  title: Divers, S. J. (2020) Management and Husbandry of Reptiles. Merck Veterinary Manual
  url: https://www.merckvetmanual.com/exotic-and-laboratory-animals/reptiles/management-and-husbandry-of-reptiles
  license: not stated
  access: opening_only

merck_diseases:
  title: "Merck Veterinary Manual: Disorders and Diseases of Reptiles"
  url: https://www.merckvetmanual.com/all-other-pets/reptiles/disorders-and-diseases-of-reptiles
  license: not stated
  access: link_only

fbh_2022:
  title: "Federation of British Herpetologists: Code of Practice for recommended minimum enclosure sizes for reptiles (May 2022)"
  url: https://thefbh.org/post/fbh-code-of-practice-for-recommended-minimum-enclosure-sizes-for-reptiles
  license: not stated
  access: link_only
