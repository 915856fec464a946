import { z } from "zod";

export const CODE_DIGIT_COUNT = 8;

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: "CodeRequest" });

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z.string().regex(new RegExp(`^\\d{${CODE_DIGIT_COUNT}}$`), `Expected ${CODE_DIGIT_COUNT} digits`),
  })
  .meta({ id: "VerifyRequest" });

export const credentialsSchema = z
  .object({ token: z.string(), accountId: z.uuid() })
  .meta({ id: "Credentials" });

export type Credentials = z.infer<typeof credentialsSchema>;
