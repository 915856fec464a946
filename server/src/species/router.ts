import { Router } from "express";
import type { Config } from "../config.ts";
import type { Database } from "../database/connection.ts";
import type { GuideViewCounter } from "../guide-views/counter.ts";
import { parseInput } from "../http/parse-input.ts";
import { HttpError } from "../http/problem.ts";
import { getPublicUrl } from "../http/public-url.ts";
import { createRateLimiter } from "../http/rate-limit.ts";
import { createCatalogCache } from "./catalog-cache.ts";
import {
  countSourceTypes,
  listGuides,
  listGuideSummaries,
  prepareFindGuide,
  searchGuides,
} from "./repository.ts";
import { speciesIdSchema, speciesListQuerySchema, speciesSearchQuerySchema } from "./schemas.ts";
import { serializeSpecies, serializeStatistics, serializeSummary } from "./serializers.ts";

interface SpeciesRouterDependencies {
  config: Config;
  database: Database;
  guideViewCounter: GuideViewCounter;
}

/** The full list is several megabytes, so it gets this fraction of the general rate limit. */
const FULL_LIST_RATE_FRACTION = 1 / 20;

export function createSpeciesRouter({
  config,
  database,
  guideViewCounter,
}: SpeciesRouterDependencies): Router {
  const router = Router();
  const findGuide = prepareFindGuide(database);
  const getCachedBody = createCatalogCache(database);
  const fullListRateLimiter = createRateLimiter(
    Math.ceil(config.RATE_LIMIT_PER_MINUTE * FULL_LIST_RATE_FRACTION),
  );

  // Clients revalidate with the ETag that Express derives from each body.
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
    const body = await getCachedBody(`summaries ${publicUrl}`, async () =>
      (await listGuideSummaries(database)).map((row) => serializeSummary(row, publicUrl)),
    );
    response.type("json").send(body);
  });

  router.get("/species/statistics", async (_request, response) => {
    const body = await getCachedBody("statistics", async () =>
      serializeStatistics(await countSourceTypes(database)),
    );
    response.type("json").send(body);
  });

  router.get("/species/search", async (request, response) => {
    const { q: query } = parseInput(speciesSearchQuerySchema, request.query);
    const rows = await searchGuides(database, query);
    response.json(rows.map((row) => serializeSpecies(row, getPublicUrl(config, request))));
  });

  router.get("/species/:id", async (request, response) => {
    const { id } = request.params;
    const row = speciesIdSchema.safeParse(id).success ? await findGuide(id) : undefined;
    if (!row) throw new HttpError(404, "species_not_found", `No guide has the id "${id}".`);
    guideViewCounter.recordView(id);
    response.json(serializeSpecies(row, getPublicUrl(config, request)));
  });

  return router;
}
