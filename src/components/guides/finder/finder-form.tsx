import type { ReactElement } from "react";
import { useController, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { Card } from "@/components/ui/card";
import { ChipGroup } from "@/components/ui/chip";
import { FieldErrorText } from "@/components/ui/form/field";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { FONT_FAMILIES, MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/constants/theme";
import { DIMENSION_NAMES } from "@/domain/collection/form-rules";
import type { EnclosureSize } from "@/domain/guides/enclosure-fit";
import { ENCLOSURE_TYPES } from "@/domain/records";
import type { Finder } from "@/hooks/guides/use-finder";
import { useLayout } from "@/hooks/ui/use-layout";
import { createStylesHook } from "@/hooks/ui/use-theme";

import { EnclosureDiagram } from "./enclosure-diagram";

const UNKNOWN_SIZE: EnclosureSize = { lengthCm: 3, widthCm: 1.5, heightCm: 2 };

export function FinderForm({ finder }: { finder: Finder }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  const { form, size, type, setType, unit } = finder;
  const typedSize = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const getLabel = (dimension: keyof EnclosureSize): string =>
    size ? `${typedSize[dimension]} ${unit}` : "";
  const InputGroup = hasLargeText ? Column : Row;

  return (
    <Card style={styles.card}>
      <EnclosureDiagram
        size={size ?? UNKNOWN_SIZE}
        type={type}
        labels={{
          lengthCm: getLabel("lengthCm"),
          widthCm: getLabel("widthCm"),
          heightCm: getLabel("heightCm"),
        }}
      />
      <InputGroup gap="sm">
        {DIMENSION_NAMES.map((dimension) => (
          <Column key={dimension} gap="xs" isFlexible={!hasLargeText}>
            <DimensionInput finder={finder} dimension={dimension} />
            {hasLargeText && <FieldErrorText error={errors[dimension]} />}
          </Column>
        ))}
      </InputGroup>
      {!hasLargeText && <FieldErrorText error={errors.lengthCm ?? errors.widthCm ?? errors.heightCm} />}
      <ChipGroup
        accessibilityLabel={t("guides.finder.type")}
        options={ENCLOSURE_TYPES.map((value) => ({ value, label: t(`guides.enclosureTypes.${value}`) }))}
        value={type}
        onChange={setType}
      />
    </Card>
  );
}

function DimensionInput({
  finder,
  dimension,
}: {
  finder: Finder;
  dimension: keyof EnclosureSize;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control: finder.form.control, name: dimension });
  const label = t(`common.dimensions.${dimension}`);
  return (
    <View style={[styles.tile, fieldState.invalid && styles.invalidTile]}>
      <Text variant="caption">{label}</Text>
      <Row gap="xs">
        <TextInput
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE.figure}
          style={styles.input}
        />
        <Text variant="caption">{finder.unit}</Text>
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The padding leaves room for the three type chips on one line of a 360-point window.
  card: { padding: SPACING.sm + 2, paddingBottom: SPACING.sm, gap: SPACING.sm },
  tile: {
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
  },
  invalidTile: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.mono,
    fontSize: 20,
    color: colors.text,
  },
}));
