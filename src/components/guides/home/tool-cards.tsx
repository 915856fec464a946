import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon, IconDisc } from "@/components/ui/icon";
import { Column } from "@/components/ui/stack";
import { TileGrid } from "@/components/ui/stat-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";

const TOOLS = [
  { name: "finder", icon: "enclosure", accent: "food" },
  { name: "taxonomy", icon: "taxonomy", accent: "supplement" },
] as const;

export function ToolCards(): ReactElement {
  const { t } = useTranslation();
  const { isTablet, hasLargeText } = useLayout();
  const isRow = isTablet || hasLargeText;
  return (
    <TileGrid>
      {TOOLS.map(({ name, icon, accent }) => (
        <Touchable
          key={name}
          accessibilityLabel={`${t(`guides.${name}.title`)}, ${t(`guides.${name}.tagline`)}`}
          onPress={() => router.push(`/${name}`)}
          style={styles.tool}
        >
          <Card style={[styles.card, isRow && styles.rowCard]}>
            <IconDisc name={icon} accent={accent} />
            <Column isFlexible={isRow}>
              <Text variant="strong">{t(`guides.${name}.title`)}</Text>
              <Text variant="caption">{t(`guides.${name}.tagline`)}</Text>
            </Column>
            {isTablet && <Icon name="chevronRight" size={18} color="textSecondary" />}
          </Card>
        </Touchable>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1 },
  card: { flexGrow: 1, padding: SPACING.md, gap: SPACING.sm },
  rowCard: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
});
