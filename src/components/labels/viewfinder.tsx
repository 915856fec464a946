import { CameraView } from "expo-camera";
import { useIsFocused } from "expo-router";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Icon } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { COLORS, RADIUS, SPACING } from "@/constants/theme";

const MIN_FRAME_SIZE = 200;
const FRAME_TO_WINDOW_HEIGHT_RATIO = 0.28;
const TORCH_SIZE = 56;
const FRAME_CORNERS_PATH =
  "M2 24V12Q2 2 12 2H24M76 2H88Q98 2 98 12V24M98 76V88Q98 98 88 98H76M24 98H12Q2 98 2 88V76";

type ViewfinderProps = PropsWithChildren<{
  hasAccess: boolean;
  onPayload: (payload: string) => void;
  onCameraError: () => void;
}>;

/** The camera with a frame and a torch button, and `children` over its top. It runs only while focused. */
export function Viewfinder({ hasAccess, onPayload, onCameraError, children }: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const frameSize = Math.max(MIN_FRAME_SIZE, useWindowDimensions().height * FRAME_TO_WINDOW_HEIGHT_RATIO);

  return (
    <View style={styles.viewfinder}>
      {hasAccess && isFocused && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
          onBarcodeScanned={({ data }) => onPayload(data)}
          onMountError={onCameraError}
        />
      )}
      <View aria-hidden>
        <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
          <Path
            d={FRAME_CORNERS_PATH}
            stroke={COLORS.dark.background}
            strokeOpacity={0.6}
            strokeWidth={3.5}
          />
          <Path d={FRAME_CORNERS_PATH} stroke={COLORS.dark.primary} strokeWidth={2} />
        </Svg>
      </View>
      <View style={styles.overlay}>{children}</View>
      <Touchable
        accessibilityLabel={t(isTorchOn ? "labels.scan.torchOff" : "labels.scan.torchOn")}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, isTorchOn && styles.litTorch]}
      >
        <Icon name="torch" size={26} fixedColor={isTorchOn ? COLORS.light.text : COLORS.dark.text} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: MIN_FRAME_SIZE + 2 * TORCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: COLORS.dark.surface,
  },
  overlay: { position: "absolute", top: SPACING.md, left: SPACING.md, right: SPACING.md },
  torch: {
    position: "absolute",
    bottom: SPACING.lg,
    right: SPACING.lg,
    width: TORCH_SIZE,
    height: TORCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.dark.surfaceInset,
  },
  litTorch: { backgroundColor: COLORS.light.surface },
});
