import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { ChipGroup, type Option } from "../chip";
import { Field, type ControlledFieldProps } from "./field";

type ChoiceValue = string | number | boolean | null;

type ChoiceFieldProps<Input extends FieldValues, Output> = ControlledFieldProps<
  Input,
  Output,
  ChoiceValue
> & {
  options: readonly Option<ChoiceValue>[];
};

export function ChoiceField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Input, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error}>
      <ChipGroup<ChoiceValue>
        accessibilityLabel={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
