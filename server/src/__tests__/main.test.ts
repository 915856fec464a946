import { once } from "node:events";
import { request } from "node:http";
import { expect, inject, it, onTestFinished } from "vitest";
import { startServerProcess } from "../../benchmark/server-process.ts";
import { createTemporaryDatabase } from "../../dev/temporary-database.ts";
import { importContent } from "../../test/content-fixtures.ts";
import { sumGuideViews } from "../guide-views/repository.ts";

async function startProductionServer() {
  const { url, database, drop } = await createTemporaryDatabase(inject("templateDatabaseName"));
  onTestFinished(drop);
  const server = await startServerProcess({ DATABASE_URL: url });
  onTestFinished(() => server.stop());
  return { ...server, database };
}

it("finishes a request in progress after SIGTERM", async () => {
  const { baseUrl, stop } = await startProductionServer();
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const upload = request(`${baseUrl}/missing`, { method: "POST", headers });
  await once(upload, "continue");

  const exit = stop();
  await expect
    .poll(() => fetch(`${baseUrl}/health`).catch(() => "refused"), { timeout: 5000 })
    .toBe("refused");
  const [response] = await once(upload.end("{}"), "response");
  expect(response.resume().statusCode).toBe(404);
  await exit;
});

it("writes the buffered guide views before it exits", async () => {
  const { baseUrl, stop, database } = await startProductionServer();
  await importContent(database);
  await fetch(`${baseUrl}/species/python-regius`);
  await stop();
  expect(await sumGuideViews(database, "2000-01-01")).toEqual([{ speciesId: "python-regius", viewCount: 1 }]);
});
