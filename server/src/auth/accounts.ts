import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection.ts";
import { createUnauthorizedError } from "./sessions.ts";
import { deleteCode } from "./sign-in-codes.ts";
import { accountsTable } from "./tables.ts";

export type Account = typeof accountsTable.$inferSelect;

/**
 * Runs `operation` in a transaction that holds the account's row lock, which serializes the account's
 * writers across all instances. Throws a 401 when the account was deleted before the lock was granted.
 */
export function runWithAccountLock<Result>(
  database: Database,
  accountId: string,
  operation: (transaction: Database, account: Account) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    // An instance that loses power does not close its connection, and would otherwise keep the lock.
    await transaction.execute(sql`set local idle_in_transaction_session_timeout = '30s'`);
    const [account] = await transaction
      .select()
      .from(accountsTable)
      .where(eq(accountsTable.id, accountId))
      .for("update");
    if (!account) throw createUnauthorizedError();
    return operation(transaction, account);
  });
}

/** Deletes every row of the account. Sessions, records and photos follow by `ON DELETE CASCADE`. */
export function deleteAccount(database: Database, secret: string, accountId: string): Promise<void> {
  return runWithAccountLock(database, accountId, async (transaction, account) => {
    await transaction.delete(accountsTable).where(eq(accountsTable.id, accountId));
    await deleteCode(transaction, secret, account.email);
  });
}
