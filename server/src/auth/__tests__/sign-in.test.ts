import { sql } from "drizzle-orm";
import { describe, expect, it, onTestFinished } from "vitest";
import { startMailInbox } from "../../../dev/mail-inbox.ts";
import { createTestApp } from "../../../test/test-app.ts";
import type { Config } from "../../config.ts";
import { createLogger } from "../../logger.ts";
import { runMaintenance } from "../../maintenance.ts";
import { createMailer } from "../mailer.ts";
import { sessionsTable, signInCodesTable } from "../tables.ts";

const EMAIL = "keeper@example.com";
const ONE_SECOND_AGO = sql`now() - interval '1 second'`;

async function createSignInApp(config: Partial<Config> = {}) {
  const inbox = await startMailInbox(createLogger("silent"));
  onTestFinished(inbox.close);
  const mailer = createMailer(inbox.smtpUrl, "scute@example.com");
  const { api, database } = await createTestApp({ config, mailer, additionalRouters: [inbox.router] });

  const postEmail = (email = EMAIL) => api.post("/auth/code").send({ email });
  const verifyCode = (code: string, email = EMAIL) => api.post("/auth/verify").send({ email, code });
  const listMessages = async (to?: string) => (await api.get("/dev/messages").query({ to })).body;
  async function receiveCode(email = EMAIL): Promise<string> {
    await postEmail(email).expect(204);
    return (await listMessages(email))[0].text.match(/\d{8}/)[0];
  }
  async function failFiveAttempts() {
    const code = await receiveCode();
    for (let index = 0; index < 5; index++) await verifyCode(alterCode(code)).expect(401);
    return code;
  }
  return { database, postEmail, verifyCode, listMessages, receiveCode, failFiveAttempts };
}

function alterCode(code: string) {
  return code === "00000000" ? "11111111" : "00000000";
}

describe("POST /auth/code", () => {
  it("delivers the code by SMTP as text and HTML", async () => {
    const { receiveCode, listMessages } = await createSignInApp();
    const code = await receiveCode();
    expect((await listMessages(EMAIL))[0].html).toContain(`>${code}<`);
  });

  it("answers a known and an unknown address alike", async () => {
    const { postEmail, receiveCode, verifyCode } = await createSignInApp();
    await verifyCode(await receiveCode()).expect(200);
    await postEmail().expect(204, "");
    await postEmail("unknown@example.com").expect(204, "");
  });

  it.each([
    "a@example.com,b@example.com",
    "a@example.com\r\nBcc: b@example.com",
    "A <a@example.com>",
    "a",
    "",
  ])("rejects the address %j and sends nothing", async (email) => {
    const { postEmail, listMessages } = await createSignInApp();
    await postEmail(email).expect(400);
    expect(await listMessages()).toEqual([]);
  });

  it("sends 5 codes an hour, also to parallel requests", async () => {
    const { postEmail, listMessages } = await createSignInApp();
    await Promise.all(Array.from({ length: 12 }, () => postEmail()));
    const response = await postEmail().expect(429).expect("Retry-After", /^\d+$/);
    expect(response.body.code).toBe("code_limit_reached");
    expect(await listMessages()).toHaveLength(5);
  });

  it("sends codes again after the hour", async () => {
    const { database, postEmail } = await createSignInApp();
    for (let index = 0; index < 5; index++) await postEmail();
    await database.update(signInCodesTable).set({ codeWindowEndsAt: ONE_SECOND_AGO });
    await postEmail().expect(204);
  });

  it("limits one IP address across e-mail addresses", async () => {
    const { postEmail } = await createSignInApp({ SIGN_IN_RATE_LIMIT_PER_MINUTE: 1 });
    await postEmail("a@example.com").expect(204);
    await postEmail("b@example.com").expect(429);
  });

  it("answers 503 when the mail is not accepted", async () => {
    const { api } = await createTestApp({ mailer: { sendMail: () => Promise.reject(new Error("421")) } });
    const response = await api.post("/auth/code").send({ email: EMAIL }).expect(503);
    expect(response.body.code).toBe("mail_unavailable");
  });
});

describe("POST /auth/verify", () => {
  it("signs in to one account regardless of case and surrounding spaces", async () => {
    const { receiveCode, verifyCode } = await createSignInApp();
    const first = await verifyCode(await receiveCode(" Keeper@Example.COM "), "KEEPER@example.com").expect(
      200,
    );
    const second = await verifyCode(await receiveCode()).expect(200);
    expect(second.body.accountId).toBe(first.body.accountId);
  });

  it("stores neither the code nor the token", async () => {
    const { database, receiveCode, verifyCode } = await createSignInApp();
    const { token } = (await verifyCode(await receiveCode())).body;
    const code = await receiveCode();
    const rows = [
      await database.select().from(signInCodesTable),
      await database.select().from(sessionsTable),
    ];
    expect(JSON.stringify(rows)).not.toContain(code);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it("rejects a used code", async () => {
    const { receiveCode, verifyCode } = await createSignInApp();
    const code = await receiveCode();
    await verifyCode(code).expect(200);
    await verifyCode(code).expect(401);
  });

  it("accepts only the newest code", async () => {
    const { receiveCode, verifyCode } = await createSignInApp();
    const [oldCode, newCode] = [await receiveCode(), await receiveCode()];
    await verifyCode(oldCode).expect(401);
    await verifyCode(newCode).expect(200);
  });

  it("rejects the code of another address", async () => {
    const { receiveCode, verifyCode } = await createSignInApp();
    await receiveCode();
    await verifyCode(await receiveCode("other@example.com")).expect(401);
  });

  it("rejects an expired code", async () => {
    const { database, receiveCode, verifyCode } = await createSignInApp();
    const code = await receiveCode();
    await database.update(signInCodesTable).set({ expiresAt: sql`expires_at - interval '10 minutes'` });
    expect((await verifyCode(code).expect(401)).body.code).toBe("code_expired");
  });

  it("rejects the correct code after 5 failed attempts", async () => {
    const { failFiveAttempts, verifyCode } = await createSignInApp();
    await verifyCode(await failFiveAttempts()).expect(401);
  });

  it("creates one session when a code is verified twice in parallel", async () => {
    const { database, receiveCode, verifyCode } = await createSignInApp();
    const code = await receiveCode();
    await Promise.all([verifyCode(code), verifyCode(code)]);
    expect(await database.$count(sessionsTable)).toBe(1);
  });

  it("compares 5 of 50 parallel guesses", async () => {
    const { receiveCode, verifyCode } = await createSignInApp();
    const guess = alterCode(await receiveCode());
    const responses = await Promise.all(Array.from({ length: 50 }, () => verifyCode(guess)));
    expect(responses.filter(({ body }) => body.code === "code_incorrect")).toHaveLength(5);
  });

  it("answers 429 after 10 failures in a day, across new codes and maintenance", async () => {
    const { database, failFiveAttempts, receiveCode, verifyCode } = await createSignInApp();
    await failFiveAttempts();
    await failFiveAttempts();
    await database
      .update(signInCodesTable)
      .set({ expiresAt: ONE_SECOND_AGO, codeWindowEndsAt: ONE_SECOND_AGO });
    await runMaintenance(database);
    const response = await verifyCode(await receiveCode()).expect(429);
    expect(response.body.code).toBe("failure_limit_reached");
  });

  it("accepts a code again after the day", async () => {
    const { database, failFiveAttempts, receiveCode, verifyCode } = await createSignInApp();
    await failFiveAttempts();
    await failFiveAttempts();
    await database.update(signInCodesTable).set({ failureWindowEndsAt: ONE_SECOND_AGO });
    await verifyCode(await receiveCode()).expect(200);
  });
});

it("removes the row of an address once its code and limits have expired", async () => {
  const { database, receiveCode } = await createSignInApp();
  await receiveCode();
  await database
    .update(signInCodesTable)
    .set({ expiresAt: ONE_SECOND_AGO, codeWindowEndsAt: ONE_SECOND_AGO });
  await runMaintenance(database);
  expect(await database.$count(signInCodesTable)).toBe(0);
});
