import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { CardSegment, RowGroup } from "@/components/ui/card";
import { MenuButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenList } from "@/components/ui/screen/screen-list";
import { SectionHeader } from "@/components/ui/section";
import { Column, TabletColumns } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { formatPairing } from "@/domain/breeding/clutch-text";
import { getYoungLimit } from "@/domain/breeding/young";
import { openClutchForm } from "@/hooks/breeding/clutch-navigation";
import { useClutchActions } from "@/hooks/breeding/use-clutch-actions";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useToday } from "@/hooks/database/use-today";
import { BREEDING_TYPES, type ClutchDetail, findClutchDetail } from "@/state/breeding/clutch-queries";

import { ClutchNotFoundScreen } from "../clutch-not-found-screen";
import { RelativeRow } from "../relative-row";
import { EggsCard } from "./eggs-card";
import { StageStepper } from "./stage-stepper";
import { TimingCard } from "./timing-card";

function ClutchSummary({ clutch, young }: ClutchDetail): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const counts = { youngCount: young.length, limit: getYoungLimit(clutch) };

  return (
    <Column gap="md" style={{ paddingBottom: SPACING.sm }}>
      {clutch.state === "failed" && <Notice tone="danger" message={t("breeding.detail.failed")} />}
      {counts.youngCount > counts.limit && (
        <Notice
          tone="warning"
          message={t("breeding.detail.excessYoung", counts)}
          action={{
            label: t("breeding.actions.correctCount"),
            onPress: () => openClutchForm(clutch.id, "hatched"),
          }}
        />
      )}
      <TabletColumns>
        <Column gap="lg">
          <StageStepper clutch={clutch} today={today} />
          <TimingCard clutch={clutch} today={today} />
        </Column>
        <Column gap="lg">
          <EggsCard clutch={clutch} />
          {(clutch.female ?? clutch.male) && (
            <RowGroup>
              {clutch.female && <RelativeRow animal={clutch.female} sex="female" />}
              {clutch.male && <RelativeRow animal={clutch.male} sex="male" />}
            </RowGroup>
          )}
        </Column>
      </TabletColumns>
      {young.length > 0 && (
        <SectionHeader
          title={t("breeding.detail.young")}
          trailing={
            clutch.hatchlingCount !== null &&
            counts.youngCount <= counts.limit && (
              <Text variant="caption">{t("breeding.detail.youngAdded", counts)}</Text>
            )
          }
        />
      )}
    </Column>
  );
}

function ClutchContent({ detail }: { detail: ClutchDetail }): ReactElement {
  const { t } = useTranslation();
  const { primaryAction, menuItems } = useClutchActions(detail);
  return (
    <Screen
      title={formatPairing(detail.clutch)}
      actions={<MenuButton variant="header" accessibilityLabel={t("common.moreActions")} items={menuItems} />}
      footer={
        primaryAction && (
          <Button label={primaryAction.label} icon={primaryAction.icon} onPress={primaryAction.onSelect} />
        )
      }
    >
      <ScreenList
        data={detail.young}
        keyExtractor={(animal) => animal.id}
        ListHeaderComponent={<ClutchSummary {...detail} />}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === detail.young.length - 1}>
            <RelativeRow animal={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

export function ClutchScreen({ clutchId }: { clutchId: string }): ReactElement {
  const detail = useCollectionQuery(BREEDING_TYPES, findClutchDetail, clutchId);
  return detail ? <ClutchContent detail={detail} /> : <ClutchNotFoundScreen />;
}
