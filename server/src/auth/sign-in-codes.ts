import { createHmac, randomInt } from "node:crypto";
import { and, eq, gt, isNotNull, lt, lte, or, sql } from "drizzle-orm";
import type { Database } from "../database/connection.ts";
import { HttpError } from "../http/problem.ts";
import { CODE_DIGIT_COUNT } from "./schemas.ts";
import { signInCodesTable as codes } from "./tables.ts";

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;
const MAX_FAILURES_PER_DAY = 10;

// Every instance reads the time from PostgreSQL, so their clocks need not agree.
const now = sql`now()`;
const hasCodeWindowEnded = lte(codes.codeWindowEndsAt, now);
const hasFailureWindowEnded = lte(codes.failureWindowEndsAt, now);
const isBelowCodeLimit = or(hasCodeWindowEnded, lt(codes.codeCount, MAX_CODES_PER_HOUR));
const isBelowFailureLimit = or(hasFailureWindowEnded, lt(codes.failureCount, MAX_FAILURES_PER_DAY));

function computeHmac(secret: string, text: string): string {
  return createHmac("sha256", secret).update(text).digest("hex");
}

function countSecondsUntil(date: Date): number {
  return Math.max(1, Math.ceil((date.getTime() - Date.now()) / 1000));
}

async function findCodeRow(
  database: Database,
  emailHash: string,
): Promise<typeof codes.$inferSelect | undefined> {
  const [row] = await database.select().from(codes).where(eq(codes.emailHash, emailHash));
  return row;
}

/** Throws a 429 when the address of `row` has reached its daily failure limit. */
function assertBelowFailureLimit(row: typeof codes.$inferSelect | undefined): void {
  if (!row || row.failureCount < MAX_FAILURES_PER_DAY || row.failureWindowEndsAt <= new Date()) return;
  throw new HttpError(
    429,
    "failure_limit_reached",
    `The limit is ${MAX_FAILURES_PER_DAY} incorrect codes per day.`,
    {
      retryAfterSeconds: countSecondsUntil(row.failureWindowEndsAt),
    },
  );
}

/** Replaces the code of `email` and returns the new one. Throws a 429 above the hourly limit. */
export async function issueCode(database: Database, secret: string, email: string): Promise<string> {
  const emailHash = computeHmac(secret, email);
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, "0");
  const codeColumns = {
    codeHash: computeHmac(secret, `${email}:${code}`),
    expiresAt: sql`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
    attemptCount: 0,
  };
  const newWindowEnd = sql`now() + interval '1 hour'`;
  const { rowCount } = await database
    .insert(codes)
    .values({ emailHash, ...codeColumns, codeCount: 1, codeWindowEndsAt: newWindowEnd })
    .onConflictDoUpdate({
      target: codes.emailHash,
      set: {
        ...codeColumns,
        codeCount: sql`case when ${hasCodeWindowEnded} then 1 else ${codes.codeCount} + 1 end`,
        codeWindowEndsAt: sql`case when ${hasCodeWindowEnded} then ${newWindowEnd} else ${codes.codeWindowEndsAt} end`,
      },
      setWhere: isBelowCodeLimit,
    });
  if (rowCount) return code;
  const row = await findCodeRow(database, emailHash);
  throw new HttpError(429, "code_limit_reached", `The limit is ${MAX_CODES_PER_HOUR} codes per hour.`, {
    retryAfterSeconds: row && countSecondsUntil(row.codeWindowEndsAt),
  });
}

/** Counts an attempt as a failure before any comparison, so that parallel guesses cannot exceed a limit. */
async function consumeAttempt(database: Database, emailHash: string): Promise<boolean> {
  const { rowCount } = await database
    .update(codes)
    .set({
      attemptCount: sql`${codes.attemptCount} + 1`,
      failureCount: sql`case when ${hasFailureWindowEnded} then 1 else ${codes.failureCount} + 1 end`,
      failureWindowEndsAt: sql`case when ${hasFailureWindowEnded} then now() + interval '1 day' else ${codes.failureWindowEndsAt} end`,
    })
    .where(
      and(
        eq(codes.emailHash, emailHash),
        isNotNull(codes.codeHash),
        gt(codes.expiresAt, now),
        lt(codes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        isBelowFailureLimit,
      ),
    );
  return Boolean(rowCount);
}

/** Invalidates the current code of `email` when it equals `code`. Otherwise throws a 401 or a 429. */
export async function redeemCode(
  database: Database,
  secret: string,
  email: string,
  code: string,
): Promise<void> {
  const emailHash = computeHmac(secret, email);
  if (!(await consumeAttempt(database, emailHash))) {
    assertBelowFailureLimit(await findCodeRow(database, emailHash));
    throw new HttpError(401, "code_expired", "The address has no valid code. Request a new one.");
  }
  const { rowCount } = await database
    .update(codes)
    .set({ codeHash: null, failureCount: sql`${codes.failureCount} - 1` })
    .where(and(eq(codes.emailHash, emailHash), eq(codes.codeHash, computeHmac(secret, `${email}:${code}`))));
  if (!rowCount) throw new HttpError(401, "code_incorrect", "The code does not match.");
}

export async function deleteCode(database: Database, secret: string, email: string): Promise<void> {
  await database.delete(codes).where(eq(codes.emailHash, computeHmac(secret, email)));
}

/** Deletes the rows whose code has expired and whose counters no longer limit anything. */
export async function deleteExpiredCodes(database: Database): Promise<void> {
  await database
    .delete(codes)
    .where(and(lte(codes.expiresAt, now), hasCodeWindowEnded, hasFailureWindowEnded));
}
