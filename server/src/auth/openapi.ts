import type { ZodOpenApiPathsObject } from "zod-openapi";
import { describeJsonResponse, describeProblemResponse } from "../openapi/responses.ts";
import { codeRequestSchema, credentialsSchema, verifyRequestSchema } from "./schemas.ts";

export const BEARER_SECURITY = [{ bearerAuth: [] }];
export const UNAUTHORIZED_RESPONSE = describeProblemResponse(
  "The bearer token is missing, expired or revoked.",
);

export const authPaths: ZodOpenApiPathsObject = {
  "/auth/code": {
    post: {
      operationId: "requestSignInCode",
      summary: "Send a one-time code by e-mail",
      requestBody: { required: true, content: { "application/json": { schema: codeRequestSchema } } },
      responses: {
        204: { description: "The code was sent, whether or not the address has an account." },
        400: describeProblemResponse("`email` is not one valid address."),
        429: describeProblemResponse("`code_limit_reached` or `rate_limited`."),
        503: describeProblemResponse("`mail_unavailable`."),
      },
    },
  },
  "/auth/verify": {
    post: {
      operationId: "verifySignInCode",
      summary: "Exchange a code for a session token",
      requestBody: { required: true, content: { "application/json": { schema: verifyRequestSchema } } },
      responses: {
        200: describeJsonResponse("A new session. The first one creates the account.", credentialsSchema),
        400: describeProblemResponse("`email` or `code` is malformed."),
        401: describeProblemResponse(
          "`code_incorrect`, or `code_expired` after 10 minutes, 5 attempts or use.",
        ),
        429: describeProblemResponse("`failure_limit_reached` or `rate_limited`."),
      },
    },
  },
  "/auth/logout": {
    post: {
      operationId: "signOut",
      summary: "Revoke the session token",
      security: BEARER_SECURITY,
      responses: { 204: { description: "The token was revoked." }, 401: UNAUTHORIZED_RESPONSE },
    },
  },
  "/account": {
    delete: {
      operationId: "deleteAccount",
      summary: "Delete the account with its sessions, records and photos",
      security: BEARER_SECURITY,
      responses: { 204: { description: "The account was deleted." }, 401: UNAUTHORIZED_RESPONSE },
    },
  },
};
