import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type DimensionValue, type StyleProp, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

import { RowGroup } from "./card";
import { Column, Row } from "./stack";

const LINE_HEIGHT = 12;
const THUMBNAIL_SIZE = 52;

/** Announces its `SkeletonBlock` children as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")} gap="md">
      {children}
    </Column>
  );
}

type SkeletonBlockProps = { height?: number; width?: DimensionValue; style?: StyleProp<ViewStyle> };

export function SkeletonBlock({ height, width, style }: SkeletonBlockProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[{ height, width, borderRadius: RADIUS.card, backgroundColor: colors.surfaceInset }, style]}
    />
  );
}

/** One line of text for each of `widths`. */
export function SkeletonText({ widths }: { widths: DimensionValue[] }): ReactElement {
  return (
    <Column gap="md">
      {widths.map((width, index) => (
        <SkeletonBlock key={index} height={LINE_HEIGHT} width={width} />
      ))}
    </Column>
  );
}

/** A card of rows, each with a thumbnail, a title and a subtitle. */
export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={{ padding: SPACING.md }}>
          <SkeletonBlock
            height={THUMBNAIL_SIZE}
            width={THUMBNAIL_SIZE}
            style={{ borderRadius: RADIUS.control }}
          />
          <Column isFlexible>
            <SkeletonText widths={["60%", "40%"]} />
          </Column>
        </Row>
      ))}
    </RowGroup>
  );
}
