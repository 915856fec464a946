import { Children, type PropsWithChildren, type ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";

type StackProps = ViewProps & {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

export function Column({ gap, isFlexible, style, ...props }: StackProps): ReactElement {
  return <View style={[gap && { gap: SPACING[gap] }, isFlexible && { flex: 1 }, style]} {...props} />;
}

type RowProps = StackProps & { wraps?: boolean; isSpread?: boolean };

export function Row({ gap = "sm", wraps, isSpread, style, ...props }: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      style={[
        { flexDirection: "row", alignItems: "center" },
        wraps && { flexWrap: "wrap" },
        isSpread && { justifyContent: "space-between" },
        style,
      ]}
      {...props}
    />
  );
}

type TabletColumnsProps = PropsWithChildren<{
  /** Keeps one column on a tablet in portrait, for a child that needs the width. */
  isLandscapeOnly?: boolean;
}>;

/** Lays out its children as equal columns on a tablet, and one below the other on a phone. */
export function TabletColumns({ isLandscapeOnly, children }: TabletColumnsProps): ReactElement {
  const { isTablet, isWide } = useLayout();
  const hasColumns = isLandscapeOnly ? isWide : isTablet;
  if (!hasColumns) return <Column gap="lg">{children}</Column>;
  return (
    <Row gap="xl" style={{ alignItems: "flex-start" }}>
      {Children.map(children, (child) => child && <Column isFlexible>{child}</Column>)}
    </Row>
  );
}
