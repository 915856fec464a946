import { openDatabaseAsync } from "expo-sqlite";

import { openCollectionDatabase } from "../open-collection-database";
import { selectRows } from "../record-rows";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

it("prepares no further native statement when a query runs again", async () => {
  const executeSync = () => ({ getAllSync: () => [] });
  const prepareSync = jest.fn(() => ({ executeSync, executeForRawResultSync: executeSync }));
  (openDatabaseAsync as jest.Mock).mockResolvedValue({ execAsync: jest.fn(), prepareSync });
  const store = await openCollectionDatabase();
  store.transact(() => selectRows(store, "room"));
  prepareSync.mockClear();

  store.transact(() => selectRows(store, "room"));

  expect(prepareSync).not.toHaveBeenCalled();
});
