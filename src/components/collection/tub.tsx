import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

export const TUB_GAP = 6;
/** At the default text size, a tub narrower than this is drawn with `isNarrow`. */
export const NARROW_TUB_WIDTH = 92;

type TubProps = {
  name: string;
  caption?: string;
  isEmpty?: boolean;
  isSelected?: boolean;
  /** Reduces the padding and moves `markers` onto the corner, so that the name has the full width. */
  isNarrow?: boolean;
  markers?: ReactNode;
};

/** One cell of a rack's grid. */
export function Tub({ name, caption, isEmpty, isSelected, isNarrow, markers }: TubProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.tub,
        isEmpty && styles.emptyTub,
        isSelected && styles.selectedTub,
        isNarrow && styles.narrowTub,
      ]}
    >
      <Row isSpread style={styles.nameRow}>
        <Text variant="figureSmall" numberOfLines={1} ellipsizeMode="middle" style={styles.name}>
          {name}
        </Text>
        {!isNarrow && markers}
      </Row>
      {caption ? (
        <Text variant="caption" numberOfLines={1}>
          {isNarrow && isEmpty ? "–" : caption}
        </Text>
      ) : null}
      {isNarrow && markers ? <View style={styles.cornerMarker}>{markers}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tub: {
    flexGrow: 1,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceInset,
  },
  emptyTub: {
    borderStyle: "dashed",
    borderColor: `${colors.textSecondary}66`,
    backgroundColor: colors.surface,
  },
  selectedTub: {
    borderStyle: "solid",
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  narrowTub: { paddingHorizontal: SPACING.xs + 1, paddingTop: SPACING.md },
  cornerMarker: {
    position: "absolute",
    top: -4,
    right: -4,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  nameRow: { gap: 2 },
  name: { flexShrink: 1 },
}));
