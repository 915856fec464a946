import { STATUS_CODES } from "node:http";
import { z } from "zod";

export const PROBLEM_MEDIA_TYPE = "application/problem+json";

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });

export const problemSchema = z
  .object({
    type: z.literal("about:blank"),
    title: z.string(),
    status: z.int(),
    code: z.string().meta({ description: "Stable identifier of the cause.", example: "species_not_found" }),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: "Problem", description: "The body of every error response (RFC 9457)." });

export type Problem = z.infer<typeof problemSchema>;

interface HttpErrorOptions extends ErrorOptions {
  errors?: Problem["errors"];
  retryAfterSeconds?: number;
}

/** Thrown by a handler to answer with `status` and a problem document. */
export class HttpError extends Error {
  readonly problem: Problem;
  readonly retryAfterSeconds?: number;

  constructor(status: number, code: string, detail: string, options: HttpErrorOptions = {}) {
    super(detail, options);
    const title = STATUS_CODES[status] ?? "Error";
    this.problem = { type: "about:blank", title, status, code, detail, errors: options.errors };
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
