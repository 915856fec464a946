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
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import type { TaxonEntry } from "@/domain/guides/taxonomy";
import { useTaxonomy } from "@/hooks/guides/use-taxonomy";

import { SpeciesThumbnail } from "../species-image";
import { SpeciesRow } from "../species-row";
import { UnavailableGuides } from "../unavailable-guides";

type TaxonomyScreenProps = {
  taxonId: string | null;
  /** How many of the taxon's ancestors are screens below this one. A link from a guide has none. */
  depth: number;
};

export function TaxonomyScreen({ taxonId, depth }: TaxonomyScreenProps): ReactElement {
  const { t } = useTranslation();
  const { path, children, species, status, retry } = useTaxonomy(taxonId);
  const rows: (TaxonEntry | SpeciesSummary)[] = [...children, ...species];
  return (
    <Screen title={path.at(-1)?.commonName ?? t("guides.taxonomy.title")}>
      <CardList
        data={rows}
        keyExtractor={(row) => ("taxon" in row ? row.taxon.id : row.id)}
        ListHeaderComponent={
          status === "ready" ? (
            <Cell>
              <Column style={styles.header}>
                <Breadcrumbs path={path} depth={depth} />
                <SectionHeader
                  title={t(`guides.taxonomy.levels.${children[0]?.taxon.rank ?? "species"}`, {
                    count: rows.length,
                  })}
                />
              </Column>
            </Cell>
          ) : null
        }
        ListEmptyComponent={
          status === "loading" ? (
            <Cell>
              <Skeleton>
                <SkeletonBlock height={28} width="40%" />
                <SkeletonBlock height={154} />
              </Skeleton>
            </Cell>
          ) : (
            <UnavailableGuides subject="catalog" status={status} retry={retry} />
          )
        }
        renderItem={({ item, index }) => (
          <RowCell isFirst={index === 0} isLast={index === rows.length - 1}>
            {"taxon" in item ? <TaxonRow entry={item} depth={depth} /> : <SpeciesRow species={item} />}
          </RowCell>
        )}
      />
    </Screen>
  );
}

function TaxonRow({
  entry: { taxon, speciesCount, mostKeptSpecies },
  depth,
}: {
  entry: TaxonEntry;
  depth: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={taxon.commonName}
      subtitle={taxon.name}
      accessibilityLabel={`${taxon.commonName}, ${taxon.name}, ${t("guides.taxonomy.levels.species", { count: speciesCount })}`}
      leading={<SpeciesThumbnail species={mostKeptSpecies} />}
      value={
        <Text variant="figureSmall" color="textSecondary">
          {speciesCount}
        </Text>
      }
      trailing={<Icon name="chevronRight" size={18} color="textSecondary" />}
      onPress={() => router.push({ pathname: "/taxonomy", params: { taxonId: taxon.id, depth: depth + 1 } })}
    />
  );
}

function Breadcrumbs({ path, depth }: { path: Taxon[]; depth: number }): ReactElement {
  const { t } = useTranslation();
  const breadcrumbs = [{ id: undefined, name: t("guides.taxonomy.root") }, ...path];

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
      {breadcrumbs.slice(0, -1).map(({ id, name }, index) => (
        <Fragment key={name}>
          <Button variant="text" label={name} onPress={() => openAncestor(id, path.length - index)} />
          <Icon name="chevronRight" size={14} color="textSecondary" />
        </Fragment>
      ))}
      <Text variant="strong" style={styles.currentBreadcrumb}>
        {breadcrumbs.at(-1)?.name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  currentBreadcrumb: { paddingVertical: SPACING.sm },
  breadcrumbs: { minHeight: MIN_TOUCH_SIZE, rowGap: 0 },
});
