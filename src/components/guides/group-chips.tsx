import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SpeciesGroup } from "@/api/generated-types";
import { Silhouette } from "@/components/illustrations/silhouette";
import { GROUP_SILHOUETTES } from "@/components/illustrations/species-scene";
import { Chip, ChipScroller } from "@/components/ui/chip";

const GROUPS = Object.keys(GROUP_SILHOUETTES) as SpeciesGroup[];

type GroupChipsProps = {
  value: SpeciesGroup | null;
  onChange: (group: SpeciesGroup | null) => void;
  wraps?: boolean;
};

export function GroupChips({ value, onChange, wraps }: GroupChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipScroller wraps={wraps}>
      <Chip label={t("guides.allGroups")} isSelected={value === null} onPress={() => onChange(null)} />
      {GROUPS.map((group) => (
        <Chip
          key={group}
          label={t(`guides.groups.${group}`)}
          isSelected={group === value}
          leading={
            <Silhouette
              name={GROUP_SILHOUETTES[group]}
              size={20}
              color={group === value ? "onPrimary" : "text"}
            />
          }
          onPress={() => onChange(group === value ? null : group)}
        />
      ))}
    </ChipScroller>
  );
}
