import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Chip } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { getKnownSize } from "@/domain/collection/enclosure-size";
import type { RouteStop } from "@/domain/collection/layout";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useLayout } from "@/hooks/ui/use-layout";
import { joinTextParts } from "@/utils/join-text";

import { EnclosureThumbnail } from "../enclosure-thumbnail";

/** The header truncates a name that is longer than this, so the summary repeats it in full. */
const MAX_HEADER_NAME_LENGTH = 18;

export function EnclosureSummary({ stop: { room, rack, enclosure } }: { stop: RouteStop }): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useMeasurementFormat();
  const { hasLargeText } = useLayout();
  const size = getKnownSize(enclosure);
  return (
    <Card>
      {enclosure.name.length > MAX_HEADER_NAME_LENGTH && <Text variant="title">{enclosure.name}</Text>}
      <Row gap="lg">
        {!hasLargeText && <EnclosureThumbnail enclosure={enclosure} size={76} />}
        <Column isFlexible gap="xs">
          <Text variant="label">
            {enclosure.type
              ? t(`guides.enclosureTypes.${enclosure.type}`)
              : t("collection.enclosure.untyped")}
          </Text>
          {size ? (
            <Text variant="figure">{formatSize(size)}</Text>
          ) : (
            <Text variant="strong">{t("collection.enclosure.noSize")}</Text>
          )}
          <Text variant="caption">
            {joinTextParts([room?.name ?? t("collection.list.unplaced"), rack?.name])}
          </Text>
        </Column>
      </Row>
      <Row wraps style={{ rowGap: 0, marginBottom: -4 }}>
        <Chip
          label={t("collection.enclosure.printLabel")}
          leading={<Icon name="print" size={18} />}
          onPress={() => router.push({ pathname: "/labels", params: { enclosureId: enclosure.id } })}
        />
        <Chip
          label={t("common.edit")}
          leading={<Icon name="edit" size={18} />}
          onPress={() => router.push({ pathname: "/forms/enclosure", params: { id: enclosure.id } })}
        />
      </Row>
    </Card>
  );
}
