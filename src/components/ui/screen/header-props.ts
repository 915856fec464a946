import type { ReactNode } from "react";

import type { SearchFieldProps } from "../search-field";

export type HeaderProps = {
  title: string;
  /** "large" is a tab's root, "hero" floats over an image, and "sheet" has Cancel in place of Back. */
  variant: "large" | "standard" | "hero" | "sheet";
  /** For "hero": the image has scrolled away, so the header shows its background and title. */
  isCollapsed?: boolean;
  /** The width of the content that the header lines up with. */
  maxContentWidth?: number;
  actions?: ReactNode;
  search?: SearchFieldProps;
};
