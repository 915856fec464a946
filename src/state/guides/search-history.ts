import { eq } from "drizzle-orm";
import { orderBy } from "es-toolkit/array/orderBy";
import { uniqBy } from "es-toolkit/array/uniqBy";

import type { SearchEntry } from "@/domain/records";
import { MAX_SEARCH_QUERY_LENGTH, normalizeSearchText } from "@/domain/search-text";

import type { CollectionStore } from "../database/collection-store";
import { selectRows } from "../database/record-rows";
import { insertRecord, updateRecord } from "../database/record-writes";
import { searchEntries } from "../database/schema";

const MAX_RECENT_SEARCH_COUNT = 20;

function listEntries(store: CollectionStore): SearchEntry[] {
  return orderBy(
    selectRows(store, "searchEntry", eq(searchEntries.deleted, false)),
    ["searchedAt", "id"],
    ["desc"],
  );
}

/** Two devices can each hold an entry for one query. */
function selectRecentEntries(entries: SearchEntry[]): SearchEntry[] {
  return uniqBy(entries, (entry) => normalizeSearchText(entry.query)).slice(0, MAX_RECENT_SEARCH_COUNT);
}

/** A tombstone is kept forever, so it must not keep the query. */
function deleteEntries(store: CollectionStore, entries: SearchEntry[]): void {
  for (const { id } of entries) updateRecord(store, "searchEntry", id, { deleted: true, query: "" });
}

/** Returns the latest 20 distinct queries, newest first. */
export function listRecentSearches(store: CollectionStore): string[] {
  return selectRecentEntries(listEntries(store)).map((entry) => entry.query);
}

/** Makes `text` the newest search, and deletes the entries that are no longer shown. Ignores blank text. */
export function saveSearch(store: CollectionStore, text: string): void {
  const query = text.trim().slice(0, MAX_SEARCH_QUERY_LENGTH);
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === "") return;

  store.transact(() => {
    const fields = { query, searchedAt: store.getNow().toISOString() };
    const previousEntry = listEntries(store).find(
      (entry) => normalizeSearchText(entry.query) === normalizedQuery,
    );
    if (previousEntry) updateRecord(store, "searchEntry", previousEntry.id, fields);
    else insertRecord(store, "searchEntry", fields);

    const entries = listEntries(store);
    const recentEntries = selectRecentEntries(entries);
    deleteEntries(
      store,
      entries.filter((entry) => !recentEntries.includes(entry)),
    );
  });
}

export function clearSearchHistory(store: CollectionStore): void {
  store.transact(() => deleteEntries(store, listEntries(store)));
}
