import type { Lifestyle, SpeciesGroup, SpeciesSummary } from "@/api/generated-types";

import type { Scene } from "./scene-composition";
import type { SilhouetteName } from "./silhouette-paths";

export const GROUP_SILHOUETTES: Record<SpeciesGroup, SilhouetteName> = {
  geckos: "gecko",
  snakes: "slenderSnake",
  frogs: "frog",
  turtles_and_tortoises: "tortoise",
  agamas: "agama",
  chameleons: "chameleon",
  monitors: "monitor",
  skinks: "skink",
  iguanas: "iguana",
  poison_dart_frogs: "dartFrog",
  salamanders: "salamander",
  other: "lizard",
};

/** Species, genera and families whose body differs from their group's, whatever their lifestyle. */
const TAXON_SILHOUETTES: Record<string, SilhouetteName> = {
  "ambystoma-mexicanum": "axolotl",
  uroplatus: "leafTailedGecko",
  phelsuma: "dayGecko",
  lygodactylus: "dayGecko",
  sphaerodactylidae: "dayGecko",
  acontias: "leglessLizard",
  ophisaurus: "leglessLizard",
  pseudopus: "leglessLizard",
  pygopodidae: "leglessLizard",
  herpelidae: "caecilian",
  amphiumidae: "caecilian",
  sirenidae: "caecilian",
  cryptobranchidae: "salamander",
  plethodontidae: "salamander",
  mantella: "dartFrog",
  anolidae: "lizard",
  crotaphytidae: "lizard",
  leiocephalidae: "lizard",
  opluridae: "lizard",
  phrynosoma: "agama",
  phrynosomatidae: "lizard",
  polychrotidae: "lizard",
  tropiduridae: "lizard",
  platysaurus: "lizard",
  cordylidae: "agama",
  salvator: "monitor",
  tupinambis: "monitor",
  terrapene: "tortoise",
};

const LIFESTYLE_SILHOUETTES: Partial<Record<SpeciesGroup, Partial<Record<Lifestyle, SilhouetteName>>>> = {
  geckos: { terrestrial: "groundGecko", burrowing: "groundGecko" },
  snakes: { arboreal: "treeSnake", burrowing: "snake", aquatic: "snake" },
  frogs: { arboreal: "treeFrog", semi_arboreal: "treeFrog" },
  turtles_and_tortoises: { aquatic: "pondTurtle", semi_aquatic: "pondTurtle" },
  // Water dragons and forest dragons have an iguana's crest and stance.
  agamas: { arboreal: "iguana", semi_aquatic: "iguana" },
  skinks: { arboreal: "lizard" },
  salamanders: { aquatic: "newt", semi_aquatic: "newt" },
};

const CONSTRICTOR_FAMILY_IDS = ["boidae", "pythonidae"];

function selectSilhouette({ id, familyId, group, lifestyle }: SpeciesSummary): SilhouetteName {
  const [genus = id] = id.split("-");
  return (
    TAXON_SILHOUETTES[id] ??
    TAXON_SILHOUETTES[genus] ??
    TAXON_SILHOUETTES[familyId] ??
    LIFESTYLE_SILHOUETTES[group]?.[lifestyle] ??
    (CONSTRICTOR_FAMILY_IDS.includes(familyId) ? "coiledSnake" : GROUP_SILHOUETTES[group])
  );
}

export function getSpeciesScene(species: SpeciesSummary): Scene {
  const { id, habitat, activityPeriod } = species;
  return { habitat, activityPeriod, silhouette: selectSilhouette(species), seed: id };
}
