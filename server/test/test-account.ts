import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { createSession } from "../src/auth/sessions.ts";
import type { Database } from "../src/database/connection.ts";

/** Creates a session without the e-mail step. `client` sends its token, and `sync` posts changes. */
export async function signInTestAccount(
  { database, baseUrl }: { database: Database; baseUrl: string },
  email = `${randomUUID()}@example.com`,
) {
  const credentials = await createSession(database, email);
  const client = supertest.agent(baseUrl).auth(credentials.token, { type: "bearer" });
  const sync = (changes: unknown[] = [], cursor = 0) => client.post("/sync").send({ cursor, changes });
  return { ...credentials, email, client, sync };
}
