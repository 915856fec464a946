import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { formatAge, formatPartialDate } from "@/domain/animals/animal-text";
import { formatStopName } from "@/domain/collection/route-stop-text";
import { useToday } from "@/hooks/database/use-today";
import { useSpeciesSummary } from "@/hooks/guides/use-catalog";
import type { AnimalDetail } from "@/state/animals/animal-queries";
import { formatDate } from "@/utils/format-date";
import { joinTextParts } from "@/utils/join-text";
import { openGuide } from "@/utils/navigation";

/** A longer name would fill the first screen in the display style. */
const MAX_DISPLAY_NAME_LENGTH = 32;

/** The name and facts of an animal, with links to its guide and its enclosure. */
export function AnimalIdentity({
  animal,
  location,
}: Pick<AnimalDetail, "animal" | "location">): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { speciesId, hatchDate, hatchDatePrecision, acquiredOn } = animal;
  const speciesName = useSpeciesSummary(speciesId)?.commonName ?? animal.speciesName;
  const dates = joinTextParts([
    hatchDate && t("animals.detail.hatched", { date: formatPartialDate(hatchDate, hatchDatePrecision) }),
    acquiredOn && t("animals.detail.acquired", { date: formatDate(acquiredOn) }),
  ]);

  return (
    <Column gap="xs">
      <Column>
        <Text role="heading" variant={animal.name.length > MAX_DISPLAY_NAME_LENGTH ? "title" : "display"}>
          {animal.name}
        </Text>
        <Text color="textSecondary">
          {joinTextParts([
            t(`animals.sexes.${animal.sex}`),
            !speciesId && speciesName,
            animal.morph,
            formatAge(animal, today),
          ])}
        </Text>
        {dates ? <Text variant="caption">{dates}</Text> : null}
      </Column>
      {(speciesId || location) && (
        <Row wraps style={{ rowGap: 0 }}>
          {speciesId && (
            <Chip
              role="link"
              label={speciesName ?? t("animals.detail.guide")}
              leading={<Icon name="guides" size={16} color="primary" />}
              onPress={() => openGuide(speciesId)}
            />
          )}
          {location && (
            <Chip
              role="link"
              label={formatStopName(location)}
              leading={<Icon name="enclosure" size={16} color="primary" />}
              onPress={() => router.push(`/enclosures/${location.enclosure.id}`)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
