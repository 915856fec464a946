import { createDocument } from "zod-openapi";
import { authPaths } from "../auth/openapi.ts";
import { healthPaths } from "../health/openapi.ts";
import { photoPaths } from "../photos/openapi.ts";
import { mediaPaths } from "../media/openapi.ts";
import { identifyPaths } from "../identify/openapi.ts";
import { speciesPaths } from "../species/openapi.ts";
import { syncPaths } from "../sync/openapi.ts";
import { taxaPaths } from "../taxa/openapi.ts";
import { weatherPaths } from "../weather/openapi.ts";

export function createOpenApiDocument(): ReturnType<typeof createDocument> {
  return createDocument({
    openapi: "3.1.0",
    info: {
      title: "Scute API",
      version: "0.1.0",
      description: "Errors are RFC 9457 problem documents. Every route except /health can answer 429.",
    },
    components: { securitySchemes: { bearerAuth: { type: "http", scheme: "bearer" } } },
    paths: {
      ...healthPaths,
      ...authPaths,
      ...syncPaths,
      ...photoPaths,
      ...speciesPaths,
      ...taxaPaths,
      ...mediaPaths,
      ...weatherPaths,
      ...identifyPaths,
    },
  });
}
