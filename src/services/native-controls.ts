import type { ComponentType, ReactElement } from "react";

import type { IconName } from "@/constants/icons";

export type MenuItem = {
  label: string;
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onSelect: () => void;
};

export type MenuProps = {
  accessibilityLabel: string;
  items: MenuItem[];
  /** The trigger's appearance. It must not handle presses itself. */
  children: ReactElement;
};

export type DateTimeInputProps = {
  accessibilityLabel: string;
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
};

/** Controls that the operating system draws. */
export type NativeControls = {
  TabNavigator: ComponentType;
  Menu: ComponentType<MenuProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
};
