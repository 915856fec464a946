import { and, eq, sql } from "drizzle-orm";

import { buildLayout, type Layout, type RouteStop } from "@/domain/collection/layout";
import { compareRoutePositions } from "@/domain/collection/route-order";
import type { Animal, RecordType } from "@/domain/records";

import type { CollectionStore } from "../database/collection-store";
import { definePreparedQuery } from "../database/prepared-query";
import { findRow, selectRows } from "../database/record-rows";
import { animals, enclosures } from "../database/schema";

/** The record types that the queries of this module read. */
export const LAYOUT_TYPES = ["room", "rack", "enclosure", "animal"] as const satisfies RecordType[];

export const IS_ACTIVE_ANIMAL = and(eq(animals.deleted, false), eq(animals.status, "active"));

const getEnclosureAnimalsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(animals)
    .where(and(eq(animals.enclosureId, sql.placeholder("enclosureId")), IS_ACTIVE_ANIMAL))
    .prepare(),
);

export function readLayout(store: CollectionStore): Layout {
  return buildLayout({
    rooms: selectRows(store, "room"),
    racks: selectRows(store, "rack"),
    enclosures: selectRows(store, "enclosure"),
    activeAnimals: selectRows(store, "animal", IS_ACTIVE_ANIMAL),
  });
}

export function hasEnclosures(store: CollectionStore): boolean {
  const query = store.database.select({ id: enclosures.id }).from(enclosures);
  return query.where(eq(enclosures.deleted, false)).limit(1).get() !== undefined;
}

/** Returns the enclosure's active animals in the keeper's order. */
export function listEnclosureAnimals(store: CollectionStore, enclosureId: string): Animal[] {
  return getEnclosureAnimalsQuery(store).all({ enclosureId }).sort(compareRoutePositions);
}

/** Returns one enclosure with its animals and parents, or undefined when `readLayout` would omit it. */
export function findRouteStop(store: CollectionStore, enclosureId: string | null): RouteStop | undefined {
  const enclosure = enclosureId === null ? undefined : findRow(store, "enclosure", enclosureId);
  if (!enclosure) return undefined;
  const enclosureAnimals = listEnclosureAnimals(store, enclosure.id);
  if (enclosure.deleted && enclosureAnimals.length === 0) return undefined;

  const rack = enclosure.rackId === null ? null : findRow(store, "rack", enclosure.rackId);
  const room = rack === undefined ? undefined : findRow(store, "room", (rack ?? enclosure).roomId);
  return {
    room: room ?? null,
    rack: rack ?? null,
    enclosure: { ...enclosure, nodeType: "enclosure", animals: enclosureAnimals },
  };
}
