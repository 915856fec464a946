import { sql } from "drizzle-orm";
import { Router } from "express";
import type { Database } from "../database/connection.ts";
import { HttpError } from "../http/problem.ts";

export function createHealthRouter({ database }: { database: Database }): Router {
  const router = Router();

  router.get("/health", async (_request, response) => {
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      throw new HttpError(503, "database_unavailable", "PostgreSQL is unreachable.", { cause: error });
    }
    response.set("Cache-Control", "no-store").json({ status: "ok" });
  });

  return router;
}
