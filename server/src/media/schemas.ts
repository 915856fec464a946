import { z } from "zod";

export const speciesPhotoParametersSchema = z.object({
  id: z.string().regex(/^[0-9a-f]{16}$/, "Expected 16 hexadecimal digits"),
  size: z.enum(["full", "thumbnail"]),
});

export type PhotoSize = z.infer<typeof speciesPhotoParametersSchema>["size"];
