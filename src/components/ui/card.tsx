import { Children, type PropsWithChildren, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

type CardSegmentProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean; hasSeparator?: boolean }>;

/** One row's slice of a card, for virtualized lists that cannot wrap their rows in a `RowGroup`. */
export function CardSegment({
  isFirst,
  isLast,
  hasSeparator = true,
  children,
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.surface,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
        !isLast && !hasSeparator && styles.unseparated,
      ]}
    >
      {children}
    </View>
  );
}

/** A card of rows with a separator between them. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((row, index) => (
        <View key={(row as ReactElement).key} style={index > 0 && styles.separated}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  separated: { borderTopWidth: 1, borderColor: colors.border },
  unseparated: { borderBottomWidth: 0 },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
