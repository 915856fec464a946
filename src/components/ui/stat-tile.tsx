import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";

import { Card } from "./card";
import { Icon } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";

type StatTileProps = PropsWithChildren<{ label: string; value: string; caption?: string; icon?: IconName }>;

export function StatTile({ label, value, caption, icon, children }: StatTileProps): ReactElement {
  return (
    <Card style={styles.tile}>
      <Row gap="xs">
        {icon && <Icon name={icon} size={15} color="textSecondary" />}
        <Text variant="label">{label}</Text>
      </Row>
      <Text variant="figure">{value}</Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {children}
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
