import type { ZodOpenApiPathsObject } from "zod-openapi";
import { describeJsonResponse, describeProblemResponse } from "../openapi/responses.ts";
import { identifyRequestSchema, suggestionsSchema } from "./schemas.ts";

export const identifyPaths: ZodOpenApiPathsObject = {
  "/identify": {
    post: {
      operationId: "identifyPhoto",
      summary: "Suggest species for a photo, which is neither stored nor logged",
      requestBody: { required: true, content: { "multipart/form-data": { schema: identifyRequestSchema } } },
      responses: {
        200: describeJsonResponse(
          "The most probable species first; empty when the photo shows no reptile or amphibian.",
          suggestionsSchema,
        ),
        400: describeProblemResponse("The body is not multipart form data with one file named `photo`."),
        413: describeProblemResponse("The photo exceeds the byte or pixel limit."),
        415: describeProblemResponse("The file is not a JPEG, PNG or WebP image."),
        422: describeProblemResponse("The image data is corrupt or truncated."),
        503: describeProblemResponse(
          "`identify_busy` with Retry-After when the queue is full; `identify_not_set_up` without the weights.",
        ),
      },
    },
  },
};
