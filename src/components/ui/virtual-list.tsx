import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type Ref,
  type RefObject,
} from "react";
import { View, type ViewProps } from "react-native";

export type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const ItemCountContext = createContext<RefObject<number>>({ current: 0 });

/**
 * Drops a layout event that arrives after a search or filter removed the cell, since FlashList throws on
 * its `index`: https://github.com/Shopify/flash-list/issues/2291
 */
function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const itemCountRef = use(ItemCountContext);
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const itemCount = props.data?.length ?? 0;
  const itemCountRef = useRef(itemCount);
  useLayoutEffect(() => {
    itemCountRef.current = itemCount;
  }, [itemCount]);
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={ListCell}
        // FlashList would otherwise follow the first visible row to its new index when a filter changes the data.
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </ItemCountContext>
  );
}
