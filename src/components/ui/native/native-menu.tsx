import { MenuView, type MenuAction } from "@expo/ui/community/menu";
import type { ReactElement } from "react";
import { View } from "react-native";

import { ICONS } from "@/constants/icons";
import { useColorScheme } from "@/hooks/ui/use-theme";
import type { MenuItem, MenuProps } from "@/services/native-controls";

function createMenuAction({ label, icon, isDestructive, isSelected }: MenuItem, index: number): MenuAction {
  return {
    id: String(index),
    title: label,
    image: icon && ICONS[icon].sf,
    attributes: { destructive: isDestructive },
    ...(isSelected !== undefined && { state: isSelected ? "on" : "off" }),
  };
}

export function NativeMenu({ accessibilityLabel, items, children }: MenuProps): ReactElement {
  return (
    <MenuView
      colorScheme={useColorScheme()}
      actions={items.map(createMenuAction)}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      <View accessible role="button" aria-label={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  );
}
