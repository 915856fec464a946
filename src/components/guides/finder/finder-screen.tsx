import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "@/components/ui/badge";
import { CardSegment } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenColumns } from "@/components/ui/screen/screen-columns";
import { ScreenList } from "@/components/ui/screen/screen-list";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { SectionHeader } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { getMinimumSize, type SpeciesFit } from "@/domain/guides/enclosure-fit";
import type { LengthUnit } from "@/domain/units";
import { useFinder, type Finder } from "@/hooks/guides/use-finder";
import { useMeasurementFormat } from "@/hooks/settings/use-measurement-format";
import { useLayout } from "@/hooks/ui/use-layout";
import { useServices } from "@/services/services";
import { formatNumber } from "@/utils/format-number";

import { GroupChips } from "../group-chips";
import { SpeciesRow } from "../species-row";
import { UnavailableGuides } from "../unavailable-guides";
import { FinderForm } from "./finder-form";
import { FinderMessage } from "./finder-message";

const LENGTH_UNITS = ["cm", "in"] as const;
const FIT_ORDERS = ["mostRoom", "closestFit"] as const;

type FitItem = SpeciesFit & { isNearMiss: boolean; isFirst: boolean; isLast: boolean };

function createItems(fits: SpeciesFit[], isNearMiss: boolean): FitItem[] {
  return fits.map((fit, index) => ({
    ...fit,
    isNearMiss,
    isFirst: index === 0,
    isLast: index === fits.length - 1,
  }));
}

export function FinderScreen(): ReactElement {
  const { t } = useTranslation();
  const finder = useFinder();
  const { isTablet } = useLayout();
  const { result, unit, setUnit, status, retry } = finder;

  if (status !== "ready" && status !== "loading") {
    return (
      <Screen title={t("guides.finder.title")}>
        <UnavailableGuides subject="catalog" status={status} retry={retry} />
      </Screen>
    );
  }

  const controls = (
    <Column gap="sm">
      <FinderForm finder={finder} />
      <GroupChips value={finder.group} onChange={finder.setGroup} wraps={isTablet} />
    </Column>
  );
  const list = (
    <ScreenList
      data={result ? [...createItems(result.matches, false), ...createItems(result.nearMisses, true)] : []}
      keyExtractor={(item) => item.species.id}
      ListHeaderComponent={
        <Column gap="sm">
          {!isTablet && controls}
          <ResultSummary finder={finder} />
        </Column>
      }
      renderItem={({ item }) => <FitRow item={item} unit={unit} />}
    />
  );

  return (
    <Screen
      title={t("guides.finder.title")}
      actions={
        <SegmentedControl
          accessibilityLabel={t("guides.finder.unit")}
          options={LENGTH_UNITS.map((value) => ({ value, label: t(`common.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      }
    >
      {isTablet ? (
        <ScreenColumns sidebar={<ScreenScrollView>{controls}</ScreenScrollView>}>{list}</ScreenColumns>
      ) : (
        list
      )}
    </Screen>
  );
}

function ResultSummary({ finder: { status, result, order, setOrder } }: { finder: Finder }): ReactElement {
  const { t } = useTranslation();
  const { Menu } = useServices();

  if (status === "loading") {
    return (
      <Skeleton>
        <SkeletonRows rowCount={6} />
      </Skeleton>
    );
  }
  if (!result) return <FinderMessage textKey="prompt" />;
  if (result.matches.length === 0) return <FinderMessage textKey="empty" />;
  return (
    <SectionHeader
      title={t("guides.finder.matchCount", { count: result.matches.length })}
      trailing={
        <Menu
          accessibilityLabel={`${t("guides.finder.sortOrder")}: ${t(`guides.finder.orders.${order}`)}`}
          items={FIT_ORDERS.map((value) => ({
            label: t(`guides.finder.orders.${value}`),
            isSelected: value === order,
            onSelect: () => setOrder(value),
          }))}
        >
          <Row gap="xs" style={styles.sortTrigger}>
            <Text variant="captionStrong" color="primary">
              {t(`guides.finder.orders.${order}`)}
            </Text>
            <Icon name="chevronDown" size={16} color="primary" />
          </Row>
        </Menu>
      }
    />
  );
}

function FitRow({
  item: { species, volumeRatio, isNearMiss, isFirst, isLast },
  unit,
}: {
  item: FitItem;
  unit: LengthUnit;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMinimumSize } = useMeasurementFormat();
  const requirement = t("guides.finder.needs", { size: formatMinimumSize(getMinimumSize(species), unit) });
  const fitText = isNearMiss
    ? t("guides.finder.tooSmall")
    : t("guides.finder.room", { ratio: formatNumber(volumeRatio, 1) });
  return (
    <>
      {isNearMiss && isFirst && (
        <Column style={styles.nearMissHeader}>
          <SectionHeader title={t("guides.finder.nearMisses")} />
        </Column>
      )}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <SpeciesRow
          species={species}
          subtitle={requirement}
          accessibilityLabel={`${species.commonName}, ${requirement}, ${fitText}`}
          value={<Badge label={fitText} tone={isNearMiss ? "warning" : "primary"} />}
        />
      </CardSegment>
    </>
  );
}

const styles = StyleSheet.create({
  sortTrigger: { minHeight: MIN_TOUCH_SIZE },
  nearMissHeader: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
