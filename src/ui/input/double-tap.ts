import type { NativeTouchEvent } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 300;
const DOUBLE_TAP_SLOP = 24;

type Tap = Pick<NativeTouchEvent, 'pageX' | 'pageY'>;

let guardedTap: (Tap & { time: number }) | null = null;

/** Marks `tap` so that the second tap of a double tap is ignored, whichever control is under the finger by then. */
export function guardAgainstDoubleTap({ pageX, pageY }: Tap): void {
  // Keyboard and screen reader activations have no position.
  if (pageX || pageY) guardedTap = { pageX, pageY, time: Date.now() };
}

export function isGuardedDoubleTap({ pageX, pageY }: Tap): boolean {
  if (!guardedTap || Date.now() - guardedTap.time > DOUBLE_TAP_TIMEOUT_MS) return false;
  return Math.hypot(pageX - guardedTap.pageX, pageY - guardedTap.pageY) < DOUBLE_TAP_SLOP;
}
