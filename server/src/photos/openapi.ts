import type { ZodOpenApiPathsObject } from "zod-openapi";
import { BEARER_SECURITY, UNAUTHORIZED_RESPONSE } from "../auth/openapi.ts";
import { describeJsonResponse, describeProblemResponse } from "../openapi/responses.ts";
import { missingPhotosSchema, PHOTO_MEDIA_TYPE, photoParametersSchema } from "./schemas.ts";

const photoContent = { [PHOTO_MEDIA_TYPE]: {} };

export const photoPaths: ZodOpenApiPathsObject = {
  "/photos/missing": {
    get: {
      operationId: "listMissingPhotos",
      summary: "List the photos that the account's animals have and the server lacks",
      security: BEARER_SECURITY,
      responses: {
        200: describeJsonResponse("The photos to upload.", missingPhotosSchema),
        401: UNAUTHORIZED_RESPONSE,
      },
    },
  },
  "/photos/{id}": {
    put: {
      operationId: "uploadPhoto",
      summary: "Store an animal's photo",
      security: BEARER_SECURITY,
      requestParams: { path: photoParametersSchema },
      requestBody: { required: true, content: photoContent },
      responses: {
        204: { description: "The photo is stored. An existing photo keeps its bytes." },
        401: UNAUTHORIZED_RESPONSE,
        413: describeProblemResponse(
          "Above 10 MB or 50 megapixels, or `photo_quota_reached` above 500 MB in total.",
        ),
        415: describeProblemResponse("The body is not a JPEG image."),
      },
    },
    get: {
      operationId: "downloadPhoto",
      summary: "Get one of the account's photos",
      security: BEARER_SECURITY,
      requestParams: { path: photoParametersSchema },
      responses: {
        200: { description: "The photo.", content: photoContent },
        401: UNAUTHORIZED_RESPONSE,
        404: describeProblemResponse("The account has no such photo."),
      },
    },
  },
};
