import { deleteAllSessions } from "../auth/sessions.ts";
import { runDatabaseCommand } from "./run-database-command.ts";

await runDatabaseCommand(async (database) => {
  console.log(`Revoked tokens: ${await deleteAllSessions(database)}`);
});
