import type { ErrorRequestHandler, RequestHandler } from "express";
import { z } from "zod";
import { HttpError, PROBLEM_MEDIA_TYPE } from "./problem.ts";

/** Express and its body parsers reject a request with an error of this shape. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), limit: z.number().optional() });

function toHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  const { data } = clientErrorSchema.safeParse(error);
  if (!data) return undefined;
  return data.status === 413
    ? new HttpError(413, "payload_too_large", `The request body exceeds the limit of ${data.limit} bytes.`)
    : new HttpError(data.status, "malformed_request", "The request URL or body cannot be decoded.");
}

export const handleUnknownRoute: RequestHandler = (request) => {
  throw new HttpError(404, "route_not_found", `No route matches ${request.method} ${request.path}.`);
};

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);
  const httpError = toHttpError(error);
  if (!httpError) request.log.error({ err: error }, "Unexpected error");

  const { problem, retryAfterSeconds } =
    httpError ?? new HttpError(500, "internal_error", "The server failed to process the request.");
  if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
  response.status(problem.status).set("Cache-Control", "no-store").type(PROBLEM_MEDIA_TYPE).json(problem);
};
