import { sql } from "drizzle-orm";
import { Router } from "express";
import { describe, expect, it } from "vitest";
import { createTestApp } from "../../test/test-app.ts";
import { createTestDatabase } from "../../test/test-database.ts";
import { createLogger } from "../logger.ts";

function createRecordingLogger() {
  const lines: string[] = [];
  return {
    logger: createLogger("info", { write: (line) => lines.push(line) }),
    readLog: () => lines.join(""),
  };
}

describe("GET /health", () => {
  it("reports readiness", async () => {
    const { api } = await createTestApp();
    await api.get("/health").expect(200, { status: "ok" });
  });

  it("answers 503 without a database connection", async () => {
    const database = await createTestDatabase();
    const { api } = await createTestApp({ database });
    await database.$client.end();
    await api.get("/health").expect(503);
  });
});

describe("errors", () => {
  it("answers an unknown route with a problem document", async () => {
    const { api } = await createTestApp();
    const response = await api.get("/missing").expect(404);
    expect(response.type).toBe("application/problem+json");
    expect(response.body).toMatchObject({ title: "Not Found", status: 404, code: "route_not_found" });
  });

  it("rejects malformed JSON", async () => {
    const { api } = await createTestApp();
    const response = await api.post("/missing").type("json").send("{").expect(400);
    expect(response.body.code).toBe("malformed_request");
  });

  it("rejects a JSON body above 1 MB", async () => {
    const { api } = await createTestApp();
    const response = await api
      .post("/missing")
      .send({ text: "a".repeat(1_100_000) })
      .expect(413);
    expect(response.body.code).toBe("payload_too_large");
  });

  it("hides the message of an unexpected error", async () => {
    const router = Router().get("/failure", () => Promise.reject(new Error("internal state")));
    const { api } = await createTestApp({ additionalRouters: [router] });
    const response = await api.get("/failure").expect(500);
    expect(response.text).not.toContain("internal state");
  });
});

describe("rate limit", () => {
  it("counts each client behind a trusted proxy separately", async () => {
    const { api } = await createTestApp({ config: { RATE_LIMIT_PER_MINUTE: 1, TRUST_PROXY_HOPS: 1 } });
    await api.get("/missing").set("X-Forwarded-For", "192.0.2.1").expect(404);
    await api.get("/missing").set("X-Forwarded-For", "192.0.2.2").expect(404);
    await api.get("/missing").set("X-Forwarded-For", "192.0.2.1").expect(429).expect("Retry-After", /^\d+$/);
  });

  it("ignores X-Forwarded-For without a trusted proxy", async () => {
    const { api } = await createTestApp({ config: { RATE_LIMIT_PER_MINUTE: 1 } });
    await api.get("/missing").set("X-Forwarded-For", "192.0.2.1").expect(404);
    await api.get("/missing").set("X-Forwarded-For", "192.0.2.2").expect(429);
  });
});

describe("logs", () => {
  it("omit the query string, the token and the client address", async () => {
    const { logger, readLog } = createRecordingLogger();
    const { api } = await createTestApp({ logger });
    await api.get("/health?q=private-query").auth("private-token", { type: "bearer" });
    expect(readLog()).toContain('"path":"/health"');
    expect(readLog()).not.toMatch(/private|127\.0\.0\.1/);
  });

  it("omit the parameters of a failed query", async () => {
    const { logger, readLog } = createRecordingLogger();
    const database = await createTestDatabase();
    const router = Router().get("/failure", async () => {
      await database.execute(sql`select ${"private-note"} from missing_table`);
    });
    const { api } = await createTestApp({ logger, database, additionalRouters: [router] });
    await api.get("/failure").expect(500);
    expect(readLog()).toContain("missing_table");
    expect(readLog()).not.toContain("private-note");
  });

  it("redact an e-mail address in an error message", () => {
    const { logger, readLog } = createRecordingLogger();
    logger.error({ err: new Error("550 <keeper@example.com> rejected") }, "Delivery failed");
    expect(readLog()).toContain("550 <[redacted]> rejected");
    expect(readLog()).not.toContain("keeper@");
  });
});
