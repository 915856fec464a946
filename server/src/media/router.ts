import { Router } from "express";
import type { Database } from "../database/connection.ts";
import { parseInput } from "../http/parse-input.ts";
import { HttpError } from "../http/problem.ts";
import { findSpeciesPhoto } from "./repository.ts";
import { speciesPhotoParametersSchema } from "./schemas.ts";

export function createMediaRouter({ database }: { database: Database }): Router {
  const router = Router();

  router.get("/media/species/:id/:size.webp", async (request, response) => {
    const { id, size } = parseInput(speciesPhotoParametersSchema, request.params);
    const image = await findSpeciesPhoto(database, id, size);
    if (!image) throw new HttpError(404, "photo_not_found", `No photo has the id "${id}".`);
    response
      .set("Cache-Control", "public, max-age=31536000, immutable")
      .set("Cross-Origin-Resource-Policy", "cross-origin")
      .type("image/webp")
      .send(image);
  });

  return router;
}
