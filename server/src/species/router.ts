import { Router } from "express";
import type { Config } from "../config.ts";
import type { Database } from "../database/connection.ts";
import type { GuideViewCounter } from "../guide-views/counter.ts";
import { createJsonCache } from "../http/json-cache.ts";
import { parseInput } from "../http/parse-input.ts";
import { HttpError } from "../http/problem.ts";
import { getPublicUrl } from "../http/public-url.ts";
import { createRateLimiter } from "../http/rate-limit.ts";
import {
  countSourceTypes,
  findGuide,
  getCatalogVersion,
  listGuides,
  listGuideSummaries,
  prepareFindGuideVersion,
  searchGuides,
} from "./repository.ts";
import {
  speciesIdSchema,
  speciesListQuerySchema,
  speciesQuerySchema,
  speciesSearchQuerySchema,
} from "./schemas.ts";
import { serializeSpecies, serializeStatistics, serializeSummary } from "./serializers.ts";

interface SpeciesRouterDependencies {
  config: Config;
  database: Database;
  guideViewCounter: GuideViewCounter;
}

/** The full list is several megabytes, so it gets this fraction of the general rate limit. */
const FULL_LIST_RATE_FRACTION = 1 / 20;

function createNotFoundError(id: string): HttpError {
  return new HttpError(404, "species_not_found", `No guide has the id "${id}".`);
}

export function createSpeciesRouter({
  config,
  database,
  guideViewCounter,
}: SpeciesRouterDependencies): Router {
  const router = Router();
  const findGuideVersion = prepareFindGuideVersion(database);
  // Every request reads its version from the database, so an import shows on all instances at once.
  const sendCachedJson = createJsonCache();
  const fullListRateLimiter = createRateLimiter(
    Math.ceil(config.RATE_LIMIT_PER_MINUTE * FULL_LIST_RATE_FRACTION),
  );

  // Clients revalidate with the ETag.
  router.use("/species", (_request, response, next) => {
    response.set("Cache-Control", "no-cache");
    next();
  });

  router.get("/species", fullListRateLimiter, async (request, response) => {
    const { updatedSince } = parseInput(speciesListQuerySchema, request.query);
    const rows = await listGuides(database, updatedSince);
    response.json(rows.map((row) => serializeSpecies(row, getPublicUrl(config, request))));
  });

  router.get("/species/summaries", async (request, response) => {
    const publicUrl = getPublicUrl(config, request);
    await sendCachedJson(response, `summaries ${await getCatalogVersion(database)} ${publicUrl}`, async () =>
      (await listGuideSummaries(database)).map((row) => serializeSummary(row, publicUrl)),
    );
  });

  router.get("/species/statistics", async (_request, response) => {
    await sendCachedJson(response, `statistics ${await getCatalogVersion(database)}`, async () =>
      serializeStatistics(await countSourceTypes(database)),
    );
  });

  router.get("/species/search", async (request, response) => {
    const { q: query } = parseInput(speciesSearchQuerySchema, request.query);
    const rows = await searchGuides(database, query);
    response.json(rows.map((row) => serializeSpecies(row, getPublicUrl(config, request))));
  });

  router.get("/species/:id", async (request, response) => {
    const { id } = request.params;
    const { prefetch } = parseInput(speciesQuerySchema, request.query);
    const version = speciesIdSchema.safeParse(id).success ? await findGuideVersion(id) : undefined;
    if (!version) throw createNotFoundError(id);

    if (!prefetch) guideViewCounter.recordView(id);
    const publicUrl = getPublicUrl(config, request);
    await sendCachedJson(response, `guide ${id} ${version} ${publicUrl}`, async () => {
      const row = await findGuide(database, id);
      if (!row) throw createNotFoundError(id);
      return serializeSpecies(row, publicUrl);
    });
  });

  return router;
}
