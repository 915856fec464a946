import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { CareDisc } from "@/components/care/care-disc";
import { Field } from "@/components/ui/form/field";
import { Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/theme";
import type { CareEventKind } from "@/domain/records";
import type { EventForm } from "@/hooks/timeline/use-event-form";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";

type EventKindFieldProps = { control: EventForm["control"]; kinds: readonly CareEventKind[] };

/** A single choice of `kinds`, as tiles with the discs that the timeline shows. */
export function EventKindField({ control, kinds }: EventKindFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const { field } = useController({ control, name: "kind" });
  const label = t("animals.eventForm.kind");
  return (
    <Field label={label}>
      <Row role="radiogroup" aria-label={label} gap="xs" wraps={hasLargeText}>
        {kinds.map((kind) => (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={kind === field.value}
            accessibilityLabel={t(`animals.eventKinds.${kind}`)}
            onPress={() => field.onChange(kind)}
            style={[
              styles.tile,
              hasLargeText && styles.wideTile,
              kind === field.value && styles.selectedTile,
            ]}
          >
            <CareDisc kind={kind} />
            <Text
              variant="captionStrong"
              numberOfLines={1}
              adjustsFontSizeToFit
              color={kind === field.value ? "primary" : "text"}
            >
              {t(`animals.eventKinds.${kind}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: "40%" },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
