import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { sql } from "drizzle-orm";
import express from "express";
import { startServerProcess } from "../benchmark/server-process.ts";
import { createTemporaryDatabase } from "../dev/temporary-database.ts";
import { codeRequestSchema } from "../src/auth/schemas.ts";
import { deleteAllSessions } from "../src/auth/sessions.ts";
import { deleteCode, issueCode } from "../src/auth/sign-in-codes.ts";

// Forked by the app's sync tests and benchmark. Runs the production server on a temporary database, with
// a control API beside it, until the parent process disconnects.

const SIGN_IN_SECRET = "sync-test-server-sign-in-secret-value";

const disconnection = once(process, "disconnect");
const { url, database, drop } = await createTemporaryDatabase();
const server = await startServerProcess({ DATABASE_URL: url, SIGN_IN_SECRET });

const controlServer = express()
  .use(express.json())
  // Returns a code without mail and without the hourly limit.
  .post("/codes", async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    await deleteCode(database, SIGN_IN_SECRET, email);
    response.json({ code: await issueCode(database, SIGN_IN_SECRET, email) });
  })
  .post("/backup", async (_request, response) => {
    await database.execute(sql`
      drop table if exists accounts_backup, records_backup;
      create table accounts_backup as table accounts;
      create table records_backup as table records`);
    response.end();
  })
  // Includes the revocation of every token, which the restore procedure requires.
  .post("/restore", async (_request, response) => {
    await deleteAllSessions(database);
    await database.execute(sql`
      delete from accounts;
      insert into accounts table accounts_backup;
      insert into records table records_backup`);
    response.end();
  })
  .listen(0, "127.0.0.1");
// A caller that is busy generating data cannot notice that its idle connection was closed.
controlServer.keepAliveTimeout = 0;
await once(controlServer, "listening");

const { port } = controlServer.address() as AddressInfo;
process.send?.({ apiUrl: server.baseUrl, controlUrl: `http://127.0.0.1:${port}` });

await disconnection;
controlServer.close().closeAllConnections();
await server.stop();
await drop();
