import { pickBy } from "es-toolkit/object/pickBy";

/** Returns the fields of `values` that differ from `initialValues`, so that a save keeps what sync changed. */
export function pickChangedFields<Values extends object>(
  initialValues: NoInfer<Values>,
  values: Values,
): Partial<Values> {
  return pickBy(values, (value, name) => value !== initialValues[name as keyof Values]);
}
