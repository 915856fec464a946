import { sql } from "drizzle-orm";
import { beforeAll, describe, expect, it } from "vitest";
import { createAnimalRecord } from "../../dev/record-factories.ts";
import { signInTestAccount } from "../../test/test-account.ts";
import { createTestApp } from "../../test/test-app.ts";
import { addGuideViews } from "../guide-views/repository.ts";
import { guideViewsTable } from "../guide-views/tables.ts";

describe("a server in Berlin", () => {
  beforeAll(() => {
    expect(new Date("2026-03-10").getTimezoneOffset()).toBe(-60);
  });

  it("returns a synced calendar date as the same string", async () => {
    const { sync } = await signInTestAccount(await createTestApp());
    const animal = createAnimalRecord(null);
    await sync([{ ...animal, data: { ...animal.data, hatchDate: "2026-03-29" } }]);
    expect((await sync([])).body).toMatchObject({ records: [{ data: { hatchDate: "2026-03-29" } }] });
  });

  it("reads a date column as the same string", async () => {
    const { database } = await createTestApp();
    const views = { day: "2026-03-29", speciesId: "python-regius", viewCount: 1 };
    const rows = await database.transaction(async (transaction) => {
      await transaction.execute(sql`set local time zone 'Europe/Berlin'`);
      await addGuideViews(transaction, [views]);
      return transaction.select().from(guideViewsTable);
    });
    expect(rows).toEqual([views]);
  });
});
