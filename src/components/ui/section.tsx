import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";

import { Column, Row } from "./stack";
import { Text } from "./text";

type SectionHeaderProps = { title: string; variant?: "label" | "title"; trailing?: ReactNode };

export function SectionHeader({ title, variant = "label", trailing }: SectionHeaderProps): ReactElement {
  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" variant={variant} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

type SectionProps = PropsWithChildren<SectionHeaderProps & { footnote?: string }>;

export function Section({ children, footnote, ...header }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeader {...header} />
      {children}
      {footnote ? <Text variant="caption">{footnote}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SPACING.xl },
  title: { flexShrink: 1 },
});
