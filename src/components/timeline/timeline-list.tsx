import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CareDisc } from "@/components/care/care-disc";
import { Card, CardSegment } from "@/components/ui/card";
import { ScreenList } from "@/components/ui/screen/screen-list";
import { SectionHeader } from "@/components/ui/section";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useToday } from "@/hooks/database/use-today";
import { useTimeline, type TimelineOwnerType } from "@/hooks/timeline/use-timeline";

import { TimelineRow } from "./timeline-row";

const EXAMPLE_KINDS = {
  animal: ["fed", "weight", "shed", "note"],
  enclosure: ["fed", "water", "misting", "cleaning"],
} as const;

function EmptyTimeline({ ownerType }: { ownerType: TimelineOwnerType }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.emptyCard}>
      <Row>
        {EXAMPLE_KINDS[ownerType].map((kind) => (
          <CareDisc key={kind} kind={kind} size={28} />
        ))}
      </Row>
      <Text color="textSecondary" isCentered>
        {t(`animals.timeline.empty.${ownerType}`)}
      </Text>
    </Card>
  );
}

type TimelineListProps = PropsWithChildren<{
  ownerType: TimelineOwnerType;
  ownerId: string;
  /** A control beside the timeline's heading. */
  headerAction?: ReactNode;
}>;

/** A screen's scroll view: `children`, and below them the virtualized, paged timeline. */
export function TimelineList({
  ownerType,
  ownerId,
  headerAction,
  children,
}: TimelineListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { events, loadNextPage } = useTimeline(ownerType, ownerId);
  return (
    <ScreenList
      data={events}
      keyExtractor={(event) => event.id}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          {children}
          <SectionHeader title={t("animals.timeline.title")} trailing={headerAction} />
        </Column>
      }
      ListEmptyComponent={<EmptyTimeline ownerType={ownerType} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === events.length - 1}>
          <TimelineRow event={item} today={today} showsAnimalName={ownerType === "enclosure"} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  emptyCard: { alignItems: "center", paddingVertical: SPACING.xl },
});
