import { useQuery } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";

import { SpeciesImage } from "@/components/guides/species-image";
import { Hero } from "@/components/ui/screen/hero";
import type { Animal } from "@/domain/records";
import { useSpeciesSummary } from "@/hooks/guides/use-catalog";
import { usePhotoUri } from "@/hooks/photos/use-photo-uri";
import { useServices } from "@/services/services";
import { createGuideQuery } from "@/state/guides/guide-queries";

/** The animal's own photo, or else its species' photo or illustration. */
export function AnimalHero({ animal, heading }: { animal: Animal; heading?: ReactNode }): ReactElement {
  const { apiClient } = useServices();
  const species = useSpeciesSummary(animal.speciesId);
  const photoUri = usePhotoUri(animal.photoId);
  // Only the guide names the full-size photo. It is read from the cache, since a request counts as a view.
  const { data: guide } = useQuery({
    ...createGuideQuery(apiClient, animal.speciesId ?? ""),
    enabled: false,
  });
  return (
    <Hero isCompact heading={heading}>
      <SpeciesImage species={species} photoUrl={photoUri ?? guide?.photoUrl ?? undefined} />
    </Hero>
  );
}
