import { Router } from "express";
import pLimit from "p-limit";
import type { Config } from "../config.ts";
import type { Database } from "../database/connection.ts";
import { HttpError } from "../http/problem.ts";
import { createRateLimiter } from "../http/rate-limit.ts";
import type { Candidate } from "./classifier/classifier.ts";
import type { Identifier } from "./identifier.ts";
import { decodePhoto } from "./network/image.ts";
import { MissingWeightsError } from "./network/weights.ts";
import { readUploadedPhoto } from "./read-upload.ts";
import { createSuggestion } from "./suggestions.ts";

/** Counts the photo in progress. The last in the queue is answered within the app's request timeout. */
export const QUEUE_CAPACITY = 8;
const RETRY_AFTER_SECONDS = 5;

interface IdentifyDependencies {
  config: Config;
  database: Database;
  identifier: Identifier;
}

async function identifyPhoto(identifier: Identifier, photo: Buffer): Promise<Candidate[]> {
  const image = await decodePhoto(photo).catch(() => {
    throw new HttpError(422, "corrupt_photo", "The photo's image data is corrupt or truncated.");
  });
  return identifier.identify(image).catch((error: unknown) => {
    throw error instanceof MissingWeightsError
      ? new HttpError(503, "identify_not_set_up", error.message)
      : error;
  });
}

export function createIdentifyRouter({ config, database, identifier }: IdentifyDependencies): Router {
  const router = Router();
  const queue = pLimit(1);

  router.post(
    "/identify",
    createRateLimiter(config.IDENTIFY_RATE_LIMIT_PER_MINUTE),
    async (request, response) => {
      const photo = await readUploadedPhoto(request, response);
      if (queue.activeCount + queue.pendingCount >= QUEUE_CAPACITY) {
        throw new HttpError(503, "identify_busy", `The queue of ${QUEUE_CAPACITY} photos is full.`, {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        });
      }
      const candidates = await queue(() => identifyPhoto(identifier, photo));
      const suggestions = await Promise.all(
        candidates.map((candidate) => createSuggestion(database, candidate)),
      );
      response.set("Cache-Control", "no-store").json(suggestions);
    },
  );

  return router;
}
