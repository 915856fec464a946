import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DEFAULT_AVATAR_SIZE } from "@/components/animals/animal-avatar";
import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import type { Animal } from "@/domain/records";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useToday } from "@/hooks/database/use-today";
import { BREEDING_TYPES, findClutch, listParentClutches } from "@/state/breeding/clutch-queries";

import { ClutchRow } from "./clutch-row";
import { RelativeRow } from "./relative-row";

const COLLAPSED_ROW_COUNT = 3;

/** The clutch and parents that an animal came from, and the clutches that it is a parent of. */
export function AnimalBreeding({ animal }: { animal: Animal }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const origin = useCollectionQuery(BREEDING_TYPES, findClutch, animal.clutchId);
  const clutches = useCollectionQuery(BREEDING_TYPES, listParentClutches, animal.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleClutches = isExpanded ? clutches : clutches.slice(0, COLLAPSED_ROW_COUNT);
  if (!origin && clutches.length === 0) return null;

  return (
    <Column gap="lg">
      {origin && (
        <Section title={t("breeding.animal.origin")}>
          <RowGroup>
            {origin.female && <RelativeRow animal={origin.female} sex="female" />}
            {origin.male && <RelativeRow animal={origin.male} sex="male" />}
            <ClutchRow clutch={origin} today={today} discSize={DEFAULT_AVATAR_SIZE} />
          </RowGroup>
        </Section>
      )}
      {clutches.length > 0 && (
        <Section title={t("breeding.animal.clutches")}>
          <RowGroup>
            {visibleClutches.map((clutch) => (
              <ClutchRow key={clutch.id} clutch={clutch} today={today} />
            ))}
            {visibleClutches.length < clutches.length && (
              <ListRow
                title={t("breeding.animal.showAll", { count: clutches.length })}
                titleColor="primary"
                trailing={null}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </RowGroup>
        </Section>
      )}
    </Column>
  );
}
