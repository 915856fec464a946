import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { COLUMN_GAP } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";

import { ScreenScrollContext, useScreenScrollProps, type ScreenScrollProps } from "./screen-context";

type ScreenColumnsProps = PropsWithChildren<{
  sidebar: ReactNode;
  /** Places the sidebar to the right of the main column. */
  isSidebarTrailing?: boolean;
}>;

/** Places two scroll views side by side in a `Screen` of the default width. For tablets only. */
export function ScreenColumns({ sidebar, isSidebarTrailing, children }: ScreenColumnsProps): ReactElement {
  const scrollProps = useScreenScrollProps();
  const { horizontalMargin, sidebarWidth } = useLayout();
  const mainPadding = isSidebarTrailing ? { paddingRight: COLUMN_GAP } : { paddingLeft: COLUMN_GAP };
  const sidebarPadding = isSidebarTrailing ? { paddingLeft: 0 } : { paddingRight: 0 };

  function addPadding(padding: ViewStyle): ScreenScrollProps {
    return { ...scrollProps, contentContainerStyle: [scrollProps.contentContainerStyle, padding] };
  }

  return (
    // The main column is the first child, because the iOS navigation bar follows the first scroll view.
    <View style={[styles.flexible, { flexDirection: isSidebarTrailing ? "row" : "row-reverse" }]}>
      <View style={styles.flexible}>
        <ScreenScrollContext value={addPadding(mainPadding)}>{children}</ScreenScrollContext>
      </View>
      <View style={{ width: horizontalMargin + sidebarWidth }}>
        <ScreenScrollContext value={addPadding(sidebarPadding)}>{sidebar}</ScreenScrollContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
