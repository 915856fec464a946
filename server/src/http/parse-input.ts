import type { z } from "zod";
import { HttpError } from "./problem.ts";

/** Validates a request's body, query or parameters. Throws a 400 that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors = result.error.issues.map(({ path, message }) => ({ field: path.join("."), message }));
  const detail = errors.map(({ field, message }) => (field ? `${field}: ${message}` : message)).join("; ");
  throw new HttpError(400, "invalid_request", detail, { errors });
}
