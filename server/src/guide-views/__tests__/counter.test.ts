import { sql } from "drizzle-orm";
import { afterEach, expect, it, vi } from "vitest";
import { importContent } from "../../../test/content-fixtures.ts";
import { createTestApp } from "../../../test/test-app.ts";
import { sumGuideViews } from "../repository.ts";
import { guideViewsTable } from "../tables.ts";

afterEach(() => vi.useRealTimers());

it("stores only the UTC day, the species and the count of served guides", async () => {
  const { api, database, guideViewCounter } = await createTestApp();
  await importContent(database);
  vi.setSystemTime("2027-03-27T23:30:00Z");
  await api.get("/species/python-regius").auth("ignored-token", { type: "bearer" }).expect(200);
  await api.get("/species/python-regius");
  await api.get("/species/python-unknown");
  await guideViewCounter.flushViews();
  expect(await database.select().from(guideViewsTable)).toEqual([
    { day: "2027-03-27", speciesId: "python-regius", viewCount: 2 },
  ]);
});

it("does not count a prefetch", async () => {
  const { api, database, guideViewCounter } = await createTestApp();
  await importContent(database);
  await api.get("/species/python-regius?prefetch=true").expect(200);
  await guideViewCounter.flushViews();
  expect(await database.select().from(guideViewsTable)).toEqual([]);
});

it("sums every flush from the first day on", async () => {
  const { database, guideViewCounter } = await createTestApp();
  for (const day of ["2027-03-01", "2027-03-02", "2027-03-02", "2027-03-03"]) {
    vi.setSystemTime(day);
    guideViewCounter.recordView("python-regius");
    await guideViewCounter.flushViews();
  }
  expect(await sumGuideViews(database, "2027-03-02")).toEqual([{ speciesId: "python-regius", viewCount: 3 }]);
});

it("keeps the views of a failed write for the next flush", async () => {
  const { database, guideViewCounter } = await createTestApp();
  guideViewCounter.recordView("python-regius");
  await database.execute(sql`alter table guide_views rename to unavailable`);
  await guideViewCounter.flushViews();
  await database.execute(sql`alter table unavailable rename to guide_views`);
  await guideViewCounter.flushViews();
  expect(await sumGuideViews(database, "2000-01-01")).toEqual([{ speciesId: "python-regius", viewCount: 1 }]);
});
