import type { MailMessage } from "./mailer.ts";
import { CODE_LIFETIME_MINUTES } from "./sign-in-codes.ts";

const INSTRUCTION = `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`;
const NOTICE = "If you did not ask for this code, you can ignore this e-mail. Nobody can sign in without it.";

const TITLE_FONT = "Rockwell, Georgia, serif";
const TEXT_FONT = "-apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const CODE_FONT = "ui-monospace, Menlo, Consolas, monospace";

/** Uses tables and inline styles, which all mail clients render, and loads no remote resource. */
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Scute sign-in code</title>
  </head>
  <body style="margin: 0; background: #F8F5EC; color: #22281C; font: 16px/24px ${TEXT_FONT};">
    <table role="presentation" align="center" width="100%" style="max-width: 480px; padding: 32px 16px;">
      <tr><td style="padding: 0 8px 16px; color: #35602F; font: 800 28px/32px ${TITLE_FONT};">Scute</td></tr>
      <tr>
        <td style="padding: 24px; background: #FFFDF8; border: 1px solid #E2DDCA; border-radius: 18px;">
          <h1 style="margin: 0; font: 700 22px/28px ${TITLE_FONT};">Your sign-in code</h1>
          <p style="margin: 16px 0; padding: 16px 8px; background: #E3EDD6; border-radius: 12px; text-align: center;
            font: 700 32px/40px ${CODE_FONT}; letter-spacing: 4px;">${code}</p>
          <p style="margin: 0;">${INSTRUCTION}</p>
        </td>
      </tr>
      <tr><td style="padding: 16px 8px 0; color: #5C6350; font-size: 13px; line-height: 20px;">${NOTICE}</td></tr>
    </table>
  </body>
</html>`;
}

export function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Scute sign-in code`,
    text: `Your Scute sign-in code is ${code}\n\n${INSTRUCTION}\n\n${NOTICE}\n`,
    html: renderHtml(code),
  };
}
