import { useState, type ReactElement } from "react";

import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Touchable } from "@/components/ui/touchable";
import type { MenuProps } from "@/services/native-controls";

import { PreviewOverlay } from "./preview-overlay";

export function PreviewMenu({ accessibilityLabel, items, children }: MenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable accessibilityLabel={accessibilityLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <PreviewOverlay role="menu" label={accessibilityLabel} onDismiss={() => setIsOpen(false)}>
          <RowGroup>
            {items.map(({ label, icon, isDestructive, isSelected, onSelect }) => (
              <ListRow
                key={label}
                role="menuitem"
                title={label}
                titleColor={isDestructive ? "danger" : "text"}
                leading={icon && <Icon name={icon} color={isDestructive ? "danger" : "textSecondary"} />}
                trailing={isSelected ? <Icon name="check" color="primary" /> : null}
                onPress={() => {
                  setIsOpen(false);
                  onSelect();
                }}
              />
            ))}
          </RowGroup>
        </PreviewOverlay>
      )}
    </>
  );
}
