import { type AxiosInstance, type AxiosRequestConfig, isAxiosError } from "axios";

import type {
  CodeRequest,
  Credentials,
  Problem,
  SyncRequest,
  SyncResponse,
  VerifyRequest,
} from "./generated-types";

/** Each call names its token, so that a request started for one account is never sent as another. */
export type AccountApi = {
  requestCode: (request: CodeRequest) => Promise<void>;
  verifyCode: (request: VerifyRequest) => Promise<Credentials>;
  revokeToken: (token: string) => Promise<void>;
  deleteAccount: (token: string) => Promise<void>;
  syncRecords: (token: string, request: SyncRequest) => Promise<SyncResponse>;
};

export function createBearerConfig(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

export function createAccountApi(client: AxiosInstance): AccountApi {
  return {
    requestCode: async (request) => {
      await client.post("/auth/code", request);
    },
    verifyCode: async (request) => (await client.post<Credentials>("/auth/verify", request)).data,
    revokeToken: async (token) => {
      await client.post("/auth/logout", undefined, createBearerConfig(token));
    },
    deleteAccount: async (token) => {
      await client.delete("/account", createBearerConfig(token));
    },
    syncRecords: async (token, request) =>
      (await client.post<SyncResponse>("/sync", request, createBearerConfig(token))).data,
  };
}

/** Adds the current token to each request of `client` that names none. Returns the function that stops it. */
export function attachBearerToken(client: AxiosInstance, getToken: () => string | undefined): () => void {
  const interceptorId = client.interceptors.request.use((config) => {
    const token = getToken();
    if (token) config.headers.Authorization ??= `Bearer ${token}`;
    return config;
  });
  return () => client.interceptors.request.eject(interceptorId);
}

/** Returns the `code` of the problem document that a request failed with, if there is one. */
export function getProblemCode(error: unknown): string | undefined {
  return isAxiosError<Problem | undefined>(error) ? error.response?.data?.code : undefined;
}
