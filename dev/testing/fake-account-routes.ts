import type { Credentials, SyncRequest, SyncResponse, VerifyRequest } from "@/api/generated-types";

import type { FakeRoutes } from "./fake-api";

export const FAKE_CODE = "12345678";

/** Accepts `FAKE_CODE` for any address, which is also its account id, and acknowledges every change. */
export function createFakeAccountRoutes(): FakeRoutes {
  return {
    "POST /auth/code": () => ({ status: 204 }),
    "POST /auth/verify": (request) => {
      const { email, code } = JSON.parse(request.data) as VerifyRequest;
      if (code !== FAKE_CODE) return { status: 401, data: { code: "code_incorrect" } };
      return { data: { token: "fake-token", accountId: email } satisfies Credentials };
    },
    "POST /auth/logout": () => ({ status: 204 }),
    "DELETE /account": () => ({ status: 204 }),
    "GET /photos/missing": () => ({ data: { photoIds: [] } }),
    "POST /sync": (request) => {
      const { cursor, changes } = JSON.parse(request.data) as SyncRequest;
      const page = { records: changes, cursor: cursor + changes.length, hasMore: false, rejected: [] };
      return { data: page satisfies SyncResponse };
    },
  };
}
