import { bigint, index, integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export const accountsTable = pgTable("accounts", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  /** The greatest `version` among the account's records. */
  version: bigint("version", { mode: "number" }).notNull().default(0),
  recordCount: integer("record_count").notNull().default(0),
});

export const sessionsTable = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    accountId: uuid("account_id")
      .notNull()
      .references(() => accountsTable.id, { onDelete: "cascade" }),
    lastUsedAt: timestamp("last_used_at", { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index("sessions_account").on(table.accountId)],
);

/** One row per address: its current code, and the counters that a new code does not reset. */
export const signInCodesTable = pgTable("sign_in_codes", {
  emailHash: text("email_hash").primaryKey(),
  /** Null after the code has been used. */
  codeHash: text("code_hash"),
  expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
  attemptCount: integer("attempt_count").notNull(),
  codeCount: integer("code_count").notNull(),
  codeWindowEndsAt: timestamp("code_window_ends_at", { withTimezone: true }).notNull(),
  failureCount: integer("failure_count").notNull().default(0),
  failureWindowEndsAt: timestamp("failure_window_ends_at", { withTimezone: true }).notNull().defaultNow(),
});
