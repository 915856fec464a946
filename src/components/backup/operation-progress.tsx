import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/ui/use-theme";

type OperationProgressProps = { label: string; fraction: number; onCancel?: () => void };

export function OperationProgress({ label, fraction, onCancel }: OperationProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <Column gap="sm">
      <Row>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <Text variant="figureSmall" color="textSecondary">
          {t("backup.percent", { percent })}
        </Text>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      {onCancel && <Button variant="text" label={t("common.cancel")} onPress={onCancel} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { flex: 1 },
  track: { height: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceInset },
  bar: { height: "100%", minWidth: SPACING.sm, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
