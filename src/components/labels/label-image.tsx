import { chunk } from "es-toolkit/array/chunk";
import { useRef, type ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import type { LabelContent } from "@/domain/labels/label-content";
import type { LabelStock } from "@/domain/labels/label-stock";
import { PRINT_COLORS } from "@/domain/printing/print-document";
import type { ImageView } from "@/hooks/labels/use-label-export";

import { LabelFace } from "./label-face";

/** About 300 dpi at the label's printed size. */
const PIXELS_PER_MM = 12;

type LabelImageProps = {
  labels: readonly LabelContent[];
  stock: LabelStock;
  onReady: (view: ImageView) => void;
};

/** Draws `labels` off screen, in the columns of their sheet, to be captured as an image. */
export function LabelImage({ labels, stock, onReady }: LabelImageProps): ReactElement {
  const viewRef = useRef<ImageView>(null);
  const pointsPerMm = PIXELS_PER_MM / PixelRatio.get();
  const rows = chunk(labels, stock.columnCount);
  const width = Math.min(labels.length, stock.columnCount) * stock.widthMm * pointsPerMm;
  return (
    <View aria-hidden style={styles.offScreen}>
      <View
        ref={viewRef}
        testID="label-image"
        collapsable={false}
        // The native views mount in the frame after their layout.
        onLayout={() => requestAnimationFrame(() => onReady(viewRef.current!))}
        style={[styles.image, { width }]}
      >
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((label) => (
              <LabelFace key={label.enclosureId} label={label} stock={stock} pointsPerMm={pointsPerMm} />
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: "absolute", top: 0, left: -10_000 },
  image: { backgroundColor: PRINT_COLORS.paper },
  row: { flexDirection: "row" },
});
