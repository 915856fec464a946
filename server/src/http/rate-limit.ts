import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import { HttpError } from "./problem.ts";

/** Limits each IP address to `requestsPerMinute` on this instance, then answers 429 with Retry-After. */
export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new HttpError(429, "rate_limited", `The limit is ${requestsPerMinute} requests per minute.`)),
  });
}
