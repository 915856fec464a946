import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";
import { parseCalendarDate, toCalendarDate } from "@/domain/calendar-date";
import type { CalendarDate } from "@/domain/records";
import { useToday } from "@/hooks/database/use-today";
import { useServices } from "@/services/services";

import { Icon } from "../icon";
import { IconButton } from "../icon-button";
import { Row } from "../stack";
import { Text } from "../text";
import { Touchable } from "../touchable";
import { Field, FieldBox, type ControlledFieldProps } from "./field";

type DateFieldProps<Input extends FieldValues, Output> = ControlledFieldProps<
  Input,
  Output,
  CalendarDate | null
> & {
  /** Lets the date be cleared to null. */
  isOptional?: boolean;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  /** Called after the user has changed the date. */
  onChange?: (date: CalendarDate | null) => void;
};

export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  minimumDate,
  maximumDate,
  onChange,
}: DateFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const initialDate = minimumDate && minimumDate > today ? minimumDate : today;

  function selectDate(date: CalendarDate | null): void {
    field.onChange(date);
    onChange?.(date);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <FieldBox hasError={!!fieldState.error} style={{ paddingRight: SPACING.xs }}>
        <Icon name="calendar" color="textSecondary" />
        {field.value ? (
          <>
            <Row isFlexible>
              <DateTimeInput
                mode="date"
                accessibilityLabel={label}
                value={parseCalendarDate(field.value)}
                minimumDate={minimumDate ? parseCalendarDate(minimumDate) : undefined}
                maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
                onChange={(date) => selectDate(toCalendarDate(date))}
              />
            </Row>
            {isOptional && (
              <IconButton
                icon="close"
                accessibilityLabel={t("common.clearField", { label })}
                onPress={() => selectDate(null)}
              />
            )}
          </>
        ) : (
          <Touchable
            accessibilityLabel={t("common.setField", { label })}
            onPress={() => selectDate(initialDate)}
            style={{ flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" }}
          >
            <Text color="primary">{t("common.setDate")}</Text>
          </Touchable>
        )}
      </FieldBox>
    </Field>
  );
}
