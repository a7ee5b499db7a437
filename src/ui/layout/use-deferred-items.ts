import { useDeferredValue } from 'react';

const INITIAL_ITEM_COUNT = 24;

/** Returns the first items immediately, and all of them in a deferred, interruptible render. */
export function useDeferredItems<Item>(items: readonly Item[]): readonly Item[] {
  return useDeferredValue(true, false) ? items : items.slice(0, INITIAL_ITEM_COUNT);
}
