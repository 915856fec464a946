import type { ZodOpenApiPathsObject } from "zod-openapi";
import { describeProblemResponse } from "../openapi/responses.ts";
import { speciesPhotoParametersSchema } from "./schemas.ts";

export const mediaPaths: ZodOpenApiPathsObject = {
  "/media/species/{id}/{size}.webp": {
    get: {
      operationId: "getSpeciesPhoto",
      summary: "Get the image behind a guide's photoUrl or thumbnailUrl",
      requestParams: { path: speciesPhotoParametersSchema },
      responses: {
        200: { description: "The image. It never changes.", content: { "image/webp": {} } },
        400: describeProblemResponse("`id` or `size` is malformed."),
        404: describeProblemResponse("No photo has this id."),
      },
    },
  },
};
