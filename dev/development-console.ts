import type { RecordType } from "@/domain/records";
import type { CollectionStore } from "@/state/database/collection-store";
import { openCollectionDatabase } from "@/state/database/open-collection-database";
import { updateRecord, type RecordChanges } from "@/state/database/record-writes";

import { createTestClutch, type TestClutchOptions } from "./database/create-test-clutch";
import { createTestEnclosure, type TestEnclosureOptions } from "./database/create-test-enclosure";
import { previewPush } from "./preview/preview-push";
import { generateCollection, type GeneratorOptions } from "./sample-data/generate-collection";
import { loadSampleCollection } from "./sample-data/load-sample-collection";

type RecordUpdate = { type: RecordType; id: string; changes: RecordChanges<RecordType> };

/** Opens the database, and exposes sample data and the fake push as `scute` to the JavaScript console and to Playwright. */
export async function openStoreWithConsole(): Promise<CollectionStore> {
  const store = await openCollectionDatabase();
  Object.assign(globalThis, {
    scute: {
      emitDueTaskMessage: previewPush.emitDueTaskMessage,
      loadSampleCollection: () => loadSampleCollection(store),
      createTestClutch: (options?: TestClutchOptions) => createTestClutch(store, options),
      executeSql: (statement: string) => void store.database.run(statement),
      updateRecord: ({ type, id, changes }: RecordUpdate) => updateRecord(store, type, id, changes),
      createTestEnclosure: (options?: TestEnclosureOptions) => createTestEnclosure(store, options),
      generateCollection: (options: GeneratorOptions) => void generateCollection(store, options),
    },
  });
  return store;
}
