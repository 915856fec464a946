import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { COLUMN_GAP } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";

import { ScreenScrollContext, useScreenScrollProps, type ScreenScrollProps } from "./screen-context";

/** Places two scroll views side by side in a `Screen` of the default width. For tablets only. */
export function ScreenColumns({
  sidebar,
  children,
}: PropsWithChildren<{ sidebar: ReactNode }>): ReactElement {
  const scrollProps = useScreenScrollProps();
  const { horizontalMargin, sidebarWidth } = useLayout();

  function addPadding(padding: ViewStyle): ScreenScrollProps {
    return { ...scrollProps, contentContainerStyle: [scrollProps.contentContainerStyle, padding] };
  }

  return (
    // The main column is the first child, because the iOS navigation bar follows the first scroll view.
    <View style={styles.columns}>
      <View style={styles.main}>
        <ScreenScrollContext value={addPadding({ paddingLeft: COLUMN_GAP })}>{children}</ScreenScrollContext>
      </View>
      <View style={{ width: horizontalMargin + sidebarWidth }}>
        <ScreenScrollContext value={addPadding({ paddingRight: 0 })}>{sidebar}</ScreenScrollContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row-reverse" },
  main: { flex: 1 },
});
