import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import type { Scene } from "@/components/illustrations/habitat-scene";
import { SPACING } from "@/constants/theme";

import { Button, type ButtonProps } from "./button";
import { CenteredMessage } from "./centered-message";
import { SceneDisc } from "./scene-disc";
import { Column } from "./stack";

const MAX_ILLUSTRATION_SIZE = 208;

type EmptyStateProps = {
  scene: Scene;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

/** The layout of every empty, error, offline, denied and not-found state. */
export function EmptyState({
  scene,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const size = Math.min(MAX_ILLUSTRATION_SIZE, useWindowDimensions().height * 0.22);
  return (
    <Column gap="xl" style={styles.container}>
      <SceneDisc scene={scene} size={size} />
      <CenteredMessage title={title} message={message} />
      {action && (
        <Column gap="sm">
          <Button {...action} />
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 360,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
});
