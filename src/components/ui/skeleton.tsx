import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

import { Column } from "./stack";

/** Announces its `SkeletonBlock` children as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} gap="md">
      {children}
    </Column>
  );
}

type SkeletonBlockProps = { height: number; width?: DimensionValue; style?: StyleProp<ViewStyle> };

export function SkeletonBlock({ height, width, style }: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[{ height, width, borderRadius: RADIUS.card, backgroundColor: colors.surfaceInset }, style]}
    />
  );
}
