import { useState } from "react";
import { useTranslation } from "react-i18next";

import { filterAnimals } from "@/domain/collection/animal-search";
import { listRouteStops } from "@/domain/collection/layout";
import { formatStopLocation } from "@/domain/collection/route-stop-text";
import type { Animal } from "@/domain/records";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { listAnimals, listArchivedAnimals } from "@/state/animals/animal-queries";
import { formatDate } from "@/utils/format-date";
import { joinTextParts } from "@/utils/join-text";

import { useCollectionLayout } from "./use-collection-layout";

export type AnimalSource = "search" | "archive";

type AnimalSearch = {
  query: string;
  setQuery: (query: string) => void;
  animals: Animal[];
  /** Returns the animal's location, or its status when it is archived. */
  getDetail: (animal: Animal) => string;
};

/** Lists the active or the archived animals. A query on the active ones also finds archived ones, after them. */
export function useAnimalSearch(source: AnimalSource): AnimalSearch {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const sourceAnimals = useCollectionQuery(
    ["animal"],
    source === "archive" ? listArchivedAnimals : listAnimals,
  );
  const stopsById = new Map(listRouteStops(useCollectionLayout()).map((stop) => [stop.enclosure.id, stop]));

  const matches = filterAnimals(sourceAnimals, query);
  const includesArchived = source === "archive" || query.trim() !== "";
  const animals = [
    ...matches.filter(({ status }) => status === "active"),
    ...matches.filter(({ status }) => includesArchived && status !== "active"),
  ];

  function getDetail({ status, statusChangedOn, enclosureId }: Animal): string {
    if (status !== "active")
      return joinTextParts([t(`animals.statuses.${status}`), statusChangedOn && formatDate(statusChangedOn)]);
    const stop = stopsById.get(enclosureId ?? "");
    return stop ? formatStopLocation(stop) : t("collection.list.unplaced");
  }

  return { query, setQuery, animals, getDetail };
}
