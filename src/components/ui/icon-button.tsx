import type { ReactElement } from "react";
import { Platform, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { MIN_TOUCH_SIZE, RADIUS, type ColorToken } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";
import type { MenuItem } from "@/services/native-controls";
import { useServices } from "@/services/services";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

type AppearanceProps = {
  icon: IconName;
  color?: ColorToken;
  /** "header" draws a disc, except on iOS, whose navigation bar draws its own. */
  variant?: "plain" | "header";
};

function IconButtonFace({ icon, color, variant = "plain" }: AppearanceProps): ReactElement {
  const styles = useStyles();
  const isHeader = variant === "header";
  return (
    <View style={[styles.face, isHeader && Platform.OS !== "ios" && styles.disc]}>
      <Icon name={icon} size={22} color={color ?? (isHeader ? "text" : "textSecondary")} />
    </View>
  );
}

type IconButtonProps = AppearanceProps & {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
};

export function IconButton({
  accessibilityLabel,
  onPress,
  isDisabled,
  ...appearance
}: IconButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} disabled={isDisabled}>
      <IconButtonFace {...appearance} />
    </Touchable>
  );
}

type MenuButtonProps = Partial<AppearanceProps> & { accessibilityLabel: string; items: MenuItem[] };

export function MenuButton({
  accessibilityLabel,
  items,
  icon = "more",
  ...appearance
}: MenuButtonProps): ReactElement {
  const { Menu } = useServices();
  return (
    <Menu accessibilityLabel={accessibilityLabel} items={items}>
      <IconButtonFace icon={icon} {...appearance} />
    </Menu>
  );
}

const useStyles = createStylesHook((colors) => ({
  face: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  disc: {
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
