import { z } from "zod";

export const CODE_DIGIT_COUNT = 8;

const EMAIL_MESSAGE = "account.email.invalid";

export const emailFormRule = z.object({
  email: z.string().trim().toLowerCase().max(254, EMAIL_MESSAGE).check(z.email(EMAIL_MESSAGE)),
});

/** Returns the code in typed or pasted `text`, which can contain spaces or other separators. */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, "").slice(0, CODE_DIGIT_COUNT);
}
