import { Router } from "express";
import { runWithAccountLock } from "../auth/accounts.ts";
import { authenticateRequest } from "../auth/sessions.ts";
import type { Database } from "../database/connection.ts";
import { parseInput } from "../http/parse-input.ts";
import { HttpError } from "../http/problem.ts";
import { readPage, storeRecords } from "./repository.ts";
import { MAX_PAGE_SIZE, syncEnvelopeSchema, type SyncResponse } from "./schemas.ts";
import { validateChanges } from "./validate-changes.ts";

export function createSyncRouter({ database }: { database: Database }): Router {
  const router = Router();

  router.post("/sync", async (request, response) => {
    const { accountId } = await authenticateRequest(database, request);
    const { cursor, changes, pageSize = MAX_PAGE_SIZE } = parseInput(syncEnvelopeSchema, request.body);
    const { records, rejected } = validateChanges(changes);

    const page = await runWithAccountLock(database, accountId, async (transaction, account) => {
      // The database was restored from a backup. A 401 makes the device sign in and send everything again.
      if (cursor > account.version) {
        throw new HttpError(401, "cursor_ahead", `The cursor ${cursor} exceeds the account's version.`);
      }
      await storeRecords(transaction, account, records);
      return readPage(transaction, accountId, cursor, pageSize);
    });
    response.set("Cache-Control", "no-store").json({ ...page, rejected } satisfies SyncResponse);
  });

  return router;
}
