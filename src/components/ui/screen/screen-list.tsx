import type { ReactElement } from "react";

import { VirtualList, type VirtualListProps } from "../virtual-list";
import { useScreenScrollProps } from "./screen-context";

export function ScreenList<Item>(props: VirtualListProps<Item>): ReactElement {
  return <VirtualList {...useScreenScrollProps()} {...props} />;
}
