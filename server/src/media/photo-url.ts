import type { PhotoSize } from "./schemas.ts";

export function formatPhotoUrl(publicUrl: string, photoId: string | null, size: PhotoSize): string | null {
  return photoId && `${publicUrl}/media/species/${photoId}/${size}.webp`;
}
