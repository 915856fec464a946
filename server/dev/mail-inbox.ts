import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { Router } from "express";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { z } from "zod";
import type { MailMessage } from "../src/auth/mailer.ts";
import { parseInput } from "../src/http/parse-input.ts";
import type { Logger } from "../src/logger.ts";

export interface MailInbox {
  smtpUrl: string;
  /** Serves `GET /dev/messages?to=<address>`, newest first. */
  router: Router;
  close: () => Promise<void>;
}

const messagesQuerySchema = z.object({ to: z.string().trim().toLowerCase().optional() });

/** Starts an SMTP server on a free loopback port. It keeps each message in memory and delivers none. */
export async function startMailInbox(logger: Logger): Promise<MailInbox> {
  const messages: MailMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ["STARTTLS"],
    onData(stream, { envelope }, finish) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        for (const { address } of envelope.rcptTo) {
          messages.unshift({ to: address, subject, text, html: html || "" });
          logger.info(`Mail to ${address}: ${subject}`);
        }
        finish();
      }, finish);
    },
  });
  smtpServer.on("error", (error) => logger.warn({ err: error }, "SMTP connection failed"));
  const socketServer = smtpServer.listen(0, "127.0.0.1");
  await once(socketServer, "listening");

  const router = Router().get("/dev/messages", (request, response) => {
    const { to } = parseInput(messagesQuerySchema, request.query);
    response.set("Cache-Control", "no-store").json(messages.filter((message) => !to || message.to === to));
  });

  return {
    smtpUrl: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    router,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
