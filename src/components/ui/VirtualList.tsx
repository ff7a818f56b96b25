import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, type ReactElement, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import useLatestCallback from 'use-latest-callback';

export type VirtualListRef<Item> = FlashListRef<Item>;

type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'CellRendererComponent'> & {
  ref?: Ref<VirtualListRef<Item>>;
};

const ItemCountContext = createContext<() => number>(() => 0);

function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactElement {
  const getItemCount = use(ItemCountContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (index < getItemCount()) onLayout?.(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}

/**
 * A FlashList whose `data` may get shorter. FlashList itself throws if a cell's layout event
 * arrives after its item was removed (Shopify/flash-list#2291), so such events are dropped.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const getItemCount = useLatestCallback(() => props.data?.length ?? 0);
  return (
    <ItemCountContext value={getItemCount}>
      <FlashList {...props} CellRendererComponent={Cell} />
    </ItemCountContext>
  );
}
