import { z } from "zod";
import type { ZodOpenApiPathsObject } from "zod-openapi";
import { describeJsonResponse } from "../openapi/responses.ts";
import { taxonSchema } from "./schemas.ts";

export const taxaPaths: ZodOpenApiPathsObject = {
  "/taxa": {
    get: {
      operationId: "listTaxa",
      summary: "List the classes, orders and families that have a guide",
      responses: { 200: describeJsonResponse("The taxa, by rank and name.", z.array(taxonSchema)) },
    },
  },
};
