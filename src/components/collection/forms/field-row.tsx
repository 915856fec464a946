import { Children, type PropsWithChildren, type ReactElement } from "react";
import { get, useFormState } from "react-hook-form";

import { FieldErrorText } from "@/components/ui/form/field";
import { Column, Row } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import { useLayout } from "@/hooks/ui/use-layout";

type FieldRowProps = PropsWithChildren<{ fieldNames: readonly string[]; hint?: string }>;

/** Places narrow fields side by side, with the first error of `fieldNames` at full width below them. */
export function FieldRow({ fieldNames, hint, children }: FieldRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  const { errors } = useFormState();
  const error = fieldNames.map((name) => get(errors, name)).find(Boolean);
  return (
    <Column gap="xs">
      {hasLargeText ? (
        <Column gap="md">{children}</Column>
      ) : (
        <Row style={{ alignItems: "flex-end" }}>
          {Children.map(children, (field) => (
            <Column isFlexible>{field}</Column>
          ))}
        </Row>
      )}
      {error ? <FieldErrorText error={error} /> : hint && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}
