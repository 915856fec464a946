import { NativeTabs } from "expo-router/native-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { ICONS } from "@/constants/icons";
import { TAB_NAMES } from "@/constants/tabs";
import { useColors } from "@/hooks/ui/use-theme";

export function NativeTabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <NativeTabs
      backgroundColor={colors.surface}
      indicatorColor={colors.primaryContainer}
      iconColor={{ default: colors.textSecondary, selected: colors.primary }}
      labelStyle={{ default: { color: colors.textSecondary }, selected: { color: colors.primary } }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TAB_NAMES.map((name) => (
        // On iOS each Screen sets its own inset behavior, so that a hero image can extend under the header.
        <NativeTabs.Trigger
          key={name}
          name={`(${name})`}
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Label>{t(`common.tabs.${name}`)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={ICONS[name].sf} md={ICONS[name].md} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
