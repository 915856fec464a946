import { clamp } from "es-toolkit/math/clamp";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { RADIUS } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";

const TRACK_HEIGHT = 10;

type Range = readonly [minimum: number, maximum: number];
type RangeRowProps = { label: string; text: string; range: Range | null; scale: Range; color: string };

/** A labelled figure, with a bar that marks `range` on `scale`. */
export function RangeRow({
  label,
  text,
  range,
  scale: [scaleStart, scaleEnd],
  color,
}: RangeRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const getFraction = (value: number): number => clamp((value - scaleStart) / (scaleEnd - scaleStart), 0, 1);
  return (
    <Row accessible gap="md" isSpread>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      {range && !hasLargeText && (
        <View style={styles.track}>
          <View style={{ flexGrow: getFraction(range[0]) }} />
          <View
            style={[
              styles.marker,
              { flexGrow: getFraction(range[1]) - getFraction(range[0]), backgroundColor: color },
            ]}
          />
          <View style={{ flexGrow: 1 - getFraction(range[1]) }} />
        </View>
      )}
      <Text variant="figureSmall" style={styles.figure}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { minWidth: 52 },
  track: {
    flex: 1,
    flexDirection: "row",
    height: TRACK_HEIGHT,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceInset,
  },
  marker: { flexBasis: TRACK_HEIGHT, borderRadius: RADIUS.pill },
  figure: { minWidth: 86, fontSize: 15, lineHeight: 21, textAlign: "right" },
}));
