import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView } from "react-native";

import { SPACING } from "@/constants/theme";

import { useScreenScrollProps } from "./screen-context";

export function ScreenScrollView({ children }: PropsWithChildren): ReactElement {
  const { contentContainerStyle, ...scrollProps } = useScreenScrollProps();
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[contentContainerStyle, { flexGrow: 1, gap: SPACING.lg }]}
    >
      {children}
    </ScrollView>
  );
}
