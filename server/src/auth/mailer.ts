import { createTransport } from "nodemailer";

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<unknown>;
}

/** Below the app's 10 s request timeout, so that the keeper sees the cause of a failure. */
const SMTP_TIMEOUT_MS = 8000;

export function createMailer(smtpUrl: string, sender: string): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: sender },
  );
}
