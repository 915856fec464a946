import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type Role } from "react-native";

import { SPACING, type ColorToken } from "@/constants/theme";
import { joinLabelParts } from "@/utils/join-text";

import { Icon } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";
import { Touchable } from "./touchable";

export type ListRowProps = {
  title: string;
  subtitle?: string;
  isSubtitleItalic?: boolean;
  titleColor?: ColorToken;
  /** Non-interactive content below the title and subtitle. */
  detail?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content at the end. A pressable row without it shows a chevron. */
  trailing?: ReactNode;
  /** A control of its own (a switch, a menu), placed outside the row's touch target. */
  control?: ReactNode;
  onPress?: () => void;
  role?: Role;
  isChecked?: boolean;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
};

export function ListRow({
  title,
  subtitle,
  isSubtitleItalic,
  titleColor,
  detail,
  leading,
  trailing,
  control,
  onPress,
  role,
  isChecked,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const hasChevron = onPress && trailing === undefined && !control;
  const content = (
    <Row gap="md" style={styles.content}>
      {leading}
      <Column isFlexible>
        <Text variant="strong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" isItalic={isSubtitleItalic}>
            {subtitle}
          </Text>
        ) : null}
        {detail}
      </Column>
      {hasChevron ? <Icon name="chevronRight" size={18} color="textSecondary" /> : trailing}
    </Row>
  );
  return (
    <Row style={control ? styles.rowWithControl : null}>
      {onPress ? (
        <Touchable
          accessibilityLabel={accessibilityLabel ?? joinLabelParts([title, subtitle])}
          role={role}
          aria-checked={isChecked}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <Column isFlexible>{content}</Column>
      )}
      {control}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
  content: { minHeight: 56, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  rowWithControl: { gap: 0, paddingRight: SPACING.md },
});
