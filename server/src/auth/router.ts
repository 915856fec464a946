import { Router } from "express";
import type { Config } from "../config.ts";
import type { Database } from "../database/connection.ts";
import { parseInput } from "../http/parse-input.ts";
import { HttpError } from "../http/problem.ts";
import { createRateLimiter } from "../http/rate-limit.ts";
import { deleteAccount } from "./accounts.ts";
import { createCodeMessage } from "./code-message.ts";
import type { Mailer } from "./mailer.ts";
import { codeRequestSchema, verifyRequestSchema } from "./schemas.ts";
import { authenticateRequest, createSession, deleteSession } from "./sessions.ts";
import { issueCode, redeemCode } from "./sign-in-codes.ts";

interface AuthDependencies {
  config: Config;
  database: Database;
  mailer: Mailer;
}

export function createAuthRouter({ config, database, mailer }: AuthDependencies): Router {
  const router = Router();
  const limitSignInRate = createRateLimiter(config.SIGN_IN_RATE_LIMIT_PER_MINUTE);

  router.post("/auth/code", limitSignInRate, async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    const code = await issueCode(database, config.SIGN_IN_SECRET, email);
    try {
      await mailer.sendMail(createCodeMessage(email, code));
    } catch (error) {
      request.log.error({ err: error }, "SMTP delivery failed");
      throw new HttpError(503, "mail_unavailable", "The SMTP server did not accept the message.");
    }
    response.status(204).end();
  });

  router.post("/auth/verify", limitSignInRate, async (request, response) => {
    const { email, code } = parseInput(verifyRequestSchema, request.body);
    await redeemCode(database, config.SIGN_IN_SECRET, email, code);
    response.set("Cache-Control", "no-store").json(await createSession(database, email));
  });

  router.post("/auth/logout", async (request, response) => {
    await deleteSession(database, await authenticateRequest(database, request));
    response.status(204).end();
  });

  router.delete("/account", async (request, response) => {
    const { accountId } = await authenticateRequest(database, request);
    await deleteAccount(database, config.SIGN_IN_SECRET, accountId);
    response.status(204).end();
  });

  return router;
}
