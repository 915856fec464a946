import { router } from "expo-router";
import type { ReactElement } from "react";

import { AnimalAvatar } from "@/components/animals/animal-avatar";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import type { Animal } from "@/domain/records";
import { joinLabelParts, joinTextParts } from "@/utils/join-text";

export const ANIMAL_ROW_AVATAR_SIZE = 48;

type AnimalRowProps = Pick<ListRowProps, "control"> & {
  animal: Animal;
  /** A further line, such as the animal's location. */
  detail?: string;
};

export function AnimalRow({ animal, detail, control }: AnimalRowProps): ReactElement {
  const lines = [joinTextParts([animal.speciesName, animal.morph]), detail].filter(Boolean);
  return (
    <ListRow
      title={animal.name}
      subtitle={lines.join("\n")}
      accessibilityLabel={joinLabelParts([animal.name, ...lines])}
      leading={<AnimalAvatar animal={animal} size={ANIMAL_ROW_AVATAR_SIZE} />}
      control={control}
      onPress={() => router.push(`/animals/${animal.id}`)}
    />
  );
}
