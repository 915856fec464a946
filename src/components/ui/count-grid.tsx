import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { formatNumber } from "@/utils/format-number";

import { Column } from "./stack";
import { Text } from "./text";

type CountFigureProps = { count: number; label: string; style: StyleProp<ViewStyle> };

/** A number above what it counts, announced as one phrase. */
export function CountFigure({ count, label, style }: CountFigureProps): ReactElement {
  return (
    <Column accessible role="group" aria-label={`${formatNumber(count)} ${label}`} style={style}>
      <Text variant="figure" color={count > 0 ? "text" : "textSecondary"}>
        {formatNumber(count)}
      </Text>
      <Text variant="caption">{label}</Text>
    </Column>
  );
}
