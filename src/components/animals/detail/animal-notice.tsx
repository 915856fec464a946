import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import type { AnimalDetail } from "@/state/animals/animal-queries";
import { hasEnclosures } from "@/state/collection/layout-queries";
import { formatDate } from "@/utils/format-date";

type AnimalNoticeProps = Pick<AnimalDetail, "animal" | "location"> & {
  onMove: () => void;
  onRestore: () => void;
};

/** Says that the animal is archived or unplaced, and offers the next step. */
export function AnimalNotice({
  animal,
  location,
  onMove,
  onRestore,
}: AnimalNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const canSelectEnclosure = useCollectionQuery(["enclosure"], hasEnclosures);
  const { id, name, status, statusChangedOn } = animal;

  if (status !== "active") {
    return (
      <Notice
        icon="archive"
        message={
          statusChangedOn
            ? t(`animals.detail.archived.${status}`, { date: formatDate(statusChangedOn) })
            : t(`animals.statuses.${status}`)
        }
        action={{ label: t("animals.actions.active"), onPress: onRestore }}
      />
    );
  }
  if (location) return null;

  const openEnclosureForm = (): void =>
    router.push({ pathname: "/forms/enclosure", params: { animalId: id } });
  return (
    <Notice
      tone="info"
      icon="enclosure"
      message={t("animals.detail.unplaced", { name })}
      action={
        canSelectEnclosure
          ? { label: t("animals.detail.chooseEnclosure"), onPress: onMove }
          : { label: t("animals.detail.createEnclosure"), onPress: openEnclosureForm }
      }
    />
  );
}
