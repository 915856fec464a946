import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon";
import { Column } from "@/components/ui/stack";
import { TileGrid } from "@/components/ui/stat-tile";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";

const TOOLS = [
  { name: "finder", icon: "enclosure", accent: "food" },
  { name: "taxonomy", icon: "taxonomy", accent: "supplement" },
] as const;

export function ToolCards(): ReactElement {
  const { t } = useTranslation();
  return (
    <TileGrid>
      {TOOLS.map(({ name, icon, accent }) => (
        <Touchable
          key={name}
          accessibilityLabel={`${t(`guides.${name}.title`)}, ${t(`guides.${name}.tagline`)}`}
          onPress={() => router.push(`/${name}`)}
          style={styles.tool}
        >
          <Card style={styles.card}>
            <IconDisc name={icon} accent={accent} />
            <Column>
              <Text variant="strong">{t(`guides.${name}.title`)}</Text>
              <Text variant="caption">{t(`guides.${name}.tagline`)}</Text>
            </Column>
          </Card>
        </Touchable>
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1 },
  card: { flexGrow: 1, padding: SPACING.md, gap: SPACING.sm },
});
