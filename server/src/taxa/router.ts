import { Router } from "express";
import type { Database } from "../database/connection.ts";
import { listTaxa } from "./repository.ts";

export function createTaxaRouter({ database }: { database: Database }): Router {
  const router = Router();

  router.get("/taxa", async (_request, response) => {
    response.set("Cache-Control", "no-cache").json(await listTaxa(database));
  });

  return router;
}
