import { createContext, use } from "react";
import type { ScrollViewProps } from "react-native";

/** The props that a screen's scroll view needs to clear the header and footer and to keep the margins. */
export type ScreenScrollProps = Pick<
  ScrollViewProps,
  | "contentContainerStyle"
  | "contentInsetAdjustmentBehavior"
  | "keyboardDismissMode"
  | "keyboardShouldPersistTaps"
  | "onScroll"
  | "scrollEventThrottle"
>;

export const ScreenScrollContext = createContext<ScreenScrollProps>({});

export function useScreenScrollProps(): ScreenScrollProps {
  return use(ScreenScrollContext);
}
