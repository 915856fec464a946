import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from "react-native-reanimated";

import { TASK_EXIT_DURATION_MS } from "@/hooks/today/use-task-actions";

/** Leaves the tick visible before the row starts to shrink. */
const COLLAPSE_DELAY_MS = 150;
const UNLIMITED_HEIGHT = 10_000;

type CollapsibleRowProps = PropsWithChildren<{ isExiting: boolean; keepsHeight: boolean }>;

/**
 * Once `isExiting` is set, ignores touches and, unless `keepsHeight` is set, shrinks to nothing.
 * Reanimated skips the animation under reduced motion.
 */
export function CollapsibleRow({ isExiting, keepsHeight, children }: CollapsibleRowProps): ReactElement {
  const isCollapsed = isExiting && !keepsHeight;
  const contentHeight = useSharedValue(0);
  const visibleFraction = useSharedValue(1);

  useEffect(() => {
    const duration = TASK_EXIT_DURATION_MS - COLLAPSE_DELAY_MS;
    visibleFraction.set(isCollapsed ? withDelay(COLLAPSE_DELAY_MS, withTiming(0, { duration })) : 1);
  }, [isCollapsed, visibleFraction]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: visibleFraction.get(),
    maxHeight: visibleFraction.get() === 1 ? UNLIMITED_HEIGHT : contentHeight.get() * visibleFraction.get(),
  }));

  return (
    <Animated.View aria-hidden={isExiting} style={[styles.clip, isExiting && styles.inert, animatedStyle]}>
      <View
        onLayout={({ nativeEvent }) => {
          if (!isCollapsed) contentHeight.set(nativeEvent.layout.height);
        }}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  inert: { pointerEvents: "none" },
});
