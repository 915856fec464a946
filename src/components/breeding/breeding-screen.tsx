import { partition } from "es-toolkit/array/partition";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { CardList, Cell } from "@/components/ui/screen/card-list";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenScrollView } from "@/components/ui/screen/screen-scroll-view";
import { SectionHeader } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { isActiveClutch } from "@/domain/breeding/clutch-state";
import { getIncubationProgress } from "@/domain/breeding/incubation";
import type { CalendarDate } from "@/domain/records";
import { openPairingForm } from "@/hooks/breeding/clutch-navigation";
import { useCollectionQuery } from "@/hooks/database/use-collection-query";
import { useToday } from "@/hooks/database/use-today";
import { BREEDING_TYPES, type ClutchWithParents, listClutches } from "@/state/breeding/clutch-queries";
import { formatNumber } from "@/utils/format-number";

import { ClutchRow } from "./clutch-row";
import { IncubationBar } from "./incubation-bar";

type SectionId = "active" | "finished";
type ListItem =
  | { type: "header"; id: SectionId; clutchCount: number }
  | { type: "clutch"; id: string; clutch: ClutchWithParents };

function buildSection(id: SectionId, clutches: ClutchWithParents[]): ListItem[] {
  if (clutches.length === 0) return [];
  return [
    { type: "header", id, clutchCount: clutches.length },
    ...clutches.map((clutch): ListItem => ({ type: "clutch", id: clutch.id, clutch })),
  ];
}

function ClutchCard({ clutch, today }: { clutch: ClutchWithParents; today: CalendarDate }): ReactElement {
  const progress = getIncubationProgress(clutch, today);
  return (
    <Card style={styles.card}>
      <ClutchRow clutch={clutch} today={today} showsSpecies />
      {progress && (
        <View style={styles.progress}>
          <IncubationBar progress={progress} />
        </View>
      )}
    </Card>
  );
}

function ClutchList({ clutches }: { clutches: ClutchWithParents[] }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [active, finished] = partition(clutches, isActiveClutch);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === "header") {
      return (
        <Cell>
          <View style={styles.header}>
            <SectionHeader
              title={t(`breeding.list.${item.id}`)}
              trailing={
                <Text variant="figureSmall" color="textSecondary">
                  {formatNumber(item.clutchCount)}
                </Text>
              }
            />
          </View>
        </Cell>
      );
    }
    return (
      <Cell endsCard>
        <ClutchCard clutch={item.clutch} today={today} />
      </Cell>
    );
  }

  return (
    <CardList
      data={[...buildSection("active", active), ...buildSection("finished", finished)]}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      isFullWidth={(item) => item.type === "header"}
      renderItem={renderItem}
    />
  );
}

export function BreedingScreen(): ReactElement {
  const { t } = useTranslation();
  const clutches = useCollectionQuery(BREEDING_TYPES, listClutches);
  const label = t("breeding.newPairing");
  const onPress = (): void => openPairingForm();

  if (clutches.length === 0) {
    return (
      <Screen title={t("breeding.title")}>
        <ScreenScrollView>
          <EmptyState
            scene={{ habitat: "savanna", silhouette: "hatchling", activityPeriod: "crepuscular" }}
            title={t("breeding.list.emptyTitle")}
            message={t("breeding.list.emptyMessage")}
            action={{ label, icon: "add", onPress }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("breeding.title")}
      actions={<IconButton variant="header" icon="add" accessibilityLabel={label} onPress={onPress} />}
    >
      <ClutchList clutches={clutches} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
  card: { padding: 0, gap: 0 },
  progress: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
