import { chunk } from "es-toolkit/array/chunk";
import { unzip } from "es-toolkit/array/unzip";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/card";
import { CompactTextScope, Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { rackGridRule } from "@/domain/collection/form-rules";
import { listTubNames } from "@/domain/collection/rack-plan";

import { Tub, TUB_GAP } from "../tub";

const MAX_PREVIEW_ROW_COUNT = 4;

/** Draws the first rows of the rack that the form describes, while its values are valid. */
export function RackPreview(): ReactElement | null {
  const { t } = useTranslation();
  const { data: grid } = rackGridRule.safeParse(useWatch());
  if (!grid) return null;

  const names = listTubNames(grid.tubPrefix, grid.rowCount * grid.columnCount);
  const summary = t("collection.forms.tubSummary", {
    count: names.length,
    first: names[0]!,
    last: names.at(-1)!,
  });
  const shelves = chunk(names, grid.columnCount).slice(0, MAX_PREVIEW_ROW_COUNT);
  return (
    <Card accessible role="img" aria-label={summary} style={styles.card}>
      <ScrollView horizontal contentContainerStyle={styles.grid}>
        {unzip(shelves).map((columnNames, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            <CompactTextScope>
              {columnNames.map((name) => (
                <Tub key={name} name={name} />
              ))}
            </CompactTextScope>
          </View>
        ))}
      </ScrollView>
      <Text variant="caption">{summary}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, gap: SPACING.sm },
  grid: { flexGrow: 1, gap: TUB_GAP },
  column: { flexGrow: 1, gap: TUB_GAP },
});
