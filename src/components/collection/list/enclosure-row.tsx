import { router } from "expo-router";
import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Row } from "@/components/ui/stack";
import type { CareStatus } from "@/domain/collection/care-status";
import { getKnownSize } from "@/domain/collection/enclosure-size";
import type { EnclosureNode } from "@/domain/collection/layout";
import { formatOccupants } from "@/domain/collection/occupant-text";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useLayout } from "@/hooks/ui/use-layout";
import { joinLabelParts, joinTextParts } from "@/utils/join-text";

import { EnclosureThumbnail } from "../enclosure-thumbnail";
import { CareMarkers, formatCareStatus } from "./care-markers";

const TABLET_THUMBNAIL_SIZE = 112;

type EnclosureRowProps = { enclosure: EnclosureNode; careStatus: CareStatus | undefined };

export function EnclosureRow({ enclosure, careStatus }: EnclosureRowProps): ReactElement {
  const { formatSize } = useMeasurementFormat();
  const { isTablet, hasLargeText } = useLayout();
  const size = getKnownSize(enclosure);
  const details = [formatOccupants(enclosure.animals), ...(size ? [formatSize(size)] : [])];
  return (
    <ListRow
      title={enclosure.name}
      subtitle={isTablet || hasLargeText ? details.join("\n") : joinTextParts(details)}
      accessibilityLabel={joinLabelParts([
        enclosure.name,
        joinTextParts(details),
        ...formatCareStatus(careStatus),
      ])}
      leading={
        <EnclosureThumbnail
          enclosure={enclosure}
          size={isTablet && !hasLargeText ? TABLET_THUMBNAIL_SIZE : undefined}
        />
      }
      trailing={
        <Row gap="xs">
          <CareMarkers status={careStatus} size={16} maxCount={3} />
          <Icon name="chevronRight" size={18} color="textSecondary" />
        </Row>
      }
      onPress={() => router.push(`/enclosures/${enclosure.id}`)}
    />
  );
}
