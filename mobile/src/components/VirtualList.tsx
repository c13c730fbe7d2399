import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';

/** By default FlashList follows a surviving row, which scrolls a new first row out of view. */
const SCROLL_ANCHORING = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A `FlashList` that keeps its scroll offset when `data` changes. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  return <FlashList maintainVisibleContentPosition={SCROLL_ANCHORING} {...props} />;
}
