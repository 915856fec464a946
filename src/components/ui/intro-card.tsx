import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HabitatScene, type Scene } from "@/components/illustrations/habitat-scene";
import { RADIUS } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";

import { Card } from "./card";
import { Column, Row } from "./stack";
import { Text } from "./text";

type IntroCardProps = PropsWithChildren<{ scene: Scene; title: string; message: string }>;

/** Opens a screen with an illustration and what the screen is for. Its children follow the text. */
export function IntroCard({ scene, title, message, children }: IntroCardProps): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Card>
      <Row gap="lg">
        {!hasLargeText && (
          <View style={styles.illustration}>
            <HabitatScene {...scene} />
          </View>
        )}
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 88, height: 88, borderRadius: RADIUS.pill, overflow: "hidden" },
});
