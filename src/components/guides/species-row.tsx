import type { ReactElement } from "react";

import type { SpeciesSummary } from "@/api/generated-types";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { openGuide } from "@/utils/navigation";

import { SpeciesThumbnail } from "./species-image";

type SpeciesRowProps = { species: SpeciesSummary } & Pick<
  ListRowProps,
  "subtitle" | "value" | "accessibilityLabel"
>;

/** A row that opens the species' guide. The subtitle defaults to the scientific name. */
export function SpeciesRow({ species, subtitle, ...row }: SpeciesRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      title={species.commonName}
      subtitle={subtitle ?? species.scientificName}
      isSubtitleItalic={subtitle === undefined}
      leading={<SpeciesThumbnail species={species} />}
      onPress={() => openGuide(species.id)}
    />
  );
}
