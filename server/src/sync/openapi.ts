import type { ZodOpenApiPathsObject } from "zod-openapi";
import { BEARER_SECURITY } from "../auth/openapi.ts";
import { describeJsonResponse, describeProblemResponse } from "../openapi/responses.ts";
import { syncRequestSchema, syncResponseSchema } from "./schemas.ts";

export const syncPaths: ZodOpenApiPathsObject = {
  "/sync": {
    post: {
      operationId: "syncRecords",
      summary: "Store the device's changes and return the account's",
      description:
        "The greatest `updatedAt` wins for each record. An invalid change is listed in `rejected`.",
      security: BEARER_SECURITY,
      requestBody: { required: true, content: { "application/json": { schema: syncRequestSchema } } },
      responses: {
        200: describeJsonResponse(
          "Up to `pageSize` records after `cursor`, the caller's own included.",
          syncResponseSchema,
        ),
        400: describeProblemResponse("`cursor` is invalid, or `changes` has more than 200 items."),
        401: describeProblemResponse("`unauthorized`, or `cursor_ahead` after a restore of the database."),
        413: describeProblemResponse("`payload_too_large` above 1 MB, or `record_limit_reached`."),
      },
    },
  },
};
