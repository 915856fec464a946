import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AnimalAvatar } from "@/components/animals/animal-avatar";
import { ListRow } from "@/components/ui/list-row";
import type { Animal, Sex } from "@/domain/records";
import { joinTextParts } from "@/utils/join-text";

/** A parent or one of the young. `sex` is a parent's role in the pairing. A deleted animal has no link. */
export function RelativeRow({ animal, sex = animal.sex }: { animal: Animal; sex?: Sex }): ReactElement {
  const { t } = useTranslation();
  const details = animal.deleted
    ? [t("breeding.removedParent")]
    : [
        animal.morph ?? animal.speciesName,
        animal.status !== "active" && t(`animals.statuses.${animal.status}`),
      ];
  return (
    <ListRow
      title={animal.name}
      subtitle={joinTextParts([t(`animals.sexes.${sex}`), ...details])}
      leading={<AnimalAvatar animal={animal} />}
      onPress={animal.deleted ? undefined : () => router.push(`/animals/${animal.id}`)}
    />
  );
}
