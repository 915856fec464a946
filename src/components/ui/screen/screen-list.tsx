import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

import { useScreenScrollProps } from "./screen-context";

export function ScreenList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  // FlashList would otherwise follow the first visible row to its new index when a filter changes the data.
  return (
    <FlashList {...useScreenScrollProps()} maintainVisibleContentPosition={{ disabled: true }} {...props} />
  );
}
