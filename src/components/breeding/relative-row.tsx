import { router } from "expo-router";
import type { ReactElement } from "react";

import { AnimalAvatar } from "@/components/animals/animal-avatar";
import { AnimalImage } from "@/components/animals/animal-image";
import { CardSegment } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import type { Animal, Sex } from "@/domain/records";
import { i18n } from "@/i18n";
import { joinLabelParts, joinTextParts } from "@/utils/join-text";

/** A parent or one of the young. `sex` is a parent's role in the pairing. A deleted animal has no link. */
export type Relative = { animal: Animal; sex?: Sex };

function formatDetails({ animal, sex = animal.sex }: Relative): string {
  const details = animal.deleted
    ? [i18n.t("breeding.removedParent")]
    : [
        animal.morph ?? animal.speciesName,
        animal.status !== "active" && i18n.t(`animals.statuses.${animal.status}`),
      ];
  return joinTextParts([i18n.t(`animals.sexes.${sex}`), ...details]);
}

function openAnimal(animal: Animal): void {
  router.push(`/animals/${animal.id}`);
}

export function RelativeRow({ animal, sex }: Relative): ReactElement {
  return (
    <ListRow
      title={animal.name}
      subtitle={formatDetails({ animal, sex })}
      leading={<AnimalAvatar animal={animal} />}
      onPress={animal.deleted ? undefined : () => openAnimal(animal)}
    />
  );
}

export function RelativeCard({ animal, sex, imageHeight }: Relative & { imageHeight: number }): ReactElement {
  const details = formatDetails({ animal, sex });
  const card = (
    <CardSegment isFirst isLast>
      <AnimalImage animal={animal} style={{ height: imageHeight }} />
      <ListRow
        title={animal.name}
        subtitle={details}
        trailing={!animal.deleted && <Icon name="chevronRight" size={18} color="textSecondary" />}
      />
    </CardSegment>
  );
  if (animal.deleted) return card;
  return (
    <Touchable accessibilityLabel={joinLabelParts([animal.name, details])} onPress={() => openAnimal(animal)}>
      {card}
    </Touchable>
  );
}
