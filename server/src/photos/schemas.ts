import { z } from "zod";

export const PHOTO_MEDIA_TYPE = "image/jpeg";

export const photoParametersSchema = z.object({ id: z.guid() });

export const missingPhotosSchema = z.object({ photoIds: z.array(z.guid()) }).meta({ id: "MissingPhotos" });
