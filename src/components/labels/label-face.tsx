import type { ReactElement } from "react";
import { StyleSheet, Text, View, type TextStyle } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { FONT_FAMILIES } from "@/constants/theme";
import type { LabelContent } from "@/domain/labels/label-content";
import { getLabelLayout, LABEL_LINE_HEIGHT, type LabelLine } from "@/domain/labels/label-layout";
import { createLabelPayload } from "@/domain/labels/label-payload";
import type { LabelStock } from "@/domain/labels/label-stock";
import { PRINT_COLORS } from "@/domain/printing/print-document";

const LINE_STYLES: Partial<Record<LabelLine["role"], TextStyle>> = {
  title: { fontFamily: FONT_FAMILIES.title },
  scientificName: { fontStyle: "italic" },
  code: { fontFamily: FONT_FAMILIES.mono },
};

type LabelFaceProps = { label: LabelContent; stock: LabelStock; pointsPerMm: number };

/** Draws a label to scale as it prints: black on white, whatever the color scheme and text size. */
export function LabelFace({ label, stock, pointsPerMm }: LabelFaceProps): ReactElement {
  const { qrSizeMm, paddingMm, lines } = getLabelLayout(label, stock);
  const padding = paddingMm * pointsPerMm;
  const size = { width: stock.widthMm * pointsPerMm, height: stock.heightMm * pointsPerMm };
  return (
    <View style={[styles.label, size, { paddingHorizontal: padding, gap: padding }]}>
      <View style={styles.lines}>
        {lines.map(({ role, text, fontSizeMm, maxLineCount, marginTopMm }) => (
          <Text
            key={role}
            allowFontScaling={false}
            numberOfLines={maxLineCount}
            style={[
              LINE_STYLES[role],
              {
                color: PRINT_COLORS.ink,
                fontSize: fontSizeMm * pointsPerMm,
                lineHeight: fontSizeMm * pointsPerMm * LABEL_LINE_HEIGHT,
                marginTop: marginTopMm * pointsPerMm,
              },
            ]}
          >
            {text}
          </Text>
        ))}
      </View>
      <QRCode value={createLabelPayload(label.labelCode)} size={qrSizeMm * pointsPerMm} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", backgroundColor: PRINT_COLORS.paper },
  lines: { flex: 1 },
});
