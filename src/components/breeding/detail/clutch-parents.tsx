import type { ReactElement } from "react";

import { RowGroup } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { useLayout } from "@/hooks/ui/use-layout";
import type { ClutchWithParents } from "@/state/breeding/clutch-queries";

import { type Relative, RelativeCard, RelativeRow } from "../relative-row";

const LANDSCAPE_IMAGE_HEIGHT = 200;
const PORTRAIT_IMAGE_HEIGHT = 280;

/** Rows on a phone. On a tablet, picture cards: side by side in portrait, and stacked in landscape. */
export function ClutchParents({ clutch }: { clutch: ClutchWithParents }): ReactElement | null {
  const { isTablet, isWide } = useLayout();
  const parents = (["female", "male"] as const).flatMap((sex): Relative[] =>
    clutch[sex] ? [{ animal: clutch[sex], sex }] : [],
  );
  if (parents.length === 0) return null;

  if (!isTablet) {
    return (
      <RowGroup>
        {parents.map((parent) => (
          <RelativeRow key={parent.sex} {...parent} />
        ))}
      </RowGroup>
    );
  }
  const Stack = isWide ? Column : Row;
  return (
    <Stack gap="md" style={!isWide && { alignItems: "flex-start" }}>
      {parents.map((parent) => (
        <Column key={parent.sex} isFlexible={!isWide}>
          <RelativeCard {...parent} imageHeight={isWide ? LANDSCAPE_IMAGE_HEIGHT : PORTRAIT_IMAGE_HEIGHT} />
        </Column>
      ))}
    </Stack>
  );
}
