import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { SpeciesImage } from "@/components/guides/species-image";
import type { Animal } from "@/domain/records";
import { useSpeciesSummary } from "@/hooks/guides/use-catalog";
import { usePhotoUri } from "@/hooks/photos/use-photo-uri";
import { useServices } from "@/services/services";
import { createGuideQuery } from "@/state/guides/guide-queries";

type AnimalImageProps = { animal: Animal; style?: StyleProp<ViewStyle> };

/** The animal's own photo at full size, or else its species' photo or illustration. Fills its parent by default. */
export function AnimalImage({ animal, style }: AnimalImageProps): ReactElement {
  const { apiClient } = useServices();
  const species = useSpeciesSummary(animal.speciesId);
  const photoUri = usePhotoUri(animal.photoId);
  // Only the guide names the full-size photo. It is read from the cache, since a request counts as a view.
  const { data: guide } = useQuery({
    ...createGuideQuery(apiClient, animal.speciesId ?? ""),
    enabled: false,
  });
  return (
    <SpeciesImage
      species={species}
      ownPhotoUri={photoUri}
      photoUrl={guide?.photoUrl ?? undefined}
      style={style}
    />
  );
}
