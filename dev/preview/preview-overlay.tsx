import type { PropsWithChildren, ReactElement } from "react";
import { Modal, Pressable, StyleSheet, View, type Role } from "react-native";

import { SPACING } from "@/constants/theme";

type PreviewOverlayProps = PropsWithChildren<{ role: Role; label: string; onDismiss: () => void }>;

export function PreviewOverlay({ role, label, onDismiss, children }: PreviewOverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <View style={styles.container}>
        <Pressable role="button" aria-label="Dismiss" onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View role={role} aria-label={label} style={styles.panel}>
          {children}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xl,
    backgroundColor: "#00000073",
  },
  panel: { width: "100%", maxWidth: 340 },
});
