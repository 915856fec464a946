import type { ZodOpenApiPathsObject } from "zod-openapi";
import { describeJsonResponse, describeProblemResponse } from "../openapi/responses.ts";
import { weatherQuerySchema, weatherSchema } from "./schemas.ts";

export const weatherPaths: ZodOpenApiPathsObject = {
  "/weather": {
    get: {
      operationId: "getWeather",
      summary: "Get the current weather at a guide's range point",
      requestParams: { query: weatherQuerySchema },
      responses: {
        200: describeJsonResponse("The weather, observed up to 30 minutes ago.", weatherSchema),
        400: describeProblemResponse("`lat` or `lon` is invalid."),
        404: describeProblemResponse("The coordinates are not the range point of a guide."),
        503: describeProblemResponse("The weather provider is slow, unreachable or refusing."),
      },
    },
  },
};
