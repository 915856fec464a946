import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { MenuButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { CardList, Cell, RowCell } from "@/components/ui/screen/card-list";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenColumns } from "@/components/ui/screen/screen-columns";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { SectionHeader } from "@/components/ui/section";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { formatPairing } from "@/domain/breeding/clutch-text";
import { getYoungLimit } from "@/domain/breeding/young";
import { openClutchForm } from "@/hooks/breeding/clutch-navigation";
import { useClutchActions } from "@/hooks/breeding/use-clutch-actions";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useToday } from "@/hooks/database/use-today";
import { useLayout } from "@/hooks/ui/use-layout";
import { BREEDING_TYPES, type ClutchDetail, findClutchDetail } from "@/state/breeding/clutch-queries";

import { ClutchNotFoundScreen } from "../clutch-not-found-screen";
import { RelativeRow } from "../relative-row";
import { ClutchParents } from "./clutch-parents";
import { EggsCard } from "./eggs-card";
import { StageStepper } from "./stage-stepper";
import { TimingCard } from "./timing-card";

function ClutchSummary({ clutch, young }: ClutchDetail): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { isTablet, isWide } = useLayout();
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
      {isTablet && !isWide && <ClutchParents clutch={clutch} />}
      <StageStepper clutch={clutch} today={today} />
      <TimingCard clutch={clutch} today={today} />
      <EggsCard clutch={clutch} />
      {!isTablet && <ClutchParents clutch={clutch} />}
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
  const { isWide } = useLayout();
  const list = (
    <CardList
      data={detail.young}
      keyExtractor={(animal) => animal.id}
      ListHeaderComponent={
        <Cell>
          <ClutchSummary {...detail} />
        </Cell>
      }
      renderItem={({ item, index }) => (
        <RowCell isFirst={index === 0} isLast={index === detail.young.length - 1}>
          <RelativeRow animal={item} />
        </RowCell>
      )}
    />
  );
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
      {isWide ? (
        <ScreenColumns
          sidebar={
            <ScreenScrollView>
              <ClutchParents clutch={detail.clutch} />
            </ScreenScrollView>
          }
        >
          {list}
        </ScreenColumns>
      ) : (
        list
      )}
    </Screen>
  );
}

export function ClutchScreen({ clutchId }: { clutchId: string }): ReactElement {
  const detail = useCollectionQuery(BREEDING_TYPES, findClutchDetail, clutchId);
  return detail ? <ClutchContent detail={detail} /> : <ClutchNotFoundScreen />;
}
