import { sql } from "drizzle-orm";

import { createAccountApi } from "@/api/account-api";
import { loadCompleteCollection } from "@dev/sample-data/load-complete-collection";
import { createFakeApiClient } from "@dev/testing/fake-api";
import { createMemorySecureStorage } from "@dev/testing/memory-secure-storage";

import { restoreBatches } from "../../database/schema";
import { createAccountClient } from "../../sync/account-client";
import { removeAllRecords } from "../../sync/local-collection";
import { recoverRestore, restoreArchive } from "../restore-archive";
import {
  createBackedUpDevice,
  createDevice,
  exportBytes,
  listAllRecords,
  openBytes,
  restoreBytes,
} from "./backup-test-helpers";

describe("an interrupted restore", () => {
  /** Restores a complete collection into an empty device on which inserts into `tableName` fail meanwhile. */
  async function failRestoreAt(tableName) {
    const [source, target] = [createDevice(), createDevice()];
    await loadCompleteCollection(source);
    const { database } = target.store;
    database.run(
      sql.raw(
        `CREATE TRIGGER disk_full BEFORE INSERT ON ${tableName} BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
      ),
    );
    await expect(restoreBytes(target, await exportBytes(source))).rejects.toThrow();
    database.run(sql`DROP TRIGGER disk_full`);
    return { source, target };
  }

  it("changes nothing when it fails before its commit", async () => {
    const { target } = await failRestoreAt("restore_commit");

    expect(listAllRecords(target.store)).toEqual([]);
  });

  it("is discarded at launch when it has no commit", async () => {
    const { store } = await createBackedUpDevice();
    const target = createDevice();
    target.store.database
      .insert(restoreBatches)
      .values({ records: JSON.stringify(listAllRecords(store)) })
      .run();

    await recoverRestore(target.store);

    expect(listAllRecords(target.store)).toEqual([]);
    expect(target.store.database.select().from(restoreBatches).all()).toEqual([]);
  });

  it("is completed at launch when it fails after its commit", async () => {
    const { source, target } = await failRestoreAt("care_events");

    await recoverRestore(target.store);

    expect(listAllRecords(target.store)).toEqual(listAllRecords(source.store));
  });

  it("does not resume after the device is erased", async () => {
    const { target } = await failRestoreAt("care_events");
    removeAllRecords(target.store);

    await recoverRestore(target.store);

    expect(listAllRecords(target.store)).toEqual([]);
  });
});

it("leaves no record when the device is erased while the archive is being read", async () => {
  const [source, target] = [createDevice(), createDevice()];
  await loadCompleteCollection(source);
  const account = createAccountClient({
    store: target.store,
    api: createAccountApi(createFakeApiClient({})),
    secureStorage: createMemorySecureStorage(),
  });
  const archive = await openBytes(await exportBytes(source));

  await Promise.all([restoreArchive(target, archive, { revivesDeleted: false }), account.eraseDevice()]);

  expect(listAllRecords(target.store)).toEqual([]);
});
