import { promisify } from "node:util";
import express, { Router } from "express";
import { authenticateRequest } from "../auth/sessions.ts";
import type { Database } from "../database/connection.ts";
import { parseInput } from "../http/parse-input.ts";
import { HttpError } from "../http/problem.ts";
import { findPhoto, listMissingPhotoIds, storePhoto } from "./repository.ts";
import { PHOTO_MEDIA_TYPE, photoParametersSchema } from "./schemas.ts";
import { MAX_PHOTO_BYTES, validatePhoto } from "./validate-photo.ts";

const readPhotoBody = promisify(express.raw({ type: PHOTO_MEDIA_TYPE, limit: MAX_PHOTO_BYTES }));

export function createPhotosRouter({ database }: { database: Database }): Router {
  const router = Router();

  router.get("/photos/missing", async (request, response) => {
    const { accountId } = await authenticateRequest(database, request);
    response
      .set("Cache-Control", "no-store")
      .json({ photoIds: await listMissingPhotoIds(database, accountId) });
  });

  router.put("/photos/:id", async (request, response) => {
    // Authentication comes first, so that an anonymous upload is never buffered.
    const { accountId } = await authenticateRequest(database, request);
    const { id } = parseInput(photoParametersSchema, request.params);
    await readPhotoBody(request, response);
    await storePhoto(database, accountId, id, await validatePhoto(request.body));
    response.status(204).end();
  });

  router.get("/photos/:id", async (request, response) => {
    const { accountId } = await authenticateRequest(database, request);
    const { id } = parseInput(photoParametersSchema, request.params);
    const content = await findPhoto(database, accountId, id);
    if (!content) throw new HttpError(404, "photo_not_found", `The account has no photo with the id ${id}.`);
    response.set("Cache-Control", "private, max-age=31536000, immutable").vary("Authorization");
    response.type(PHOTO_MEDIA_TYPE).send(content);
  });

  return router;
}
