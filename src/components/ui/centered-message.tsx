import type { ReactElement } from "react";

import type { SPACING } from "@/constants/theme";

import { Column } from "./stack";
import { Text } from "./text";

type CenteredMessageProps = { title: string; message: string; gap?: keyof typeof SPACING };

/** A heading with its explanation, below an illustration or an icon. */
export function CenteredMessage({ title, message, gap = "sm" }: CenteredMessageProps): ReactElement {
  return (
    <Column gap={gap}>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </Column>
  );
}
