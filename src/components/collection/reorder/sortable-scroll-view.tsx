import type { ReactElement } from "react";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridProps } from "react-native-sortables";

import { useScreenScrollProps } from "@/components/ui/screen/screen-context";
import { Column } from "@/components/ui/stack";
import { Text } from "@/components/ui/text";
import type { MoveItem } from "@/hooks/collection/use-reorder";

type SortableScrollViewProps<Item> = SortableGridProps<Item> & { hint: string; onMove: MoveItem };

/** A screen's scroll view around a sortable grid, which it scrolls while an item is dragged to an edge. */
export function SortableScrollView<Item extends { id: string }>({
  hint,
  onMove,
  ...gridProps
}: SortableScrollViewProps<Item>): ReactElement {
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scrollableRef} {...useScreenScrollProps()}>
      <Column gap="md">
        <Text color="textSecondary">{hint}</Text>
        <Sortable.Grid
          scrollableRef={scrollableRef}
          keyExtractor={(item) => item.id}
          activeItemScale={1.03}
          itemEntering={null}
          itemExiting={null}
          onDragEnd={({ key, fromIndex, toIndex }) => {
            if (toIndex !== fromIndex) onMove(key, toIndex);
          }}
          {...gridProps}
        />
      </Column>
    </Animated.ScrollView>
  );
}
