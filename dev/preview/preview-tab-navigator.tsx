import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { TAB_NAMES } from "@/constants/tabs";
import { RADIUS } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

export function PreviewTabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: "System", fontSize: 11, lineHeight: 16, marginTop: 2 },
        tabBarStyle: { height: 66, paddingTop: 4, backgroundColor: colors.surface },
      }}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen
          key={name}
          name={`(${name})`}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <View
                style={[
                  { paddingHorizontal: 16, paddingVertical: 3, borderRadius: RADIUS.pill },
                  focused && { backgroundColor: colors.primaryContainer },
                ]}
              >
                <Icon name={name} size={24} color={focused ? "primary" : "textSecondary"} />
              </View>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
