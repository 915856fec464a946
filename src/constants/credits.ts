/** Names, authors and license identifiers are proper names, so they are not translated. */
export type Credit = { name: string; author: string; license?: string; url: string };

export const CREDITS = {
  speciesData: [
    { name: "The Reptile Database", author: "Uetz et al.", url: "https://reptile-database.reptarium.cz" },
    {
      name: "AmphibiaWeb",
      author: "University of California, Berkeley",
      license: "CC BY 4.0",
      url: "https://amphibiaweb.org",
    },
    { name: "SquamBase", author: "Meiri 2024", license: "CC0", url: "https://doi.org/10.1111/geb.13812" },
    {
      name: "ReptTraits",
      author: "Oskyrko et al. 2024",
      license: "CC BY 4.0",
      url: "https://doi.org/10.1038/s41597-024-03079-5",
    },
    {
      name: "AmphiBIO",
      author: "Oliveira et al. 2017",
      license: "CC BY 4.0",
      url: "https://doi.org/10.1038/sdata.2017.123",
    },
    {
      name: "Amniote life-history database",
      author: "Myhrvold et al. 2015",
      license: "CC0",
      url: "https://doi.org/10.1890/15-0846R.1",
    },
    {
      name: "AnAge",
      author: "Tacutu et al. 2013",
      license: "CC BY 3.0",
      url: "https://doi.org/10.1093/nar/gks1155",
    },
    { name: "GARD range maps", author: "Roll et al. 2017", url: "https://doi.org/10.1038/s41559-017-0332-2" },
    {
      name: "Red List range maps",
      author: "IUCN",
      url: "https://www.iucnredlist.org/resources/spatial-data-download",
    },
    {
      name: "2. Tierhaltungsverordnung",
      author: "RIS – Rechtsinformationssystem des Bundes, Bundeskanzleramt der Republik Österreich",
      license: "CC BY 4.0",
      url: "https://www.ris.bka.gv.at/GeltendeFassung.wxe?Abfrage=Bundesnormen&Gesetzesnummer=20003860",
    },
    {
      name: "Council Regulation (EC) No 338/97",
      author: "European Union",
      license: "CC BY 4.0",
      url: "http://data.europa.eu/eli/reg/1997/338/oj",
    },
  ],
  weather: [
    { name: "Open-Meteo.com", author: "Open-Meteo", license: "CC BY 4.0", url: "https://open-meteo.com/" },
  ],
  identification: [
    {
      name: "EfficientNet-Lite4",
      author: "Google",
      license: "Apache 2.0",
      url: "https://github.com/tensorflow/tpu/tree/master/models/official/efficientnet/lite",
    },
  ],
  artwork: [
    {
      name: "game-icons.net",
      author: "Delapouite and Lorc",
      license: "CC BY 3.0",
      url: "https://game-icons.net",
    },
    {
      name: "Solway",
      author: "The Solway Project Authors",
      license: "OFL 1.1",
      url: "https://github.com/mashavp/Solway",
    },
    {
      name: "Space Mono",
      author: "The Space Mono Project Authors",
      license: "OFL 1.1",
      url: "https://github.com/googlefonts/spacemono",
    },
    {
      name: "Material Symbols",
      author: "Google",
      license: "Apache 2.0",
      url: "https://fonts.google.com/icons",
    },
  ],
} satisfies Record<string, Credit[]>;

export const CREATIVE_COMMONS_LICENSES = [
  {
    name: "CC BY 3.0",
    fullName: "Creative Commons Attribution 3.0",
    url: "https://creativecommons.org/licenses/by/3.0/",
  },
  {
    name: "CC BY 4.0",
    fullName: "Creative Commons Attribution 4.0",
    url: "https://creativecommons.org/licenses/by/4.0/",
  },
];
