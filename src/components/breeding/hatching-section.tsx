import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useToday } from "@/hooks/database/use-today";
import { BREEDING_TYPES, listClutchesNearHatch } from "@/state/breeding/clutch-queries";

import { ClutchRow } from "./clutch-row";

/** Keeps the day's first tasks on screen. */
const MAX_ROW_COUNT = 3;

/** The clutches that are near or past their expected hatch date, for Today. */
export function HatchingSection(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const clutches = useCollectionQuery(BREEDING_TYPES, listClutchesNearHatch, today);
  if (clutches.length === 0) return null;

  return (
    <Section title={t("breeding.today.title")}>
      <RowGroup>
        {clutches.slice(0, MAX_ROW_COUNT).map((clutch) => (
          <ClutchRow key={clutch.id} clutch={clutch} today={today} />
        ))}
        {clutches.length > MAX_ROW_COUNT && (
          <ListRow
            title={t("breeding.today.more", { count: clutches.length - MAX_ROW_COUNT })}
            titleColor="primary"
            onPress={() => router.navigate("/breeding", { withAnchor: true })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
