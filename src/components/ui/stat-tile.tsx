import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";

import { Card } from "./card";
import { Column } from "./stack";
import { Text } from "./text";

type StatTileProps = { label: string; value: string; caption?: string };

export function StatTile({ label, value, caption }: StatTileProps): ReactElement {
  return (
    <Card style={styles.tile}>
      <Text variant="label">{label}</Text>
      <Text variant="figure">{value}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}

/** Places tiles two to a line, or one to a line when the text is large. */
export function TileGrid({ children }: PropsWithChildren): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Column gap="md" style={!hasLargeText && styles.grid}>
      {Children.map(children, (tile) => tile && <Column style={!hasLargeText && styles.cell}>{tile}</Column>)}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, flexBasis: "45%" },
  tile: { flexGrow: 1, gap: SPACING.xs },
});
