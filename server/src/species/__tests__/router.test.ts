import { describe, expect, it, onTestFinished, vi } from "vitest";
import { buildSpecies, importContent } from "../../../test/content-fixtures.ts";
import { createTestApp } from "../../../test/test-app.ts";
import { speciesSummarySchema } from "../schemas.ts";

const regius = buildSpecies("regius", {
  commonName: "Ball Python",
  aliases: ["Royal Python"],
  keepingRank: 300,
});
const sebae = buildSpecies("sebae", { commonName: "Günther's Weiß-lipped Böhme Royal", keepingRank: 200 });

async function createAppWithGuides() {
  const app = await createTestApp();
  await importContent(app.database, { species: [regius, sebae] });
  return app;
}

function listIds(response: { body: { id: string }[] }) {
  return response.body.map(({ id }) => id);
}

describe("GET /species", () => {
  it("lists the most kept species first", async () => {
    const { api } = await createAppWithGuides();
    expect(listIds(await api.get("/species"))).toEqual(["python-sebae", "python-regius"]);
  });

  it("lists a later change after updatedSince even when the importer's clock is behind", async () => {
    const { api, database } = await createAppWithGuides();
    const { updatedAt } = (await api.get("/species/python-regius")).body;
    vi.setSystemTime("2001-01-01");
    onTestFinished(() => void vi.useRealTimers());
    await importContent(database, { species: [{ ...regius, habitat: "wetland" }, sebae] });
    expect(listIds(await api.get("/species").query({ updatedSince: updatedAt }))).toEqual(["python-regius"]);
  });

  it.each(["yesterday", "2027-02-30", "2027-01-10T10:00:00", "0000-01-01", ""])(
    "rejects updatedSince=%j",
    async (updatedSince) => {
      const { api } = await createTestApp();
      const { body } = await api.get("/species").query({ updatedSince }).expect(400);
      expect(body.errors[0].field).toBe("updatedSince");
    },
  );
});

describe("GET /species/:id", () => {
  it("returns a change right after its import", async () => {
    const { api, database } = await createAppWithGuides();
    await api.get("/species/python-regius").expect(200);
    await importContent(database, { species: [{ ...regius, habitat: "wetland" }] });
    expect((await api.get("/species/python-regius")).body.habitat).toBe("wetland");
  });

  it("answers each of several concurrent requests with its own guide", async () => {
    const { api } = await createAppWithGuides();
    const ids = ["python-sebae", "python-unknown", "python-regius", "python-sebae"];
    const responses = await Promise.all(ids.map((id) => api.get(`/species/${id}`)));
    expect(responses.map(({ body }) => body.id ?? body.code)).toEqual([
      "python-sebae",
      "species_not_found",
      "python-regius",
      "python-sebae",
    ]);
  });

  it("compresses the guide only for a client that accepts gzip", async () => {
    const { api } = await createAppWithGuides();
    const { body } = await api.get("/species/python-regius").expect("Content-Encoding", "gzip");
    const response = await api
      .get("/species/python-regius")
      .set("Accept-Encoding", "identity")
      .expect(200, body);
    expect(response.headers["content-encoding"]).toBeUndefined();
  });

  it("returns a fractional dimension exactly", async () => {
    const { api, database } = await createTestApp();
    await importContent(database, {
      species: [{ ...regius, enclosure: { sizeCm: [121.92, 60, 60], type: "terrarium" } }],
    });
    expect((await api.get("/species/python-regius")).body.minEnclosureL).toBe(121.92);
  });

  it.each(["python-unknown", "UNKNOWN", "%00"])("answers 404 for %s", async (id) => {
    const { api } = await createAppWithGuides();
    expect((await api.get(`/species/${id}`).expect(404)).body.code).toBe("species_not_found");
  });
});

describe("GET /species/summaries", () => {
  it("returns exactly the documented fields", async () => {
    const { api } = await createAppWithGuides();
    const guides = (await api.get("/species")).body;
    await api.get("/species/summaries").expect(200, speciesSummarySchema.array().parse(guides));
  });

  it("answers 304 after an import that changed nothing", async () => {
    const { api, database } = await createAppWithGuides();
    const { etag = "" } = (await api.get("/species/summaries")).headers;
    await importContent(database, { species: [regius, sebae] });
    await api.get("/species/summaries").set("If-None-Match", etag).expect(304);
  });

  it("changes its ETag when a guide is deleted", async () => {
    const { api, database } = await createAppWithGuides();
    const { etag = "" } = (await api.get("/species/summaries")).headers;
    await importContent(database, { species: [regius] });
    expect(listIds(await api.get("/species/summaries").set("If-None-Match", etag).expect(200))).toEqual([
      "python-regius",
    ]);
  });
});

describe("GET /species/search", () => {
  it.each([
    ["gunthers", ["python-sebae"]],
    ["BOHME", ["python-sebae"]],
    ["weiss lipped", ["python-sebae"]],
    ["python ball", ["python-regius"]],
    ["regius", ["python-regius"]],
    ["royal", ["python-regius", "python-sebae"]],
    ["%", []],
    ["b_ll", []],
    ["\\", []],
    ["-", []],
  ])("answers %j with %j", async (query, expectedIds) => {
    const { api } = await createAppWithGuides();
    expect(listIds(await api.get("/species/search").query({ q: query }).expect(200))).toEqual(expectedIds);
  });

  it.each([undefined, " ", "a".repeat(101), "\0", ["a", "b"]].map((query) => ({ query })))(
    "rejects q=$query",
    async ({ query }) => {
      const { api } = await createTestApp();
      const { body } = await api.get("/species/search").query({ q: query }).expect(400);
      expect(body.errors[0].field).toBe("q");
    },
  );
});

describe("GET /species/statistics", () => {
  it("counts the guides and the source type of each topic", async () => {
    const { api, database } = await createTestApp();
    const humidity = { percent: [50, 60], published: "austria_annex_3" };
    await importContent(database, { species: [{ ...regius, humidity }, sebae] });
    expect((await api.get("/species/statistics")).body).toMatchObject({
      guideCount: 2,
      sourceTypeCounts: { published: 1, derived: 0, estimate: 13 },
      sourceTypeCountsByTopic: { humidity: { published: 1, derived: 0, estimate: 1 } },
    });
  });
});
