import type { InternalAxiosRequestConfig } from "axios";

import { attachBearerToken, createAccountApi } from "../account-api";
import { createApiClient } from "../client";

function createRecordingClient(token?: string) {
  const requests: InternalAxiosRequestConfig[] = [];
  const client = createApiClient("https://api.scute.test");
  client.defaults.adapter = async (config) => {
    requests.push(config);
    return { status: 200, statusText: "", headers: {}, data: undefined, config };
  };
  attachBearerToken(client, () => token);
  return { client, requests };
}

it("sends the session's token with every call", async () => {
  const { client, requests } = createRecordingClient("current");
  await client.get("/taxa");
  expect(requests[0].headers.Authorization).toBe("Bearer current");
});

it("sends no Authorization header while signed out", async () => {
  const { client, requests } = createRecordingClient();
  await client.get("/taxa");
  expect(requests[0].headers.Authorization).toBeUndefined();
});

it("keeps the token that a call names", async () => {
  const { client, requests } = createRecordingClient("current");
  await createAccountApi(client).revokeToken("previous");
  expect(requests[0].headers.Authorization).toBe("Bearer previous");
});

it.each(["https://photos.scute.test/a.webp", "//photos.scute.test/a.webp"])(
  "sends the token only to the API's origin when given %s",
  async (photoUrl) => {
    const { client, requests } = createRecordingClient("current");
    await client.get(photoUrl);
    expect(client.getUri(requests[0])).toMatch(/^https:\/\/api\.scute\.test\//);
  },
);
