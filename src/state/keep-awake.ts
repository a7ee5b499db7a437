import type { Thunk } from './root';

/** Returns a function that releases the wake lock. */
export function keepAwake(): Thunk<() => void> {
  return (_, __, { device }) => device.keepAwake();
}
