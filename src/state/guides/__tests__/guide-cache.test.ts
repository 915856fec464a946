import { dehydrate, hydrate } from "@tanstack/react-query";

import { createFakeApiClient } from "@dev/testing/fake-api";
import { createGuideRoutes, createSpecies } from "@dev/testing/guide-fixtures";

import { createPersistOptions, reconcileGuideCache } from "../guide-cache";
import {
  deserializeGuideCache,
  MAX_CACHE_BYTE_COUNT,
  MAX_RECENT_GUIDE_COUNT,
  serializeGuideCache,
} from "../guide-cache-format";
import { CATALOG_KEY, createQueryClient, GUIDE_KEY } from "../guide-queries";

function createClientWithGuides(guideCount, overrides = {}) {
  const queryClient = createQueryClient();
  for (let index = 0; index < guideCount; index++) {
    const id = `species-${index}`;
    queryClient.setQueryData([GUIDE_KEY, id], createSpecies({ id, ...overrides }), { updatedAt: index + 1 });
  }
  return queryClient;
}

function serializeClient(queryClient, keptSpeciesIds = []) {
  const clientState = dehydrate(queryClient, createPersistOptions(() => []).dehydrateOptions);
  return serializeGuideCache({ timestamp: 0, buster: "", clientState }, keptSpeciesIds);
}

function restoreClient(json) {
  const queryClient = createQueryClient();
  hydrate(queryClient, deserializeGuideCache(json).clientState);
  return queryClient;
}

const getGuide = (queryClient, id) => queryClient.getQueryData([GUIDE_KEY, id]);

describe("persistence", () => {
  it("keeps only the most recently viewed guides", () => {
    const restoredClient = restoreClient(serializeClient(createClientWithGuides(MAX_RECENT_GUIDE_COUNT + 1)));

    expect(getGuide(restoredClient, "species-0")).toBeUndefined();
    expect(getGuide(restoredClient, "species-1")).toBeDefined();
  });

  it("keeps the guide of a kept species however long ago it was viewed", () => {
    const json = serializeClient(createClientWithGuides(MAX_RECENT_GUIDE_COUNT + 50), ["species-0"]);

    expect(getGuide(restoreClient(json), "species-0")).toBeDefined();
  });

  it("stays under the storage limit with long multi-byte guides, and keeps the catalog", () => {
    const queryClient = createClientWithGuides(850, { health: "°".repeat(4000) });
    queryClient.setQueryData([CATALOG_KEY, "summaries"], "x".repeat(550_000));

    const json = serializeClient(queryClient);

    expect(Buffer.byteLength(json)).toBeLessThanOrEqual(MAX_CACHE_BYTE_COUNT);
    expect(restoreClient(json).getQueryData([CATALOG_KEY, "summaries"])).toHaveLength(550_000);
  });

  it("keeps a guide whose refetch failed, without the error", async () => {
    const queryClient = createClientWithGuides(1);
    await queryClient.prefetchQuery({
      queryKey: [GUIDE_KEY, "species-0"],
      queryFn: () => Promise.reject({ token: "secret" }),
      retry: false,
    });

    const json = serializeClient(queryClient);

    expect(getGuide(restoreClient(json), "species-0")).toBeDefined();
    expect(json).not.toContain("secret");
  });

  it("leaves out the weather", () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(["weather", 1, 2], { temperatureC: 30 });

    expect(serializeClient(queryClient)).toBe("[]");
  });
});

describe("reconciliation", () => {
  function reconcileWith(queryClient, guides, keptSpeciesIds = []) {
    const apiClient = createFakeApiClient(createGuideRoutes(guides));
    const speciesById = new Map(guides.map((guide) => [guide.id, guide]));
    return reconcileGuideCache({ queryClient, apiClient, speciesById, keptSpeciesIds });
  }

  it("drops a guide that left the catalog", async () => {
    const queryClient = createClientWithGuides(1);

    await reconcileWith(queryClient, [createSpecies()]);

    expect(getGuide(queryClient, "species-0")).toBeUndefined();
  });

  it("refreshes a guide that changed", async () => {
    const queryClient = createClientWithGuides(1);

    await reconcileWith(queryClient, [
      createSpecies({ id: "species-0", baskingMax: 35, updatedAt: "2027-02-01T00:00:00.000Z" }),
    ]);

    expect(getGuide(queryClient, "species-0").baskingMax).toBe(35);
  });

  it("fetches the guide of a kept species", async () => {
    const queryClient = createQueryClient();

    await reconcileWith(queryClient, [createSpecies()], ["python-regius"]);

    expect(getGuide(queryClient, "python-regius")).toBeDefined();
  });
});
