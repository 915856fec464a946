# Photo credits by species id. `npm run photo:set` rewrites this file.
acanthosaura-capra:
  author: Pavel Hrdlička (Czech Wikipedia user Packa)
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Acanthosaura_capra,_Zoo_Prague_4.jpg
acanthosaura-lepidogaster:
  author: Rushen
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Acanthosaura_lepidogaster_by_Rushen.jpg
agalychnis-callidryas:
  author: Luke Padon
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/167258822
agama-agama:
  author: NubianQueen75
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:African_Stories_13.jpg
ahaetulla-nasuta:
  author: Rushen
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Ahaetulla_nasuta,_Long-nosed_vine_snake_(juvenile)_-_Kaeng_Krachan_District,_Phetchaburi_(30032399592).jpg
ahaetulla-prasina:
  author: Oscar Hopgood
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/692796379
aldabrachelys-gigantea:
  author: NorbertNagel
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Aldabra_giant_tortoise_(Aldabrachelys_gigantea)_-_Alibel_Tortoise_Park_-_Mahe_-_Seychelles_-_01.jpg
ambystoma-maculatum:
  author: Ryan Somma
  cropPosition: left
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Ambystoma_maculatum_(2).jpg
ambystoma-mavortium:
  author: Nick Loveland
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Ambystoma_mavortium_105953585.jpg
ambystoma-mexicanum:
  author: Amandasofiarana
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Axolotl_ambystoma_mexicanum_anfibio_ASAG.jpg
ambystoma-opacum:
  author: Greg Schechter from San Francisco, USA
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Illinois_1514_-_Flickr_-_GregTheBusker.jpg
ambystoma-tigrinum:
  author: David LaMagna
  cropPosition: left
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/348335251
ameerega-trivittata:
  author: Kristof Zyskowski
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Ameerega_trivittata_257603527.jpg
andrias-japonicus:
  author: Ken-ichi Ueda
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/295734850
anolis-carolinensis:
  author: Cowenby
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Anolis_carolinensis_mating.JPG
anolis-equestris:
  author: James Powers
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Knight_Anole_hunting.jpg
antaresia-childreni:
  author: Smacdonald
  license: CC BY-SA 2.5
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Antaresia_childreni.jpg
apalone-ferox:
  author: Jade Fortnash
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://www.inaturalist.org/observations/86237959
apalone-spinifera:
  author: Rachel Stringham
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/30120195
atelopus-varius:
  author: Brian Gratwicke
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2022-01-23_Atelopus_varius.jpg
basiliscus-plumifrons:
  author: Marcel Burkhard / Cele4
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Plumedbasiliskcele4.jpg
boa-constrictor:
  author: Arnaud Aury
  cropPosition: left
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Boa_constrictor_Gallion_Guyane.jpg
boa-imperator:
  author: Esteban Alzate
  license: CC BY-SA 2.5
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Boa_constrictor_imperator.jpg
boiga-cynodon:
  author: Jay Paroline
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/626266455
boiga-drapiezii:
  author: Jay Paroline
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/626298308
bombina-bombina:
  author: Рысь Роман
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%9D%D0%B0_%D0%BC%D0%B5%D0%B6%D1%96.jpg
bombina-orientalis:
  author: Kim, Hyun-tae
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Bombina_orientalis_35461949.jpg
bombina-variegata:
  author: Loz (L. B. Tettenborn)
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Bombina_variegata_3(loz).JPG
breviceps-adspersus:
  author: Ken Kneidel
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Breviceps_adspersus_112745870.jpg
brookesia-superciliaris:
  author: Brian Gratwicke from DC, USA
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Brookesia_superciliaris_(15720094078).jpg
bufo-bufo:
  author: Fentriss
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Au1200kroetebufobufo2018c85.jpg
bufotes-viridis:
  author: 2009 Maciej Bonk
  license: CC BY 3.0
  licenseUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: http://calphotos.berkeley.edu/cgi/img_query?seq_num=272680&one=T
callisaurus-draconoides:
  author: Ken-ichi Ueda
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/80
calotes-versicolor:
  author: V.MOHANAKRISHNAN
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Abhijanam_DSC_0880.jpg
calumma-parsonii:
  author: Charles J. Sharp
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Parson%27s_chameleon_(Calumma_parsonii_cristifer)_female_Andasibe_2.jpg
carettochelys-insculpta:
  author: zr217
  cropPosition: right
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/260796410
centrochelys-sulcata:
  author: Sylvie
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/364258793
ceratophrys-cornuta:
  author: Sidnei Dantas
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://www.inaturalist.org/observations/38460967
ceratophrys-cranwelli:
  author: Nicolashenn
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Bouboune.jpg
ceratophrys-ornata:
  author: Max
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Argentine_Horned_Frog_(Ceratophrys_ornata)1.JPG
chalcides-ocellatus:
  author: Kikku33
  cropPosition: right
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Ocellated_Skink_-_Xa%C4%A7met_l-art.jpg
chamaeleo-calyptratus:
  author: H. Zell
  cropPosition: right
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chamaeleo_calyptratus_01.jpg
chelodina-longicollis:
  author: Dominic Williams
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/239609744
chelodina-oblonga:
  author: Cal Wood
  cropPosition: left
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/258885509
chelonoidis-carbonarius:
  author: MadMagpie
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://www.inaturalist.org/observations/395e3281-cd7c-4829-8ec2-1dd1a6719bd6
chelonoidis-chilensis:
  author: MatiasPopoff1
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chelonoidis_chilensis_en_un_fondo_blanco.jpg
chelonoidis-niger:
  author: Dallas Krentzel
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Galapagos_tortoises_(Chelonoidis_nigra_sp.)_at_the_Charles_Darwin_Research_Station,_Santa_Cruz,_Galapagos_Islands_-_6011810349.jpg
chelus-fimbriata:
  author: Whaldener Endo
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chelus_fimbriata_205032125.jpg
chelydra-serpentina:
  author: Abbie King
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/11051534
chersina-angulata:
  author: Bernard DUPONT from FRANCE
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Angulate_Tortoise_(Chersina_angulata)_(31060046065).jpg
chlamydosaurus-kingii:
  author: Matt from Melbourne, Australia
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Frill-necked_Lizard_(Chlamydosaurus_kingii)_(8691487073).jpg
chrysemys-picta:
  author: Paul Danese
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:20240629_painted_turtle_gay_city_PD203208_2.jpg
chrysopelea-ornata:
  author: Cheryl Stinchcomb
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/748421774
chrysopelea-paradisi:
  author: Johannes Schuster
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/42099748
clemmys-guttata:
  author: Derrick Coetzee ( User:Dcoetzee)
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Clemmys_guttata_emerging_from_water_at_Oakland_Zoo.jpg
coelognathus-flavolineatus:
  author: dhfischer
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/103394963
coelognathus-radiatus:
  author: Drishtant Bidari
  cropPosition: top
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Aggression_on_display.jpg
coleonyx-variegatus:
  author: Joshua Tree National Park
  cropPosition: right
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Desert_banded_gecko_(Coleonyx_variegatus_variegatus)_(14473609293).jpg
corallus-caninus:
  author: Ltshears
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Emerald_Tree_Boa_003.jpg
correlophus-ciliatus:
  author: Lennart Hudel
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/21630200
corucia-zebrata:
  author: Victor Cavelier
  cropPosition: right
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Corucia_zebrata_alfredschmidti.jpg
ctenosaura-pectinata:
  author: Suwanosejima
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Iguana_imperturbable,_Bah%C3%ADa_de_Tangolunda,_Huatulco,_Oaxaca.jpg
ctenosaura-similis:
  author: Charles J. Sharp
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Black_iguana_(Ctenosaura_similis)_Cayo.jpg
cuora-amboinensis:
  author: anguspritchard
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/177443925
cuora-flavomarginata:
  author: H. Zell
  cropPosition: left
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cuora_flavomarginata_-_Karlsruhe_Zoo_01.jpg
cuora-galbinifrons:
  author: Matěj Baťha
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:%C5%BDelva_%C5%BEluto%C4%8Del%C3%A1_7327.jpg
cuora-mouhotii:
  author: Rohit Naniwadekar
  cropPosition: right
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cuora_mouhotii_46248661.jpg
cyclemys-dentata:
  author: Jay Paroline
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/377500046
cyclura-cornuta:
  author: Diego Delso
  cropPosition: right
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Iguana_cornuda_(Cyclura_cornuta),_Tierpark_Hellabrunn,_M%C3%BAnich,_Alemania,_2012-06-17,_DD_03.JPG
cynops-pyrrhogaster:
  author: ノボホショコロトソ
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cynops_pyrrhogaster_in_Hamada,_Shimane_01.jpg
dendrobates-auratus:
  author: snail_hiker
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Dendrobates_auratus_-_Goldbaumsteiger_203695198.jpg
dendrobates-leucomelas:
  author: Murat Çeven
  license: CC BY-SA 2.5
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Dendrobates_leucomelas_big.jpg
dendrobates-tinctorius:
  author: Quartl
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Dendrobates_azureus_qtl1.jpg
dendrobates-truncatus:
  author: PioVet
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Dendrobates_truncatus_27-05-2026.jpg
diadophis-punctatus:
  author: Ken Clark
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/374285608
dipsosaurus-dorsalis:
  author: Bill Levine
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/49824074
drymarchon-couperi:
  author: Ltshears
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Eastern_Indigo_001.jpg
duttaphrynus-melanostictus:
  author: Kingshuk Mondal
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Freshly_molted_Asian_common_toad_(Duttaphrynus_melanostictus)_02.jpg
dyscophus-antongilii:
  author: Brian Gratwicke from DC, USA
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:The_Madagascar_tomato_frog_or_crapaud_rouge_de_Madagascar_(Dyscophus_antongilii)_(15284643444).jpg
egernia-cunninghami:
  author: Matt from Melbourne, Australia
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cunningham_Skink_family_(Egernia_cunninghami)_(8656349891).jpg
elaphe-quatuorlineata:
  author: Fraxinus
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Kravosas.jpg
elaphe-schrenckii:
  author: Hectonichus
  cropPosition: left
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Colubridae_-_Elaphe_schrenckii.JPG
elaphe-taeniura:
  author: Utain Pummarin
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/751097646
emydura-subglobosa:
  author: Petra Karstedt
  cropPosition: right
  license: CC BY-SA 2.0 DE
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/de/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Rotbauchspitzkopfschildkroete-07.jpg
emys-orbicularis:
  author: George Chernilevsky
  cropPosition: top
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Emys_orbicularis_2020_G1.jpg
epicrates-cenchria:
  author: KaroH
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:EpicratesCenchriaCenchria1.jpg
epipedobates-anthonyi:
  author: Animalculum
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Epipedobates_anthonyi_in_Acquario_di_Genova,_2025.jpg
epipedobates-tricolor:
  author: Ruben Undheim from Trondheim, Norway
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Epipedobates_tricolor_(6486173737).jpg
erpeton-tentaculatum:
  author: Jay Paroline
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/625626642
eryx-colubrinus:
  author: B a y L e e ' s 8 Legged Art
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Eryx_colubrinus_albino_morph.jpg
eublepharis-macularius:
  author: George Chernilevsky
  cropPosition: right
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Eublepharis_macularius_2009_G6.jpg
eumeces-schneiderii:
  author: Julien Renoult
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/9521266
eunectes-murinus:
  author: Conrado Pável de Oliveira
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/153635576
eunectes-notaeus:
  author: Bernard DUPONT
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Yellow_Anaconda_(Eunectes_notaeus)_(48292404206).jpg
eutropis-multifasciata:
  author: Charles J. Sharp
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Common_sun_skink_%28Eutropis_multifasciata%29.jpg
furcifer-lateralis:
  author: Brian Gratwicke from DC, USA
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Furcifer_lateralis_(15720845659).jpg
furcifer-oustaleti:
  author: Marco Schmidt [1]
  cropPosition: right
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chamaeleon_Ankarana_MS6264.jpg
furcifer-pardalis:
  author: Piotr Lukasik
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/251406927
gambelia-wislizenii:
  author: Arches National Park from Moab, Utah
  cropPosition: left
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Long_Nose_leopard_lizard_(Gambelia_wislizenii)_(27733066565).jpg
gekko-gecko:
  author: LensOfTheNorth
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:1_month_old_Tokay_gecko.jpg
gekko-vittatus:
  author: Brian Gratwicke
  cropPosition: bottom
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lined_Gecko_(also_called_Skunk_Gecko)_Gekko_vittatus.jpg
geochelone-elegans:
  author: Davidvraju
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Indian_star_tortoise_(2016)_7365.jpg
glyptemys-insculpta:
  author: Jason E. Farabaugh
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/73563001
gonatodes-albogularis:
  author: Geoff Gallice from Gainesville, FL, USA
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Flickr_-_ggallice_-_Gecko_(1).jpg
gonyosoma-boulengeri:
  author: Tim Strater from Rotterdam, Nederland
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Neushoornslang_(14783925669).jpg
gonyosoma-oxycephalum:
  author: Edgar Clavero
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/617264026
graptemys-geographica:
  author: Donald Davesne
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/236382885
graptemys-nigrinoda:
  author: OpenCage
  cropPosition: right
  license: CC BY-SA 2.5
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Graptemys_nigrinoda_by_OpenCage.jpg
graptemys-pseudogeographica:
  author: Peter Paplanus
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Falsche_Landkarten-H%C3%B6ckerschildkr%C3%B6te_(Graptemys_pseudogeographica),_Vorderansicht.jpg
hemitheconyx-caudicinctus:
  author: User:Kevronichebroni
  cropPosition: left
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Fat-Tailed_Gecko_Sleeping.jpeg
heterodon-nasicus:
  author: Peter Paplanus
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Plains_Hognose_Snake_(Heterodon_nasicus)_(29833441881).jpg
heterodon-platirhinos:
  author: Peter Paplanus
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Eastern_Hognose_Snake_(Heterodon_platirhinos)_(17130316660).jpg
hoplobatrachus-rugulosus:
  author: Arvin Diesmos, National Museum of the Philippines , nationalmuseum.gov.ph
  cropPosition: right
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hoplobatrachus_rugulosus_2.jpg
hydrodynastes-gigas:
  author: Bernard DUPONT from FRANCE
  cropPosition: left
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Brazilian_False_Water_Cobra_(Hydrodynastes_gigas)_on_the_road_..._(28245677790).jpg
hyla-arborea:
  author: Fritz Geller-Grimm
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Croat_fg001.jpg
hyla-cinerea:
  author: Brian Gratwicke
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Green_treefrog.jpg
hymenochirus-boettgeri:
  author: James Gathany
  cropPosition: right
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:African_dwarf_frog.jpg
hyperolius-argus:
  author: i_c_riddell
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hyperolius_argus_965603.jpg
hyperolius-marmoratus:
  author: Bernard DUPONT from FRANCE
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Painted_Reed_Frog_(Hyperolius_marmoratus)_(16598269218).jpg
ichthyosaura-alpestris:
  author: Holger Krisp
  cropPosition: left
  license: CC BY 3.0
  licenseUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Bergmolch_Ichthyosaura_alpestris.jpg
iguana-iguana:
  author: Isabelle Allet-Coche
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:A_refei%C3%A7ao_do_iguana.jpg
incilius-alvarius:
  author: Rstanton13
  cropPosition: left
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Incilius_alvarius_Stanton_1.JPG
indotestudo-elongata:
  author: Superbass
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2024-03-29-Indotestudo_elongata-167A3511.jpg
intellagama-lesueurii:
  author: Chris Olszewski
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Water_dragon_in_Montville,_Queensland,_2023.jpg
kaloula-pulchra:
  author: LiCheng Shih
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Kaloula_pulchra_at_Niaosong_Wetland_Park,_Kaohsiung_2022-05-23.jpg
kinixys-belliana:
  author: Tommy Andriollo
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/147387449
kinixys-homeana:
  author: Charles J. Sharp
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Home%27s_hinge-back_tortoise_(Kinixys_homeana).jpg
kinosternon-baurii:
  author: Matt Muir
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/1967042
kinosternon-scorpioides:
  author: Hugo Hulsberg
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://www.inaturalist.org/observations/63998380
kinosternon-subrubrum:
  author: stephen
  cropPosition: right
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/8efc6d03-803a-4574-b8fb-9b7880decfaf
lacerta-agilis:
  author: Kamilya Medeubaeva
  cropPosition: top
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/275472082
lampropeltis-alterna:
  author: Superchilum
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Museo_Doria_-_Lampropeltis_alterna_blairi_02.jpg
lampropeltis-californiae:
  author: Calibas
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Californiakingsnake.jpg
lampropeltis-elapsoides:
  author: Peter Paplanus from St. Louis, Missouri
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Scarlet_King_Snake_(Lampropeltis_elapsoides)_(32391807822).jpg
lampropeltis-getula:
  author: en:User:Dawson
  license: CC BY-SA 2.5
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lampropeltis_getula_getula.jpg
lampropeltis-holbrooki:
  author: Peter Paplanus
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gefleckte_Kettennatter_(Lampropeltis_holbrooki),_Abwehrhaltung.jpg
lampropeltis-mexicana:
  author: Danny S.
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lampropeltis_mexicana_complex,_captive_breed_22.jpg
lampropeltis-polyzona:
  author: Ltshears
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Milksnake_004.jpg
lampropeltis-pyromelana:
  author: jimeckert49
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lampropeltis_pyromelana_39961908.jpg
lampropeltis-triangulum:
  author: Peter Paplanus
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Eastern_Milksnake_(Lampropeltis_triangulum)_-_2.jpg
lepidobatrachus-laevis:
  author: lienyuan lee
  license: CC BY 3.0
  licenseUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:%E5%B0%8F%E4%B8%91%E8%9B%99_Lapidobatrachus_laevis_-_panoramio.jpg
lepidodactylus-lugubris:
  author: Psumuseum
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lepidodactylus_lugubris_from_Bulon.jpg
leptodactylus-pentadactylus:
  author: Charles J. Sharp
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Bull_frog_(Leptodactylus_pentadactylus).jpg
litoria-caerulea:
  author: Matt from Melbourne, Australia
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Green_Tree_Frog_(Litoria_caerulea)_(8691380381).jpg
litoria-infrafrenata:
  author: Charles J. Sharp
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:White-lipped_tree_frog_(Nyctimystes_infrafrenatus)_Daintree.jpg
lygodactylus-williamsi:
  author: kuhnmi
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Z%C3%BCrich_Zoo_Tanzania_blue_gecko_(15727077154).jpg
malaclemys-terrapin:
  author: Simon Tonge
  cropPosition: right
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://www.inaturalist.org/observations/9822014
malacochersus-tornieri:
  author: Photograph by Mike Peel ( www.mikepeel.net).
  cropPosition: right
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Frankfurt_Zoo_-_Pancake_Tortoise.jpg
malayopython-reticulatus:
  author: Rushenb
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Malayopython_reticulatus,_Reticulated_python_-_Kaeng_Krachan_District,_Phetchaburi_Province_(47924282891).jpg
manouria-emys:
  author: Superbass
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2024-03-29-Manouria_emys-167A3610.jpg
manouria-impressa:
  author: Richard Fuller
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://www.inaturalist.org/observations/32093760
mantella-aurantiaca:
  author: Brian Gratwicke from DC, USA
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Mantella_with_egg_clutch_(15284625854).jpg
mantella-baroni:
  author: Charles J. Sharp
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Variegated_golden_frog_(Mantella_baroni)_Ranomafana.jpg
mauremys-japonica:
  author: mami_t_t
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/137018683
mauremys-mutica:
  author: 許慶棠Ray
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/94d81e7e-52df-4226-be22-b134e05ceea0
mauremys-nigricans:
  author: Greg Hume
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Kwangtung_Turtle_(Mauremys_nigricans).JPG
mauremys-reevesii:
  author: Samuele Papeschi
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/145422325
mauremys-sinensis:
  author: Charles J. Sharp
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chinese_stripe-necked_turtle_(Mauremys_sinensis)_Bach_Ma.jpg
morelia-bredli:
  author: Pelagic
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Centralian_carpet_python_(Morelia_bredli)_Sydney_Zoo_2023-01-02.jpg
morelia-spilota:
  author: LA Dawson
  cropPosition: left
  license: CC BY 2.5
  licenseUrl: https://creativecommons.org/licenses/by/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Morelia_spilota.jpg
morelia-viridis:
  author: Jakub Hałun
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:20130526_Morelia_viridis_4900.jpg
natrix-natrix:
  author: Andreas Eichler
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2017.07.17.-17-Tiefer_See_oder_Grubensee-Storkow_(Mark)--Ringelnatter.jpg
nephrurus-amyae:
  author: "★Kumiko★"
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Nephrurus_amyae_0.jpg
nephrurus-levis:
  author: Max Tibby
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Nephrurus_levis_levis_119445422.jpg
nerodia-sipedon:
  author: percy/goose
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/271458151
notophthalmus-viridescens:
  author: Blanco Brown
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://www.inaturalist.org/observations/282699377
oophaga-histrionica:
  author: desertnaturalist
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Oophaga_histrionica_118830743.jpg
oophaga-pumilio:
  author: Lara Maleen Beckmann
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Oophaga_pumilio_33426838.jpg
opheodrys-aestivus:
  author: Asklēpiós
  cropPosition: right
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Opheodrys_aestivus_-_rough_green_snake.jpg
osteopilus-septentrionalis:
  author: Donald Hobern from Copenhagen, Denmark
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Osteopilus_septentrionalis_(30201804917).jpg
oxybelis-fulgidus:
  author: Miguelrangeljr
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Oxybelis_fulgidus_Instituto_Butant%C3%A3.jpg
pantherophis-alleghaniensis:
  author: Jasper Shide
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Complex_Pantherophis_alleghaniensis_-_Eastern_%26_Gray_Ratsnake_Complex_02.jpg
pantherophis-bairdi:
  author: Benjamin Genter
  cropPosition: right
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Baird%27s_Ratsnake_(Pantherophis_bairdi).jpg
pantherophis-emoryi:
  author: Peter Paplanus
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pantherophis_emoryi_striped.jpg
pantherophis-guttatus:
  author: Peter Paplanus
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Kornnatter_(Pantherophis_guttatus),_Seitenansicht.jpg
pantherophis-obsoletus:
  author: Furryscaly
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Sunlit_Snake.jpg
pantherophis-vulpinus:
  author: Peter Paplanus
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Eastern_Foxsnake_(Pantherophis_vulpinus)_-_1.jpg
paramesotriton-hongkongensis:
  author: Fernando Losada Rodríguez
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Paramesotriton_hongkongensis_-_Casa_de_las_Ciencias.JPG
paroedura-picta:
  author: NRJMelvinT
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Paroedura_picta.jpg
pelobatrachus-nasuta:
  author: Rushen
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Megophrys_nasuta,_Long-nosed_horned_frog_-_Bang_Lang_National_Park_(50770102221).jpg
pelodiscus-sinensis:
  author: Matt Muir
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/245665
pelomedusa-subrufa:
  author: Charlotte Kirchner
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/17860129
pelophylax-lessonae:
  author: 2007 Maciej Bonk
  license: CC BY 3.0
  licenseUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: http://calphotos.berkeley.edu/cgi/img_query?seq_num=230402&one=T
pelophylax-ridibundus:
  author: Paul Lewis
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/222212876
pelusios-nanus:
  author: Marius Burger
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://www.inaturalist.org/observations/148640915
phelsuma-grandis:
  author: Charles J. Sharp
  cropPosition: right
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Madagascar_giant_day_gecko_(Phelsuma_grandis)_Nosy_Komba.jpg
phelsuma-klemmeri:
  author: Vsnary
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Female_Neon_Day_Gecko.jpg
phelsuma-laticauda:
  author: Thomas Tunsch
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gecko_on_a_hala_leaf_(a0004938)_-_panoramio.jpg
phelsuma-lineata:
  author: Heinonlein
  cropPosition: top
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gestreepte_daggekko,_Ranomafana.JPG
phelsuma-madagascariensis:
  author: Brian Gratwicke
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Phelsuma_madagascariensis01.jpg
phelsuma-quadriocellata:
  author: Brian Gratwicke
  cropPosition: bottom
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Phelsuma_quadriocellata,_Peacock_day_gecko1.jpg
phelsuma-standingi:
  author: globalquiz.org
  license: CC BY 3.0
  licenseUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Phelsuma_standingi_in_Bydgoszcz_Zoo_3.jpg
phrynops-hilarii:
  author: Adriana Machado
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/338493819
phyllobates-bicolor:
  author: Bernard DUPONT from FRANCE
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Black_Leg_Poison_Dart_Frog_(Phyllobates_bicolor)_(7124609619).jpg
phyllobates-terribilis:
  author: Biodiego88
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Phyllobates_terribilis_-_Rana_Dardo.jpg
phyllobates-vittatus:
  author: Tom Savage
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Phyllobates_vittatus_448308844.jpg
phyllomedusa-bicolor:
  author: Матвеев Олег 2017
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:%D0%98%D1%81%D0%BF%D1%83%D0%B3.jpg
physignathus-cocincinus:
  author: Rushenb
  cropPosition: right
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chinese_Water_Dragon_(Physignathus_cocincinus)_-_Khao_Yai_National_Park_-_3.jpg
pipa-pipa:
  author: Stan Shebs
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pipa_pipa_1.jpg
pituophis-catenifer:
  author: Awkonradi
  cropPosition: left
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pituophis_catenifer_catenifer.jpg
pituophis-melanoleucus:
  author: Benjamin Genter
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Eastern_Pinesnake_(Pituophis_melanoleucus)_(cropped).jpg
plestiodon-fasciatus:
  author: Judy Gallagher
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Common_Five-lined_Skink_-_Plestiodon_fasciatus,_Jackson_Miles_Abbott_Wetlands,_Fort_Belvoir,_Virginia,_July_23,_2023_(53215483108).jpg
plethodon-glutinosus:
  author: Chris Stahl
  cropPosition: bottom
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/317118620
pleurodeles-waltl:
  author: Cangadoba
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pleurod%C3%A8le_de_Waltl_(3).jpg
pogona-barbata:
  author: Andrew Mercer (www.baldwhiteguy.co.nz)
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:AndrewMercerIMG_3053_Eastern_Bearded_Dragon.jpg
pogona-henrylawsoni:
  author: Nathan Ruser
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pogona_henrylawsoni_175778664.jpg
pogona-vitticeps:
  author: George Chernilevsky
  cropPosition: left
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pogona_vitticeps_close-up_2009_G1.jpg
pseudemys-concinna:
  author: lwolfartist
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pseudemys_concinna_concinna_Eastern_river_cooter_lake_artemesia_5.16.21_DSC_0305.jpg
pseudemys-nelsoni:
  author: Judy Gallagher
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Florida_Redbelly_Turtle_-_Pseudemys_nelsoni,_Everglades_National_Park,_Homestead,_Florida.jpg
pseudemys-peninsularis:
  author: José Garrido
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/20260810
pseudemys-rubriventris:
  author: Paul Korecky
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:2017-03-30_AT_Wien_22_Donaustadt,_Blumeng%C3%A4rten_Hirschstetten,_Pseudemys_rubriventris_nelsoni_(51685897522).jpg
ptyas-korros:
  author: Jay Paroline
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/626738294
python-bivittatus:
  author: NasserHalaweh
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pythonidae_Python_bivittatus_2.jpg
python-regius:
  author: Squamata55
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Female_Ball_python_(Python_regius).jpg
python-sebae:
  author: Lucy Keith-Diagne
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/99400002
pyxicephalus-adspersus:
  author: Ehécatl Cabrera
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Rana_toro_africana.jpg
pyxicephalus-edulis:
  author: rcoliveira84
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Pyxicephalus_edulis_241933685.jpg
rana-catesbeiana:
  author: Paul Danese
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:20260806_bullfrog_pleasant_valley_PD03312.jpg
rana-temporaria:
  author: Marcello Manara
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/443082312
ranitomeya-imitator:
  author: Gabsch
  cropPosition: top
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:R._imitator_Chazuta.jpg
rhacodactylus-auriculatus:
  author: Eveha
  cropPosition: right
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Rhacodactylus_auriculatus_14.11.2013.JPG
rhacodactylus-leachianus:
  author: Hectonichus
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Diplodactylidae_-_Rhacodactylus_leachianus.JPG
rhacophorus-nigropalmatus:
  author: Rushenb
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Rhacophorus_nigropalmatus.jpg
rhacophorus-reinwardtii:
  author: Farras Firdaus
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Katak_Terbang_Jawa.jpg
rhinella-marina:
  author: Allie_Caulfield from Germany
  cropPosition: right
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Bufo_marinus_4.jpg
rhinoclemmys-pulcherrima:
  author: Dan Riley
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/83fdcba2-c49b-4fa0-bd6b-3dd89eaf55c2
salamandra-salamandra:
  author: carnifex
  cropPosition: right
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/186013159
salvator-merianae:
  author: Bernard DUPONT
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Argentine_Black_and_White_Tegu_(Salvator_merianae)_male_-_Flickr_-_berniedup.jpg
sceloporus-magister:
  author: Kaldari
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Sceloporus_magister_Phoenix.jpg
sceloporus-occidentalis:
  author: Gail A Baker
  cropPosition: left
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/53737880
shinisaurus-crocodilurus:
  author: Wilfried Berns
  cropPosition: left
  license: CC BY-SA 2.0 DE
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/de/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chin-krokodilschwanzechse-01.jpg
staurotypus-salvinii:
  author: Juan Rafael Rodríguez Razgado
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/191693770
staurotypus-triporcatus:
  author: Luis Mora
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/10658621
stenodactylus-sthenodactylus:
  author: Kristof Zyskowski & Yulia Bereshpolova
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gekkonidae-_Stenodactylus_sthenodactylus_(Elegant_Short-fingered_Gecko)_-_46801777655.jpg
sternotherus-carinatus:
  author: RJ Baltierra
  cropPosition: left
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/87663730
sternotherus-minor:
  author: John G. Phillips
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/203020925
sternotherus-odoratus:
  author: Kevin Barnes
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://www.inaturalist.org/observations/94521083
stigmochelys-pardalis:
  author: Dennis G. Jarvis
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:DSC09769_-_Leopard_Tortoise_(37223996175).jpg
strophurus-williamsi:
  author: Kym Nicolson
  cropPosition: top
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Strophurus_williamsi_63130740.jpg
tarentola-mauritanica:
  author: Salix
  cropPosition: top
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Gecko_in_Lisbon.JPG
taricha-granulosa:
  author: The High Fin Sperm Whale
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Taricha_granulosa_(Rough-skinned_newt).JPG
teratoscincus-scincus:
  author: Sander van der Wel from Netherlands
  cropPosition: right
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Beautiful_eye_(4356605978)_(2).jpg
terrapene-carolina:
  author: Judy Gallagher
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Eastern_Box_Turtle_-_Terrapene_carolina_carolina,_Prince_William_Forest_Park,_Triangle,_Virginia,_April_22,_2019_(53128548282).jpg
terrapene-ornata:
  author: Catherine C. Galley
  cropPosition: left
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/93671651
testudo-graeca:
  author: عباد ديرانية
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Testudo_graeca_at_Dibbeen2.JPG
testudo-hermanni:
  author: Palauenc05
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hermanni_boettgeri_Pag.jpg
testudo-horsfieldii:
  author: Kudaibergen Amirekul
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://www.inaturalist.org/observations/24260812
testudo-kleinmanni:
  author: Hatem Moushir
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Testudo_kleinmanni_By_Hatem_Moushir_in_Alxandria_1.jpg
testudo-marginata:
  author: Bouke ten Cate
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Klokschildpad_-_Marginated_Tortoise_-_Testudo_marginata.jpg
thamnophis-marcianus:
  author: U.S. Customs and Border Protection
  cropPosition: right
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Hurricane_Harvey_(2017)170827-H-NI589-601_(36452753110).jpg
thamnophis-proximus:
  author: Peter Paplanus
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Westliche_B%C3%A4ndernatter_(Thamnophis_proximus),_Seitenansicht.jpg
thamnophis-radix:
  author: Krista Lundgren/USFWS USFWS Mountain-Prairie
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Plains_garter_snake_(Thamnophis_radix).jpg
thamnophis-saurita:
  author: Rstanton13
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Thamnophis_saurita_Stanton_1.jpg
thamnophis-sirtalis:
  author: GlacierNPS
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Common_Garter_Snake_-_Thamnophis_sirtalis_(27909758511).jpg
theloderma-corticale:
  author: H. Zell
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Theloderma_corticale_-_Karlsruhe_Zoo_02.jpg
tiliqua-rugosa:
  author: Alain Steffes
  license: CC BY-SA 2.5
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.5/
  sourceUrl: https://commons.wikimedia.org/wiki/File:ShingleBack.jpg
tiliqua-scincoides:
  author: Stefan3345
  cropPosition: right
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Tiliqua_scincoides_intermedia,_Northern_Blue-Tongued_Skink_(captive_bred_specimen).JPG
timon-lepidus:
  author: Bernard DUPONT
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Jewelled_Lizard_(Timon_lepidus)_female_(found_by_Jean_NICOLAS)_-_Flickr_-_berniedup_(1).jpg
trachemys-scripta:
  author: Laura Clark
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/a61b219f-4c9a-4988-8a78-d23011b0c931
trachycephalus-resinifictrix:
  author: Crusier
  license: CC BY 3.0
  licenseUrl: https://creativecommons.org/licenses/by/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Phrynohyas_resinifictrix_Warsaw_Zoo_02.jpg
tribolonotus-gracilis:
  author: Rizki Supendi
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Cute_crocodile_skink_in_natural_habitat_01.jpg
trioceros-hoehnelii:
  author: Marius Burger
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Trioceros_hoehnelii_114532820.jpg
trioceros-jacksonii:
  author: AMMuench
  cropPosition: left
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Male_Jackson%27s_Chameleon_-_Big_Island_Hawaii_June_12_2025.jpg
trioceros-melleri:
  author: Airwolfhound from Hertfordshire, UK
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Chamaeleon_-_Bristol_Zoo_(4323204522).jpg
triturus-cristatus:
  author: Rainer Theuer.
  license: Public domain
  licenseUrl: https://creativecommons.org/publicdomain/mark/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Kammmolchmaennchen.jpg
triturus-marmoratus:
  author: Maxwell Lamb
  cropPosition: right
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:A_Marbled_Newt_by_the_Rio_Ma%C3%A7%C3%A3s.jpg
uromastyx-acanthinura:
  author: NasserHalaweh
  cropPosition: right
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Agamidae_Uromastyx_acanthinura_1.jpg
uromastyx-aegyptia:
  author: Zoovolunteer1961
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Leptiens_Uromastyx.JPG
uromastyx-dispar:
  author: Bjoertvedt
  cropPosition: left
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Uromastyx_dispar_maliensis_Mali_spiny-tailed_lizard_LoroParque_IMG_6862.JPG
uromastyx-geyri:
  author: Manfred Werner - Tsui
  cropPosition: top
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Blumeng%C3%A4rten_Hirschstetten_2016-02-21_Dornschwanzagame_(Uromastyx_geyri)_a.jpg
uromastyx-ocellata:
  author: Postdlf
  cropPosition: right
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Uromastyx_ocellata_at_the_Denver_Zoo-2012_03_12_0719.jpg
uromastyx-ornata:
  author: Quartl
  cropPosition: right
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Uromastyx_ocellata_qtl1.jpg
uroplatus-ebenaui:
  author: Frank Vassen from Brussels, Belgium
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Spearpoint_Leaf-tailed_Gecko,_Ankarafantsika,_Madagascar_(3899501433).jpg
uroplatus-fimbriatus:
  author: Heinonlein
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Uroplatus_fimbriatus_05.JPG
uroplatus-lineatus:
  author: Frank Vassen from Brussels, Belgium
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Lined_Leaf-tailed_Gecko,_Marojey_National_Park,_Madagascar.jpg
uroplatus-phantasticus:
  author: Piotr Lukasik
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/148534028
uroplatus-sikorae:
  author: Frank Vassen from Brussels, Belgium
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Mossy_leaf-tailed_gecko_(Uroplatus_sikorae),_Vohimana_reserve,_Madagascar.jpg
uta-stansburiana:
  author: Rusty
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/49094505
varanus-exanthematicus:
  author: Daniel Bennett
  cropPosition: left
  license: CC BY-SA 3.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/3.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Varanus_exanthematicus_in_the_wild.jpg
varanus-gouldii:
  author: Sockrosma
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/photos/350135427
varanus-niloticus:
  author: Judy Gallagher
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Nile_Monitor_Lizard_-_Varanus_niloticus,_Gorongosa_National_Park,_Mozambique_(46430025691).jpg
varanus-salvator:
  author: Carlos Delgado
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Varanus_salvator_-_01.jpg
xenopeltis-unicolor:
  author: athiwu
  license: CC BY-SA 4.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/4.0/
  sourceUrl: https://www.inaturalist.org/photos/745271247
xenopus-laevis:
  author: Brian Gratwicke
  license: CC BY 2.0
  licenseUrl: https://creativecommons.org/licenses/by/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Xenopus_laevis_01.jpg
zamenis-longissimus:
  author: Philipp Pavelka
  cropPosition: right
  license: CC BY 4.0
  licenseUrl: https://creativecommons.org/licenses/by/4.0/
  sourceUrl: https://www.inaturalist.org/observations/25489275
zamenis-scalaris:
  author: Bernard DUPONT from FRANCE
  license: CC BY-SA 2.0
  licenseUrl: https://creativecommons.org/licenses/by-sa/2.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Ladder_Snake_(Rhinechis_scalaris)_(35986082850).jpg
zamenis-situla:
  author: Stephan Kleinfelder
  license: CC0 1.0
  licenseUrl: https://creativecommons.org/publicdomain/zero/1.0/
  sourceUrl: https://commons.wikimedia.org/wiki/File:Zamenis_situla_181473159.jpg
