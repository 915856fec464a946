import type { ReactElement, ReactNode } from "react";
import { StyleSheet, type Role } from "react-native";

import { SPACING, type ColorToken } from "@/constants/theme";
import { useLayout } from "@/hooks/ui/use-layout";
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
  /**
   * Content with text at the end: a badge, a date or, in a row without `onPress`, a text button.
   * It replaces the chevron, and moves below the subtitle when the text is large.
   */
  value?: ReactNode;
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
  value,
  trailing,
  control,
  onPress,
  role,
  isChecked,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  const hasChevron = onPress && trailing === undefined && !control && !value;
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
        {hasLargeText && value ? <Row style={styles.stackedValue}>{value}</Row> : null}
      </Column>
      {!hasLargeText && value}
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
  stackedValue: { paddingTop: SPACING.xs },
  rowWithControl: { gap: 0, paddingRight: SPACING.md },
});
