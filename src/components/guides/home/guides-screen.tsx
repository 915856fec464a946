import { range } from "es-toolkit/math/range";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen/screen";
import { ScreenList } from "@/components/ui/screen/screen-list";
import { SectionHeader } from "@/components/ui/section";
import { Skeleton, SkeletonText } from "@/components/ui/skeleton";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { useSpeciesBrowser, type SpeciesBrowser } from "@/hooks/guides/use-species-browser";
import { useLayout } from "@/hooks/ui/use-layout";
import { formatNumber } from "@/utils/format-number";

import { GroupChips } from "../group-chips";
import { ImageCard, ImageCardSkeleton } from "../image-card";
import { SpeciesImage } from "../species-image";
import { UnavailableGuides } from "../unavailable-guides";
import { RecentSearches } from "./recent-searches";
import { ToolCards } from "./tool-cards";

const GRID_GAP = SPACING.md;
const TABLET_CARD_WIDTH = 190;
const SKELETON_ROW_COUNT = 4;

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
  const { status, retry } = browser;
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
      {status === "ready" || status === "loading" ? (
        <SpeciesGrid browser={browser} />
      ) : (
        <UnavailableGuides subject="catalog" status={status} retry={retry} />
      )}
    </Screen>
  );
}

function SpeciesGrid({ browser }: { browser: SpeciesBrowser }): ReactElement {
  const columnCount = useColumnCount();
  return (
    <ScreenList
      // Search results start at the top, wherever the full list was scrolled to.
      key={browser.isSearching ? "search" : "browse"}
      data={browser.results}
      numColumns={columnCount}
      keyExtractor={(species) => species.id}
      ListHeaderComponent={<GuidesHeader browser={browser} />}
      ListEmptyComponent={
        browser.status === "loading" ? (
          <GridSkeleton columnCount={columnCount} />
        ) : (
          <NoResults browser={browser} />
        )
      }
      renderItem={({ item: species, index }) => (
        <View style={[styles.cell, getCellPadding(index, columnCount)]}>
          <ImageCard
            title={species.commonName}
            subtitle={species.scientificName}
            isSubtitleItalic
            accessibilityLabel={`${species.commonName}, ${species.scientificName}`}
            onPress={() => browser.openResult(species.id)}
          >
            <SpeciesImage species={species} />
          </ImageCard>
        </View>
      )}
    />
  );
}

function GuidesHeader({ browser }: { browser: SpeciesBrowser }): ReactElement {
  const { t } = useTranslation();
  const { group, setGroup, isSearching, results } = browser;
  return (
    <Column gap="sm" style={styles.header}>
      <GroupChips value={group} onChange={setGroup} />
      {!isSearching && (
        <Column gap="md" style={styles.header}>
          <ToolCards />
          <RecentSearches onSelect={browser.setQuery} />
        </Column>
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

function GridSkeleton({ columnCount }: { columnCount: number }): ReactElement {
  return (
    <Skeleton>
      <View style={styles.skeletonLabel}>
        <SkeletonText widths={[120]} />
      </View>
      {range(SKELETON_ROW_COUNT).map((rowIndex) => (
        <Row key={rowIndex} gap="md">
          {range(columnCount).map((columnIndex) => (
            <Column key={columnIndex} isFlexible>
              <ImageCardSkeleton />
            </Column>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

function NoResults({ browser: { group, setGroup, setQuery } }: { browser: SpeciesBrowser }): ReactElement {
  const { t } = useTranslation();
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
  skeletonLabel: { paddingTop: SPACING.sm },
});
