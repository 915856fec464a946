import { Stack } from "expo-router";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import type { SearchBarCommands } from "react-native-screens";

import { FONT_FAMILIES } from "@/constants/theme";
import { MAX_SEARCH_QUERY_LENGTH } from "@/domain/search-text";
import { useColors } from "@/hooks/ui/use-theme";
import { closeScreen } from "@/utils/navigation";

import { IconButton } from "../icon-button";
import { Row } from "../stack";
import type { HeaderProps } from "./header-props";

/** From iOS 26 the system blurs content under a transparent bar by itself. */
const NEEDS_BLUR_EFFECT = parseInt(String(Platform.Version), 10) < 26;

/** Configures the native navigation bar on iOS. */
export function NavigationBar({ title, variant, isCollapsed, actions, search }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const searchBarRef = useRef<SearchBarCommands>(null);
  const nativeSearchText = useRef("");
  const searchText = search?.value ?? "";
  const isOverImage = variant === "hero" && !isCollapsed;

  // The native search bar is uncontrolled, so a value set in JavaScript is written to it.
  useEffect(() => {
    if (searchText === nativeSearchText.current) return;
    nativeSearchText.current = searchText;
    searchBarRef.current?.setText(searchText);
  }, [searchText]);

  function handleSearchText(text: string): void {
    nativeSearchText.current = text;
    search?.onChangeText(text.slice(0, MAX_SEARCH_QUERY_LENGTH));
  }

  return (
    <Stack.Screen
      options={{
        title,
        headerTitle: isOverImage ? "" : title,
        headerLargeTitleEnabled: variant === "large",
        headerTransparent: variant === "large" || variant === "hero",
        headerBlurEffect: variant === "large" && NEEDS_BLUR_EFFECT ? "systemChromeMaterial" : undefined,
        headerStyle: {
          backgroundColor: variant === "large" || isOverImage ? "transparent" : colors.background,
        },
        headerLargeStyle: variant === "large" ? { backgroundColor: "transparent" } : undefined,
        headerTintColor: colors.text,
        headerTitleStyle: { fontFamily: FONT_FAMILIES.title, color: colors.text },
        headerLargeTitleStyle: { fontFamily: FONT_FAMILIES.display, color: colors.text },
        headerShadowVisible: false,
        headerLargeTitleShadowVisible: false,
        headerBackButtonDisplayMode: "minimal",
        headerLeft:
          variant === "sheet"
            ? () => (
                <IconButton
                  variant="header"
                  icon="close"
                  accessibilityLabel={t("common.cancel")}
                  onPress={closeScreen}
                />
              )
            : undefined,
        headerRight: actions ? () => <Row gap="xs">{actions}</Row> : undefined,
        headerSearchBarOptions: search && {
          ref: searchBarRef,
          placeholder: search.placeholder,
          placement: "stacked",
          autoCapitalize: "none",
          hideWhenScrolling: false,
          obscureBackground: false,
          tintColor: colors.primary,
          onChangeText: (event) => handleSearchText(event.nativeEvent.text),
          onCancelButtonPress: () => handleSearchText(""),
        },
      }}
    />
  );
}
