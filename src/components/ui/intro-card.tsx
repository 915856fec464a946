import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HabitatScene, type Scene } from "@/components/illustrations/habitat-scene";
import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";

import { Card } from "./card";
import { Column } from "./stack";
import { Text } from "./text";

const PHONE_BANNER_HEIGHT = 136;
const TABLET_BANNER_HEIGHT = 240;

type IntroCardProps = PropsWithChildren<{ scene: Scene; title: string; message: string }>;

/** Opens a screen with an illustration and what the screen is for. Its children follow the text. */
export function IntroCard({ scene, title, message, children }: IntroCardProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Card style={styles.card}>
      <View style={{ height: isTablet ? TABLET_BANNER_HEIGHT : PHONE_BANNER_HEIGHT }}>
        <HabitatScene {...scene} />
      </View>
      <Column gap="md" style={styles.content}>
        <Column gap="xs">
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  content: { padding: SPACING.lg },
});
