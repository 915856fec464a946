import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BreedingChip } from "@/components/breeding/breeding-chip";
import { Chip, ChipScroller } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import type { Layout } from "@/domain/collection/layout";

type CollectionChipsProps = { layout: Layout; archivedAnimalCount: number };

export function CollectionChips({ layout, archivedAnimalCount }: CollectionChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipScroller>
      <Chip
        label={t("collection.animalCount", { count: layout.activeAnimalCount })}
        leading={<Icon name="search" size={18} />}
        onPress={() => router.push("/animal-search")}
      />
      <BreedingChip />
      <Chip
        label={t("labels.title")}
        leading={<Icon name="label" size={18} />}
        onPress={() => router.push("/labels")}
      />
      {layout.rooms.length > 1 && (
        <Chip
          label={t("collection.list.reorderRooms")}
          leading={<Icon name="reorder" size={18} />}
          onPress={() => router.push("/reorder")}
        />
      )}
      {archivedAnimalCount > 0 && (
        <Chip
          label={t("collection.list.archive", { count: archivedAnimalCount })}
          leading={<Icon name="archive" size={18} />}
          onPress={() => router.push("/archive")}
        />
      )}
    </ChipScroller>
  );
}
