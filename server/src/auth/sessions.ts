import { createHash, randomBytes } from "node:crypto";
import { and, eq, lt, not, sql } from "drizzle-orm";
import type { Request } from "express";
import type { Database } from "../database/connection.ts";
import { HttpError } from "../http/problem.ts";
import type { Credentials } from "./schemas.ts";
import { accountsTable, sessionsTable } from "./tables.ts";

export interface Session {
  tokenHash: string;
  accountId: string;
}

const TOKEN_BYTE_COUNT = 32;
const SESSION_IDLE_DAYS = 180;

const isIdle = lt(sessionsTable.lastUsedAt, sql`now() - make_interval(days => ${SESSION_IDLE_DAYS})`);

function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, "unauthorized", "The bearer token is missing, expired or revoked.");
}

/** Creates a session for `email`, and its account when there is none. */
export async function createSession(database: Database, email: string): Promise<Credentials> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url");
  return database.transaction(async (transaction) => {
    // The update changes nothing. It makes the statement lock and return an existing row.
    const [account] = await transaction
      .insert(accountsTable)
      .values({ email })
      .onConflictDoUpdate({ target: accountsTable.email, set: { email } })
      .returning({ id: accountsTable.id });
    const accountId = account!.id;
    await transaction.insert(sessionsTable).values({ tokenHash: hashToken(token), accountId });
    return { token, accountId };
  });
}

/** Returns the session of the request's bearer token, or throws a 401. */
export async function authenticateRequest(database: Database, request: Request): Promise<Session> {
  const token = request.get("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw createUnauthorizedError();
  const tokenHash = hashToken(token);
  const hasToken = eq(sessionsTable.tokenHash, tokenHash);
  const [session] = await database
    .select({
      accountId: sessionsTable.accountId,
      wasUsedRecently: sql<boolean>`${sessionsTable.lastUsedAt} > now() - interval '1 day'`,
    })
    .from(sessionsTable)
    .where(and(hasToken, not(isIdle)));
  if (!session) throw createUnauthorizedError();

  // At most one write a day per session.
  if (!session.wasUsedRecently)
    await database
      .update(sessionsTable)
      .set({ lastUsedAt: sql`now()` })
      .where(hasToken);
  return { tokenHash, accountId: session.accountId };
}

export async function deleteSession(database: Database, { tokenHash }: Session): Promise<void> {
  await database.delete(sessionsTable).where(eq(sessionsTable.tokenHash, tokenHash));
}

export async function deleteIdleSessions(database: Database): Promise<void> {
  await database.delete(sessionsTable).where(isIdle);
}

/** Signs out every device, and returns the number of deleted sessions. */
export async function deleteAllSessions(database: Database): Promise<number> {
  const { rowCount } = await database.delete(sessionsTable);
  return rowCount ?? 0;
}
