import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CareDisc } from "@/components/care/care-disc";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/theme";
import type { Animal } from "@/domain/records";
import { useLogEvent } from "@/hooks/animals/use-log-event";
import { createStylesHook } from "@/hooks/ui/use-theme";

const QUICK_KINDS = ["fed", "weight", "shed", "note"] as const;

export function QuickBar({ animal }: { animal: Animal }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { logOneTapEvent } = useLogEvent(animal);

  function handlePress(kind: (typeof QUICK_KINDS)[number]): void {
    if (kind === "fed" || kind === "shed") logOneTapEvent(kind);
    else router.navigate({ pathname: "/forms/new-event", params: { animalId: animal.id, kind } });
  }

  return (
    <Row gap="xs" style={styles.bar}>
      {QUICK_KINDS.map((kind) => (
        <Touchable
          key={kind}
          accessibilityLabel={t(`animals.quickBar.${kind}`)}
          onPress={() => handlePress(kind)}
          style={styles.button}
        >
          <CareDisc kind={kind} />
          <Text variant="captionStrong">{t(`animals.quickBar.${kind}`)}</Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    paddingHorizontal: SPACING.sm,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: "0 4px 18px rgba(0, 0, 0, 0.16)",
  },
  button: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
}));
