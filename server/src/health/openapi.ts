import { z } from "zod";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import { describeJsonResponse, describeProblemResponse } from "../openapi/responses.ts";

export const healthPaths: ZodOpenApiPathsObject = {
  "/health": {
    get: {
      operationId: "getHealth",
      summary: "Report readiness",
      responses: {
        200: describeJsonResponse("The instance is ready.", z.object({ status: z.literal("ok") })),
        503: describeProblemResponse("PostgreSQL is unreachable."),
      },
    },
  },
};
