import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { countActiveClutches } from "@/state/breeding/clutch-queries";

export function BreedingChip(): ReactElement {
  const { t } = useTranslation();
  const activeCount = useCollectionQuery(["clutch"], countActiveClutches);
  return (
    <Chip
      label={activeCount > 0 ? t("breeding.chip", { activeCount }) : t("breeding.title")}
      leading={<Icon name="egg" size={18} />}
      onPress={() => router.push("/breeding")}
    />
  );
}
