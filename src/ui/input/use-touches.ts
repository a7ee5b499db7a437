import { Gesture, PointerType, type ComposedGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../../pattern/geometry';

export type StrokePhase = 'move' | 'end' | 'cancel';

/** The touch centre moved `from` → `to`, and the distance between the touches was scaled by `factor`. */
export interface Movement {
  from: Point;
  to: Point;
  factor: number;
}

interface TouchHandlers {
  /** `onMove` and `onMoveEnd` must be worklets. */
  onMove: (movement: Movement) => void;
  onMoveEnd?: () => void;
  onTap?: (point: Point) => void;
  onLongPress?: () => void;
  /** If set, one finger draws instead of panning. */
  onStroke?: (phase: StrokePhase, point: Point) => void;
}

interface TouchSummary extends Point {
  spread: number;
  pointerCount: number;
}

const TAP_SLOP = 6;
/** On the web, gesture-handler reports Space and Enter as a touch at the centre of the view. */
const KEYBOARD_POINTER = PointerType.KEY;

function summarizeTouches(touches: TouchData[]): TouchSummary {
  'worklet';
  const first = touches[0] ?? { x: 0, y: 0 };
  const second = touches[1] ?? first;
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
    pointerCount: touches.length,
  };
}

/** Derives pan, pinch, tap and stroke from raw touches, so that a second finger can cancel a stroke and start a pinch. */
export function useTouches({
  onMove,
  onMoveEnd,
  onTap,
  onLongPress,
  onStroke,
}: TouchHandlers): ComposedGesture {
  const lastTouches = useSharedValue(summarizeTouches([]));
  const mode = useSharedValue<'idle' | 'pressing' | 'drawing' | 'moving' | 'ended'>('idle');

  const stroke = (phase: StrokePhase): void => {
    'worklet';
    if (onStroke && mode.get() === 'drawing') scheduleOnRN(onStroke, phase, lastTouches.get());
  };

  const touches = Gesture.Pan()
    .onTouchesDown(({ allTouches, pointerType }) => {
      if (pointerType === KEYBOARD_POINTER) return;
      lastTouches.set(summarizeTouches(allTouches));
      if (allTouches.length > 1) {
        stroke('cancel');
        mode.set('moving');
      } else {
        mode.set(onStroke ? 'drawing' : 'pressing');
        stroke('move');
      }
    })
    .onTouchesMove(({ allTouches }) => {
      const from = lastTouches.get();
      const to = summarizeTouches(allTouches);
      if (mode.get() === 'pressing') {
        if (Math.hypot(to.x - from.x, to.y - from.y) < TAP_SLOP) return;
        mode.set('moving');
      }
      lastTouches.set(to);
      stroke('move');
      if (mode.get() === 'moving' && from.pointerCount === to.pointerCount)
        onMove({ from, to, factor: from.spread > 0 && to.spread > 0 ? to.spread / from.spread : 1 });
    })
    .onTouchesCancelled(() => {
      stroke('cancel');
      if (mode.get() !== 'moving') mode.set('ended');
    })
    .onTouchesUp(() => {
      stroke('end');
      if (onTap && mode.get() === 'pressing') scheduleOnRN(onTap, lastTouches.get());
      if (mode.get() !== 'moving') mode.set('ended');
    })
    .onFinalize(() => {
      if (mode.get() === 'moving') onMoveEnd?.();
      mode.set('idle');
    });

  const longPress = Gesture.LongPress()
    .enabled(onLongPress !== undefined)
    .onStart(() => {
      if (!onLongPress || mode.get() !== 'pressing') return;
      mode.set('ended');
      scheduleOnRN(onLongPress);
    });

  return Gesture.Simultaneous(touches, longPress);
}
