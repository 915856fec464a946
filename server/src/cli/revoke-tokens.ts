import { deleteAllSessions } from "../auth/sessions.ts";
import { configSchema, parseConfig } from "../config.ts";
import { connectDatabase } from "../database/connection.ts";
import { createLogger } from "../logger.ts";
import { runEntryPoint } from "../operator-error.ts";

await runEntryPoint(async () => {
  const { DATABASE_URL } = parseConfig(configSchema.pick({ DATABASE_URL: true }), process.env);
  const database = await connectDatabase(DATABASE_URL, createLogger("silent"));
  console.log(`Revoked tokens: ${await deleteAllSessions(database)}`);
  await database.$client.end();
});
