import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

/** A drag is a swipe only when it travels this far sideways before it travels `SCROLL_OFFSET` vertically. */
const SWIPE_OFFSET = 20;
const SCROLL_OFFSET = 10;
const SNOOZE_DISTANCE = 72;

/** Calls `onSnooze` when its content is released after a swipe to the left. */
export function SwipeToSnooze({
  onSnooze,
  children,
}: PropsWithChildren<{ onSnooze: () => void }>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useSharedValue(0);

  // ReanimatedSwipeable has no vertical limit, so a diagonal scroll could trigger it.
  const gesture = usePanGesture({
    activeOffsetX: -SWIPE_OFFSET,
    failOffsetY: [-SCROLL_OFFSET, SCROLL_OFFSET],
    onUpdate: (event) => {
      "worklet";
      offset.set(Math.min(0, event.translationX));
    },
    onDeactivate: (event) => {
      "worklet";
      if (!event.canceled && event.translationX <= -SNOOZE_DISTANCE) scheduleOnRN(onSnooze);
      offset.set(withTiming(0));
    },
  });
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: offset.get() < 0 ? 1 : 0 }));

  return (
    <View>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}>
        <View style={styles.action}>
          <Icon name="snooze" color="surface" />
          <Text variant="captionStrong" color="surface">
            {t("today.task.tomorrow")}
          </Text>
        </View>
      </Animated.View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { alignItems: "flex-end", justifyContent: "center", backgroundColor: colors.warning },
  action: { alignItems: "center", paddingHorizontal: SPACING.lg },
  content: { backgroundColor: colors.surface },
}));
