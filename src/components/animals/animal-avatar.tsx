import type { ReactElement } from "react";

import { SpeciesThumbnail } from "@/components/guides/species-image";
import type { Animal } from "@/domain/records";
import { useSpeciesSummary } from "@/hooks/guides/use-catalog";
import { usePhotoUri } from "@/hooks/photos/use-photo-uri";

export const DEFAULT_AVATAR_SIZE = 44;

type AnimalAvatarProps = { animal: Pick<Animal, "speciesId" | "photoId">; size?: number; isRound?: boolean };

/** The animal's own photo, or else its species' photo or illustration. */
export function AnimalAvatar({
  animal,
  size = DEFAULT_AVATAR_SIZE,
  isRound = true,
}: AnimalAvatarProps): ReactElement {
  const species = useSpeciesSummary(animal.speciesId);
  const photoUri = usePhotoUri(animal.photoId);
  return <SpeciesThumbnail species={species} ownPhotoUri={photoUri} size={size} isRound={isRound} />;
}
