import { clamp } from "es-toolkit/math/clamp";
import { CameraView } from "expo-camera";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { useShowToast } from "@/hooks/ui/use-toast";

/** The header, the hint, the controls and the tab bar. */
const RESERVED_HEIGHT = 370;
const MIN_VIEWFINDER_HEIGHT = 220;
const MAX_VIEWFINDER_HEIGHT = 600;
const SHUTTER_SIZE = 72;

type CameraCaptureProps = {
  onPhoto: (photoUri: string) => void;
  /** Undefined when the library is not available. */
  onPickPhoto?: () => void;
};

export function CameraCapture({ onPhoto, onPickPhoto }: CameraCaptureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useShowToast();
  const height = clamp(
    useWindowDimensions().height - RESERVED_HEIGHT,
    MIN_VIEWFINDER_HEIGHT,
    MAX_VIEWFINDER_HEIGHT,
  );
  const cameraRef = useRef<CameraView>(null);
  const [status, setStatus] = useState<"starting" | "ready" | "capturing" | "unavailable">("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);

  async function takePhoto(): Promise<void> {
    setStatus("capturing");
    const picture = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    setStatus("ready");
    if (picture) onPhoto(picture.uri);
    else showToast({ message: t("identify.camera.captureFailed") });
  }

  return (
    <Column gap="md">
      <View style={[styles.viewfinder, { height }]}>
        {status === "unavailable" ? (
          <>
            <Icon name="camera" size={40} color="textSecondary" />
            <Text color="textSecondary" isCentered>
              {t("identify.camera.unavailable")}
            </Text>
          </>
        ) : (
          <CameraView
            ref={cameraRef}
            facing="back"
            enableTorch={isTorchOn}
            onCameraReady={() => setStatus("ready")}
            onMountError={() => setStatus("unavailable")}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Text variant="caption" isCentered>
        {t("identify.camera.hint")}
      </Text>
      <Row gap="xxl" style={styles.controls}>
        <View style={styles.sideControl}>
          {onPickPhoto && (
            <IconButton
              variant="header"
              icon="library"
              accessibilityLabel={t("identify.pickFromLibrary")}
              onPress={onPickPhoto}
            />
          )}
        </View>
        <Touchable
          accessibilityLabel={t("identify.camera.takePhoto")}
          disabled={status !== "ready"}
          onPress={takePhoto}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            <Icon name="camera" size={26} color="onPrimary" />
          </View>
        </Touchable>
        <IconButton
          variant="header"
          icon="torch"
          color={isTorchOn ? "warning" : "text"}
          accessibilityLabel={t(isTorchOn ? "identify.camera.torchOff" : "identify.camera.torchOn")}
          isDisabled={status !== "ready"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewfinder: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: colors.surfaceInset,
  },
  controls: { justifyContent: "center" },
  sideControl: { width: MIN_TOUCH_SIZE },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.primary,
  },
  shutter: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
