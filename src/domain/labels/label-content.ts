import { uniq } from "es-toolkit/array/uniq";
import { uniqBy } from "es-toolkit/array/uniqBy";

import type { SpeciesSummary } from "@/api/generated-types";
import { formatNameList } from "@/utils/join-text";

import type { RouteStop } from "../collection/layout";
import { formatStopName } from "../collection/route-stop-text";

/** The text of one label. A line without content is an empty string. */
export type LabelContent = {
  enclosureId: string;
  labelCode: string;
  title: string;
  speciesNames: string;
  scientificName: string;
  animalNames: string;
};

export type SpeciesNames = Pick<SpeciesSummary, "commonName" | "scientificName">;

/** A longer title omits the rack's name, which would push the enclosure's name off the label. */
const MAX_TITLE_LENGTH_WITH_RACK = 40;

export function createLabelContent(
  stop: RouteStop,
  speciesById: ReadonlyMap<string, SpeciesNames>,
): LabelContent {
  const { id, name, labelCode, animals } = stop.enclosure;
  const stopName = formatStopName(stop);
  const speciesList = uniqBy(
    animals.flatMap(({ speciesId, speciesName }) => {
      const species = speciesById.get(speciesId ?? "");
      return species ?? (speciesName ? { commonName: speciesName, scientificName: "" } : []);
    }),
    (species) => species.commonName,
  );
  return {
    enclosureId: id,
    labelCode,
    title: stopName.length > MAX_TITLE_LENGTH_WITH_RACK ? name : stopName,
    speciesNames: formatNameList(speciesList.map((species) => species.commonName)),
    scientificName: speciesList.length === 1 ? speciesList[0]!.scientificName : "",
    animalNames: formatNameList(uniq(animals.map((animal) => animal.name))),
  };
}
