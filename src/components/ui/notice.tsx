import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-theme";

import { TONE_COLORS, type Tone } from "./badge";
import { Button } from "./button";
import { Icon } from "./icon";
import { Column, Row } from "./stack";
import { Text } from "./text";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: "checkCircle",
  neutral: "info",
  info: "info",
  warning: "warning",
  danger: "error",
};

type NoticeProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

export function Notice({
  message,
  tone = "neutral",
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
      <Column isFlexible>
        <Text role={tone === "danger" ? "alert" : undefined} variant="caption" color="text">
          {message}
        </Text>
        {action && <Button variant="text" {...action} style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "flex-start", borderRadius: RADIUS.control, padding: SPACING.md },
  action: { alignSelf: "flex-start", paddingVertical: SPACING.sm, marginBottom: -SPACING.sm },
});
