import { orderBy } from "es-toolkit/array/orderBy";
import { partition } from "es-toolkit/array/partition";
import { sortBy } from "es-toolkit/array/sortBy";

import type { Clutch } from "../records";
import { isActiveClutch } from "./clutch-state";

/** Returns active clutches by expected hatch date, then pairings without eggs, then finished clutches, latest first. */
export function sortClutches<Item extends Clutch>(clutches: readonly Item[]): Item[] {
  const [active, finished] = partition(clutches, isActiveClutch);
  const [withEggs, withoutEggs] = partition(active, (clutch) => clutch.expectedHatch !== null);
  return [
    ...sortBy(withEggs, ["expectedHatch", "id"]),
    ...sortBy(withoutEggs, ["matedOn", "id"]),
    ...orderBy(finished, [(clutch) => clutch.hatchedOn ?? clutch.laidOn ?? clutch.matedOn, "id"], ["desc"]),
  ];
}
