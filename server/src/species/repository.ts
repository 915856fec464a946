import { setImmediate } from "node:timers/promises";
import { and, eq, gt, sql } from "drizzle-orm";
import type { Database } from "../database/connection.ts";
import { speciesSummarySchema, type CareTopic, type SourceType } from "./schemas.ts";
import { normalizeSearchText } from "./search-text.ts";
import { speciesTable, type Guide } from "./tables.ts";

export interface GuideRow<Fields = Guide> {
  guide: Fields;
  photoId: string | null;
  updatedAt: Date;
}

const guideSummarySchema = speciesSummarySchema.omit({ thumbnailUrl: true, updatedAt: true });
export type GuideSummary = Pick<Guide, keyof typeof guideSummarySchema.shape>;

const MAX_SEARCH_RESULT_COUNT = 50;
const ROW_COLUMNS = {
  guide: speciesTable.guide,
  photoId: speciesTable.photoId,
  updatedAt: speciesTable.updatedAt,
};
const MOST_KEPT_FIRST = [speciesTable.keepingRank, speciesTable.id];
const GUIDE_VERSION = sql<string>`${speciesTable.contentHash} || ${speciesTable.updatedAt}`;

/**
 * Returns a function that finds a value that changes with the guide. The calls of one event loop iteration
 * share a prepared query, because a round trip costs more than the rest of a cached request.
 */
export function prepareFindGuideVersion(database: Database): (id: string) => Promise<string | undefined> {
  const statement = database
    .select({ id: speciesTable.id, version: GUIDE_VERSION })
    .from(speciesTable)
    .where(sql`${speciesTable.id} = any(${sql.placeholder("ids")})`)
    .prepare("find_guide_versions");
  const queuedIds: string[] = [];
  let nextVersions: Promise<Map<string, string>> | undefined;

  async function readQueuedVersions(): Promise<Map<string, string>> {
    await setImmediate();
    nextVersions = undefined;
    const rows = await statement.execute({ ids: queuedIds.splice(0) });
    return new Map(rows.map(({ id, version }) => [id, version]));
  }

  return async (id) => {
    queuedIds.push(id);
    nextVersions ??= readQueuedVersions();
    return (await nextVersions).get(id);
  };
}

export async function findGuide(database: Database, id: string): Promise<GuideRow | undefined> {
  const [row] = await database.select(ROW_COLUMNS).from(speciesTable).where(eq(speciesTable.id, id));
  return row;
}

export function listGuides(database: Database, updatedSince?: Date): Promise<GuideRow[]> {
  return database
    .select(ROW_COLUMNS)
    .from(speciesTable)
    .where(updatedSince && gt(speciesTable.updatedAt, updatedSince))
    .orderBy(...MOST_KEPT_FIRST);
}

export function listGuideSummaries(database: Database): Promise<GuideRow<GuideSummary>[]> {
  const guide = sql<GuideSummary>`(
    select jsonb_object_agg(key, value) from jsonb_each(${speciesTable.guide})
    where key in ${Object.keys(guideSummarySchema.shape)}
  )`;
  return database
    .select({ ...ROW_COLUMNS, guide })
    .from(speciesTable)
    .orderBy(...MOST_KEPT_FIRST);
}

/** Returns a value that changes whenever a guide is added, changed or deleted. */
export async function getCatalogVersion(database: Database): Promise<string> {
  const [row] = await database
    .select({
      version: sql<string | null>`md5(string_agg(${GUIDE_VERSION}, '' order by ${speciesTable.id}))`,
    })
    .from(speciesTable);
  return row?.version ?? "empty";
}

/** Finds the guides with a name that contains every word of `query`: exact, prefix, word prefix, then the rest. */
export async function searchGuides(database: Database, query: string): Promise<GuideRow[]> {
  const text = normalizeSearchText(query);
  if (text === "") return [];
  const pattern = text.replace(/[\\%_]/g, "\\$&");
  const containsEveryWord = and(...pattern.split(" ").map((word) => sql`name like ${`%${word}%`}`));
  const matchRank = sql`(
    select min(case
      when name = ${text} then 0
      when name like ${`${pattern}%`} then 1
      when name like ${`% ${pattern}%`} then 2
      else 3
    end)
    from unnest(${speciesTable.searchNames}) as name
    where ${containsEveryWord}
  )`;
  return database
    .select(ROW_COLUMNS)
    .from(speciesTable)
    .where(sql`${matchRank} is not null`)
    .orderBy(matchRank, ...MOST_KEPT_FIRST)
    .limit(MAX_SEARCH_RESULT_COUNT);
}

export type SourceTypeCount = { topic: CareTopic; sourceType: SourceType; guideCount: number };

export async function countSourceTypes(database: Database): Promise<SourceTypeCount[]> {
  const { rows } = await database.execute<SourceTypeCount>(sql`
    select key as "topic", value ->> 'sourceType' as "sourceType", count(*)::integer as "guideCount"
    from ${speciesTable}, jsonb_each(${speciesTable.guide} -> 'provenance')
    group by 1, 2
  `);
  return rows;
}

export async function isRangePoint(database: Database, lat: number, lon: number): Promise<boolean> {
  const guideCount = await database.$count(
    speciesTable,
    and(eq(speciesTable.rangeLat, lat), eq(speciesTable.rangeLon, lon)),
  );
  return guideCount > 0;
}
