import { createRoot } from "react-dom/client";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { i18n } from "@/i18n";
import type { DialogRequest, DialogService } from "@/services/dialogs";

import { PreviewOverlay } from "./preview-overlay";

function showDialog<Value extends string>({
  title,
  message,
  choices,
  cancelLabel = i18n.t("common.cancel"),
}: DialogRequest<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const root = createRoot(document.createElement("div"));

    function closeDialog(value: Value | null): void {
      root.unmount();
      resolve(value);
    }

    root.render(
      <PreviewOverlay role="alertdialog" label={title} onDismiss={() => closeDialog(null)}>
        <Card>
          <Text variant="title">{title}</Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          {choices.map(({ value, label, isDestructive }) => (
            <Button
              key={value}
              label={label}
              variant={isDestructive ? "danger" : "primary"}
              onPress={() => closeDialog(value)}
            />
          ))}
          <Button label={cancelLabel} variant="text" onPress={() => closeDialog(null)} />
        </Card>
      </PreviewOverlay>,
    );
  });
}

export const previewDialogs: DialogService = { showDialog };
