import { router } from "expo-router";
import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { SpeciesSummary, Taxon } from "@/api/generated-types";
import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { CardList, Cell, RowCell } from "@/components/ui/screen/card-list";
import { Screen } from "@/components/ui/screen/screen";
import { SectionHeader } from "@/components/ui/section";
import { Skeleton, SkeletonText } from "@/components/ui/skeleton";
import { Column, Row, TabletColumns } from "@/components/ui/stack";
import { SPACING } from "@/constants/theme";
import type { TaxonEntry } from "@/domain/guides/taxonomy";
import { useTaxonomy } from "@/hooks/guides/use-taxonomy";
import { useLayout } from "@/hooks/ui/use-layout";
import { joinLabelParts, joinTextParts } from "@/utils/join-text";

import { ImageCard, ImageCardSkeleton } from "../image-card";
import { SpeciesImage, SpeciesThumbnail } from "../species-image";
import { SpeciesRow } from "../species-row";
import { UnavailableGuides } from "../unavailable-guides";

const CARD_ASPECT_RATIO = 16 / 9;

type TaxonomyScreenProps = {
  taxonId: string | null;
  /** How many of the taxon's ancestors are screens below this one. A link from a guide has none. */
  depth: number;
};

export function TaxonomyScreen({ taxonId, depth }: TaxonomyScreenProps): ReactElement {
  const { t } = useTranslation();
  const { path, children, species, status, retry } = useTaxonomy(taxonId);
  const { isWide } = useLayout();
  const rows: (TaxonEntry | SpeciesSummary)[] = [...children, ...species];
  const rank = children[0]?.taxon.rank ?? "species";
  const taxon = path.at(-1);
  const title = taxon?.commonName ?? t("guides.taxonomy.title");

  if (status !== "ready" && status !== "loading") {
    return (
      <Screen title={title}>
        <UnavailableGuides subject="catalog" status={status} retry={retry} />
      </Screen>
    );
  }
  return (
    <Screen title={title}>
      <CardList
        data={rows}
        isFullWidth={() => !isWide && (rank === "class" || rank === "order")}
        keyExtractor={(row) => ("taxon" in row ? row.taxon.id : row.id)}
        ListHeaderComponent={
          status === "ready" ? (
            <Cell>
              <Column style={styles.header}>
                {taxon && <Breadcrumbs path={path} depth={depth} />}
                <SectionHeader
                  title={joinTextParts([
                    taxon?.name,
                    t(`guides.taxonomy.levels.${rank}`, { count: rows.length }),
                  ])}
                />
              </Column>
            </Cell>
          ) : null
        }
        ListEmptyComponent={
          status === "loading" ? (
            <Cell>
              <Skeleton>
                <SkeletonText widths={[80]} />
                <TabletColumns isLandscapeOnly>
                  <ImageCardSkeleton aspectRatio={CARD_ASPECT_RATIO} />
                  <ImageCardSkeleton aspectRatio={CARD_ASPECT_RATIO} />
                </TabletColumns>
              </Skeleton>
            </Cell>
          ) : null
        }
        renderItem={({ item, index }) => {
          const position = { isFirst: index === 0, isLast: index === rows.length - 1 };
          return "taxon" in item ? (
            <TaxonCell entry={item} depth={depth} {...position} />
          ) : (
            <RowCell {...position}>
              <SpeciesRow species={item} />
            </RowCell>
          );
        }}
      />
    </Screen>
  );
}

type TaxonCellProps = { entry: TaxonEntry; depth: number; isFirst: boolean; isLast: boolean };

/** A row for a family. Classes and orders are few, so each is an illustrated card. */
function TaxonCell({
  entry: { taxon, speciesCount, mostKeptSpecies },
  depth,
  ...position
}: TaxonCellProps): ReactElement {
  const { t } = useTranslation();
  const countText = t("guides.taxonomy.levels.species", { count: speciesCount });
  const link = {
    title: taxon.commonName,
    subtitle: joinTextParts([taxon.name, countText]),
    accessibilityLabel: joinLabelParts([taxon.commonName, taxon.name, countText]),
    onPress: () => router.push({ pathname: "/taxonomy", params: { taxonId: taxon.id, depth: depth + 1 } }),
  };
  if (taxon.rank === "family") {
    return (
      <RowCell {...position}>
        <ListRow {...link} leading={<SpeciesThumbnail species={mostKeptSpecies} />} />
      </RowCell>
    );
  }
  return (
    <Cell endsCard>
      <ImageCard {...link} aspectRatio={CARD_ASPECT_RATIO}>
        {/* A thumbnail has too few pixels for a card of this width. */}
        <SpeciesImage species={mostKeptSpecies} photoUrl={null} />
      </ImageCard>
    </Cell>
  );
}

/** Links to the levels above the last taxon of `path`. */
function Breadcrumbs({ path, depth }: { path: Taxon[]; depth: number }): ReactElement {
  const { t } = useTranslation();
  const ancestors = [{ id: undefined, name: t("guides.taxonomy.root") }, ...path.slice(0, -1)];

  function openAncestor(taxonId: string | undefined, levelCount: number): void {
    if (levelCount <= depth) router.dismiss(levelCount);
    else router.push({ pathname: "/taxonomy", params: taxonId ? { taxonId } : {} });
  }

  return (
    <Row
      wraps
      gap="xs"
      role="navigation"
      aria-label={t("guides.taxonomy.breadcrumbs")}
      style={styles.breadcrumbs}
    >
      {ancestors.map(({ id, name }, index) => (
        <Fragment key={name}>
          <Button variant="text" label={name} onPress={() => openAncestor(id, path.length - index)} />
          <Icon name="chevronRight" size={14} color="textSecondary" />
        </Fragment>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  breadcrumbs: { rowGap: 0 },
});
