import type { z } from "zod";
import type { ZodOpenApiResponseObject } from "zod-openapi";
import { PROBLEM_MEDIA_TYPE, problemSchema } from "../http/problem.ts";

export function describeJsonResponse(description: string, schema: z.ZodType): ZodOpenApiResponseObject {
  return { description, content: { "application/json": { schema } } };
}

export function describeProblemResponse(description: string): ZodOpenApiResponseObject {
  return { description, content: { [PROBLEM_MEDIA_TYPE]: { schema: problemSchema } } };
}
