import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

export const TUB_GAP = 6;

type TubProps = {
  name: string;
  caption?: string;
  isEmpty?: boolean;
  isSelected?: boolean;
  markers?: ReactNode;
};

/** One cell of a rack's grid. */
export function Tub({ name, caption, isEmpty, isSelected, markers }: TubProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tub, isEmpty && styles.emptyTub, isSelected && styles.selectedTub]}>
      <Row isSpread style={styles.nameRow}>
        <Text variant="figureSmall" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {markers}
      </Row>
      {caption ? (
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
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
  nameRow: { gap: 2 },
  name: { flexShrink: 1 },
}));
