import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenList } from "@/components/ui/screen/screen-list";
import { SectionHeader } from "@/components/ui/section";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useSpeciesBrowser, type SpeciesBrowser } from "@/hooks/guides/use-species-browser";
import { useLayout } from "@/hooks/ui/use-layout";
import { formatNumber } from "@/utils/format-number";

import { GroupChips } from "../group-chips";
import { UnavailableGuides } from "../unavailable-guides";
import { RecentSearches } from "./recent-searches";
import { SpeciesCard } from "./species-card";
import { ToolCards } from "./tool-cards";

const GRID_GAP = SPACING.md;
const TABLET_CARD_WIDTH = 190;

function useColumnCount(): number {
  const { isTablet, hasLargeText, contentWidth } = useLayout();
  const columnCount = isTablet ? Math.floor(contentWidth / TABLET_CARD_WIDTH) : 2;
  return hasLargeText ? Math.ceil(columnCount / 2) : columnCount;
}

/** Splits the gaps between the columns so that every card has the same width. */
function getCellPadding(index: number, columnCount: number): { paddingLeft: number; paddingRight: number } {
  const columnIndex = index % columnCount;
  return {
    paddingLeft: (GRID_GAP * columnIndex) / columnCount,
    paddingRight: (GRID_GAP * (columnCount - 1 - columnIndex)) / columnCount,
  };
}

export function GuidesScreen(): ReactElement {
  const { t } = useTranslation();
  const browser = useSpeciesBrowser();
  const columnCount = useColumnCount();
  return (
    <Screen
      variant="large"
      title={t("common.tabs.guides")}
      search={{
        placeholder: t("guides.searchPlaceholder"),
        value: browser.query,
        onChangeText: browser.setQuery,
      }}
    >
      <ScreenList
        // Search results start at the top, wherever the full list was scrolled to.
        key={browser.isSearching ? "search" : "browse"}
        data={browser.results}
        numColumns={columnCount}
        keyExtractor={(species) => species.id}
        ListHeaderComponent={<GuidesHeader browser={browser} />}
        ListEmptyComponent={<NoResults browser={browser} columnCount={columnCount} />}
        renderItem={({ item, index }) => (
          <View style={[styles.cell, getCellPadding(index, columnCount)]}>
            <SpeciesCard species={item} onOpen={browser.openResult} />
          </View>
        )}
      />
    </Screen>
  );
}

function GuidesHeader({ browser }: { browser: SpeciesBrowser }): ReactElement {
  const { t } = useTranslation();
  const { group, setGroup, isSearching, results, status } = browser;
  return (
    <Column gap="sm" style={styles.header}>
      <GroupChips value={group} onChange={setGroup} />
      {!isSearching && (status === "ready" || status === "loading") && (
        <View style={styles.header}>
          <ToolCards />
          <RecentSearches onSelect={browser.setQuery} />
        </View>
      )}
      {results.length > 0 && (
        <SectionHeader
          title={t(isSearching ? "guides.bestMatchFirst" : "guides.mostKeptFirst")}
          trailing={
            <Text variant="figureSmall" color="textSecondary">
              {formatNumber(results.length)}
            </Text>
          }
        />
      )}
    </Column>
  );
}

function NoResults({ browser, columnCount }: { browser: SpeciesBrowser; columnCount: number }): ReactElement {
  const { t } = useTranslation();
  const { status, retry, group, setGroup, setQuery } = browser;

  if (status === "loading") {
    const cards = Array.from({ length: columnCount }, (_, index) => (
      <SkeletonBlock key={index} height={190} style={styles.skeletonCard} />
    ));
    return (
      <Skeleton>
        <Row gap="md">{cards}</Row>
        <Row gap="md">{cards}</Row>
      </Skeleton>
    );
  }
  if (status !== "ready") return <UnavailableGuides subject="catalog" status={status} retry={retry} />;
  return (
    <EmptyState
      scene={{ habitat: "rainforest", silhouette: "chameleon" }}
      title={t("guides.noResults.title")}
      message={t("guides.noResults.message")}
      action={
        group
          ? { label: t("guides.noResults.allGroups"), onPress: () => setGroup(null) }
          : { label: t("guides.noResults.showAll"), onPress: () => setQuery("") }
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  cell: { flexGrow: 1, paddingBottom: GRID_GAP },
  skeletonCard: { flex: 1 },
});
