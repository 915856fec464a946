import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { MAX_FORM_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";
import { useCurrentToast, useShowToast } from "@/hooks/ui/use-toast";

import { Row } from "../stack";
import { Text } from "../text";
import { Touchable } from "../touchable";

export function ToastBar(): ReactElement | null {
  const styles = useStyles();
  const toast = useCurrentToast();
  const showToast = useShowToast();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Row role="status" style={styles.bar}>
      <Text color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          style={styles.action}
          onPress={() => {
            showToast(null);
            action.onPress();
          }}
        >
          <Text variant="strong" color="background">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignSelf: "center",
    width: "100%",
    paddingHorizontal: SPACING.lg,
    maxWidth: MAX_FORM_WIDTH,
    borderRadius: RADIUS.control,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "45%",
    marginRight: -SPACING.lg,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
  },
}));
