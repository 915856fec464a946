import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { createApiClient } from "@/api/client";

export type SyncTestServer = {
  apiUrl: string;
  issueCode: (email: string) => Promise<string>;
  createBackup: () => Promise<unknown>;
  /** Returns the database to the last backup and revokes every token. */
  restoreBackup: () => Promise<unknown>;
  stop: () => Promise<void>;
};

const ENTRY_POINT = path.resolve(__dirname, "../../server/test/sync-test-server.ts");

/** Starts the production server in its own process, on a temporary PostgreSQL database. */
export async function startSyncTestServer(): Promise<SyncTestServer> {
  const child = fork(ENTRY_POINT, { execArgv: [] });
  const exit = once(child, "exit");
  const { apiUrl, controlUrl } = await new Promise<{ apiUrl: string; controlUrl: string }>(
    (resolve, reject) => {
      child.once("message", resolve);
      child.once("exit", (exitCode) =>
        reject(new Error(`The sync test server exited with code ${exitCode}.`)),
      );
    },
  );
  const control = createApiClient(controlUrl);

  return {
    apiUrl,
    issueCode: async (email) => (await control.post<{ code: string }>("/codes", { email })).data.code,
    createBackup: () => control.post("/backup"),
    restoreBackup: () => control.post("/restore"),
    async stop() {
      child.disconnect();
      await exit;
    },
  };
}
