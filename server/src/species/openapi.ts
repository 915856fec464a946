import { z } from "zod";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import { describeJsonResponse, describeProblemResponse } from "../openapi/responses.ts";
import {
  speciesListQuerySchema,
  speciesParametersSchema,
  speciesQuerySchema,
  speciesSchema,
  speciesSearchQuerySchema,
  speciesStatisticsSchema,
  speciesSummarySchema,
} from "./schemas.ts";

export const speciesPaths: ZodOpenApiPathsObject = {
  "/species": {
    get: {
      operationId: "listSpecies",
      summary: "List all guides, or those updated after an instant",
      description: "A deleted guide is not reported here; it disappears from /species/summaries.",
      requestParams: { query: speciesListQuerySchema },
      responses: {
        200: describeJsonResponse("The guides, most kept first.", z.array(speciesSchema)),
        400: describeProblemResponse("`updatedSince` is invalid."),
      },
    },
  },
  "/species/summaries": {
    get: {
      operationId: "listSpeciesSummaries",
      summary: "List a summary of every guide",
      responses: {
        200: describeJsonResponse(
          "The summaries, most kept first, with an ETag.",
          z.array(speciesSummarySchema),
        ),
        304: { description: "If-None-Match holds the current ETag." },
      },
    },
  },
  "/species/statistics": {
    get: {
      operationId: "getSpeciesStatistics",
      summary: "Count the guides and where their figures come from",
      responses: { 200: describeJsonResponse("The counts.", speciesStatisticsSchema) },
    },
  },
  "/species/search": {
    get: {
      operationId: "searchSpecies",
      summary: "Search common, scientific, trade and former names",
      requestParams: { query: speciesSearchQuerySchema },
      responses: {
        200: describeJsonResponse("Up to 50 guides, best match first.", z.array(speciesSchema)),
        400: describeProblemResponse("`q` is empty or longer than 100 characters."),
      },
    },
  },
  "/species/{id}": {
    get: {
      operationId: "getSpecies",
      summary: "Get one guide",
      requestParams: { path: speciesParametersSchema, query: speciesQuerySchema },
      responses: {
        200: describeJsonResponse("The guide.", speciesSchema),
        400: describeProblemResponse("`prefetch` is invalid."),
        404: describeProblemResponse("No guide has this id."),
      },
    },
  },
};
